// node-postgres gives these no code.
const NO_CONNECTION =
  /^(timeout exceeded when trying to connect|Connection terminated|Client has encountered a connection error)/;
const CONNECTION_FAILURE = '08006';

/** The SQLSTATE or system code of a failure. Drizzle keeps it on the cause. */
export function failureCode(error: unknown): string | undefined {
  const { code, cause, message = '' } = Object(error) as { code?: string; cause?: unknown; message?: string };
  if (NO_CONNECTION.test(message)) return CONNECTION_FAILURE;
  return code ?? (cause ? failureCode(cause) : undefined);
}

export const isUniqueViolation = (error: unknown) => failureCode(error) === '23505';

/** A deadlock or a serialization failure: the same transaction can simply run again. */
export const lostRace = (error: unknown) => ['40P01', '40001'].includes(failureCode(error) ?? '');
