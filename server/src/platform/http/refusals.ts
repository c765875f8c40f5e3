/** A request that is turned down, with a message fit to show. */
export class Refused extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: { fields?: Record<string, string>; retryAfterSeconds?: number } = {},
  ) {
    super(message);
  }
}

/** Also for what exists but the caller may not see. */
export const notFound = (thing: string) =>
  new Refused(404, 'not_found', `This ${thing} is no longer available.`);

/** Input that breaks a rule, with the message for each field at fault. */
export const invalid = (fields: Record<string, string>, status = 422) =>
  new Refused(status, 'invalid', Object.values(fields).slice(0, 3).join('. '), { fields });

/** A step that the thing's present state does not allow. */
export const conflict = (code: string, message: string) => new Refused(409, code, message);

export const forbidden = (code: string, message: string) => new Refused(403, code, message);

export const tooMany = (message: string, retryAfterSeconds: number) =>
  new Refused(429, 'too_many', message, { retryAfterSeconds });

export function found<Row>(row: Row | undefined | null, thing: string): Row {
  if (row === undefined || row === null) throw notFound(thing);
  return row;
}
