import type { Endpoint, Received } from '@market/contract';
import type { z } from 'zod';
import type { Trader, Viewer, Work } from '../work';

export interface Download {
  contentType: string;
  content: Buffer | string;
  headers?: Record<string, string>;
}

type Caller<E extends Endpoint> = E['access'] extends 'public'
  ? undefined
  : E['access'] extends 'neighbor'
    ? Trader
    : Viewer;

export type Call<E extends Endpoint> = Received<E> & { user: Caller<E>; ip: string } & (E extends {
    form: z.ZodType;
  }
    ? { file: Buffer }
    : unknown);

/** Fields beyond the declared reply are dropped, and a Date may stand for an instant. */
export type Answer<E extends Endpoint> = E extends { download: true }
  ? Download
  : E extends { reply: z.ZodType }
    ? z.input<E['reply']>
    : unknown;

export interface Route {
  endpoint: Endpoint;
  prepare?(work: Work, call: never): Promise<unknown>;
  handle(work: Work, call: never, prepared: never): unknown;
}

/** A write runs in one transaction with its idempotency key. Answering `undefined` gives a 204. */
export const route = <E extends Endpoint>(
  endpoint: E,
  handle: (work: Work, call: Call<E>) => Answer<E> | Promise<Answer<E>>,
): Route => ({ endpoint, handle });

/** A write whose slow part (a model, an image, a password hash) runs first, holding no transaction. */
export const slowRoute = <E extends Endpoint, Prepared>(
  endpoint: E,
  prepare: (work: Work, call: Call<E>) => Promise<Prepared>,
  handle: (work: Work, call: Call<E>, prepared: Prepared) => Answer<E> | Promise<Answer<E>>,
): Route => ({ endpoint, prepare, handle });
