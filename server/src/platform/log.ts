import { DrizzleQueryError } from 'drizzle-orm';
import { pino } from 'pino';
import { failureCode } from './db/failures';
import type { Settings } from './settings';

function describeError(error: unknown) {
  if (!(error instanceof Error)) return { message: String(error) };
  const frames = error.stack?.split('\n').filter((line) => line.startsWith('    at '));
  // A failed query's message lists its parameters, which are users' words and places.
  const message = error instanceof DrizzleQueryError ? `Failed query: ${error.query}` : error.message;
  return { type: error.name, code: failureCode(error), message, frames };
}

export const createLog = ({ LOG_LEVEL }: Settings) =>
  pino({ level: LOG_LEVEL, base: null, serializers: { err: describeError } });
