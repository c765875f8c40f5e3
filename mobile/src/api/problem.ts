import { Refusal } from '@market/contract';
import { isAxiosError } from 'axios';
import { notify } from '@/lib';

/** The one shape of a failure. Its message is always fit to show. */
export class Problem extends Error {
  /** The HTTP status, or 0 when there was no reply. */
  readonly status: number;
  readonly code: string;
  readonly fields: Record<string, string>;
  readonly requestId?: string;

  constructor(status: number, { code, message, fields = {}, requestId }: Refusal['error']) {
    super(message);
    this.status = status;
    this.code = code;
    this.fields = fields;
    this.requestId = requestId;
  }

  get offline() {
    return this.code === 'offline';
  }

  /** Whether the same request may succeed later. */
  get retryable() {
    return this.offline || this.status === 408 || this.status === 429 || this.status >= 500;
  }
}

export const offlineProblem = () =>
  new Problem(0, {
    code: 'offline',
    message: "Can't reach the server. Check your connection and try again.",
  });

const SERVER_FAULT = 'Something went wrong on our side. Try again in a moment.';

export function asProblem(error: unknown): Problem {
  if (error instanceof Problem) return error;
  if (!isAxiosError(error)) {
    return new Problem(0, {
      code: 'device',
      message: error instanceof Error ? error.message : String(error),
    });
  }
  if (!error.response) return offlineProblem();

  const { status, data } = error.response;
  const refusal = Refusal.safeParse(data).data?.error ?? { code: 'server', message: SERVER_FAULT };
  // A 503 is the server's own account of what is unavailable. Other faults may leak internals.
  return new Problem(
    status,
    status >= 500 && status !== 503 ? { ...refusal, message: SERVER_FAULT } : refusal,
  );
}

export const notifyProblem = (error: unknown) => notify(asProblem(error).message, { tone: 'danger' });
