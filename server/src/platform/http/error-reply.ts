import { UPLOAD_LIMITS } from '@market/contract';
import type { ZodError } from 'zod';
import { failureCode } from '../db/failures';
import type { Services } from '../work';
import { conflict, invalid, Refused } from './refusals';

const OUT_OF_SPACE = new Refused(
  507,
  'out_of_space',
  'The server is out of storage space. Nothing was saved; try again later.',
);
export const UNREACHABLE = new Refused(
  503,
  'unavailable',
  'The server is having trouble. Try again in a moment.',
  {
    retryAfterSeconds: 2,
  },
);

const BY_CODE: Record<string, Refused> = {
  FST_REQ_FILE_TOO_LARGE: new Refused(
    413,
    'too_large',
    `That file is over the ${UPLOAD_LIMITS.megabytes} MB limit.`,
  ),
  FST_ERR_CTP_BODY_TOO_LARGE: new Refused(413, 'too_large', 'That request is over the 1 MB limit.'),
  // A foreign key: what the write refers to was deleted while it ran.
  '23503': conflict('gone', 'Something this depends on was just deleted. Refresh and try again.'),
  ENOSPC: OUT_OF_SPACE,
  '53100': OUT_OF_SPACE,
  ECONNREFUSED: UNREACHABLE,
  ECONNRESET: UNREACHABLE,
  EPIPE: UNREACHABLE,
  '08006': UNREACHABLE,
  '57P01': UNREACHABLE,
  '57P02': UNREACHABLE,
  '57P03': UNREACHABLE,
};

function fieldsOf({ issues }: ZodError) {
  const named = issues.map(({ path, message }): [string, string] => {
    const field = path.join('.') || 'body';
    // Zod's own wording does not say which field it means.
    return [field, /^(Invalid|Too (big|small))/.test(message) ? `${field}: ${message}` : message];
  });
  return Object.fromEntries(
    named.filter(([field], at) => named.findIndex(([first]) => first === field) === at),
  );
}

export const badInput = (error: ZodError) => invalid(fieldsOf(error), 400);

/** Turns anything thrown into a refusal, and logs what is the server's own fault. */
export function refusalFor(error: unknown, log: Pick<Services['log'], 'error'>): Refused {
  if (error instanceof Refused) return error;
  const { statusCode = 500, message } = Object(error) as { statusCode?: number; message: string };
  const refusal =
    BY_CODE[failureCode(error) ?? ''] ??
    (statusCode < 500
      ? new Refused(statusCode, 'bad_request', message)
      : new Refused(500, 'internal', 'Something went wrong on our side. Try again.'));
  if (refusal.status >= 500) log.error({ err: error }, 'A request failed');
  return refusal;
}
