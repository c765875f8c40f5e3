import { z } from 'zod';

/**
 * Who may call:
 * - `public`: anyone, with no token
 * - `account`: anyone signed in, even while suspended
 * - `viewer`: a neighbor in good standing, or a moderator
 * - `neighbor`: a trading account in good standing
 * - `staff`: a moderator
 */
export type Access = 'public' | 'account' | 'viewer' | 'neighbor' | 'staff';

/** Calls a minute for one account (one address, when public) on one endpoint. */
export const RATE_LIMITS = {
  image: 6000,
  read: 1200,
  write: 300,
  upload: 240,
  credentials: 30,
  outreach: 60,
} as const;

export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Under `/api`, with `:name` for each of `params`. */
  path: string;
  summary: string;
  access: Access;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The body is multipart: one `file`, beside the fields of `form`. */
  form?: z.ZodType;
  /** JSON that is filtered to these fields. With none, the reply is a 204 or, if `download`, a file. */
  reply?: z.ZodType;
  download?: true;
  /** The reply holds a token, so it is never stored for replay. */
  secret?: true;
  /** Defaults to `read` for GET and `write` otherwise. */
  rate?: keyof typeof RATE_LIMITS;
}

export const endpoint = <const E extends Endpoint>(declaration: E) => declaration;

type Part = 'params' | 'query' | 'body' | 'form';
type PartsOf<E extends Endpoint> = Extract<keyof E, Part>;

/** What a caller sends. */
export type Sent<E extends Endpoint> = { [P in PartsOf<E>]: z.input<E[P]> };
/** What a handler receives, cleaned. */
export type Received<E extends Endpoint> = { [P in PartsOf<E>]: z.output<E[P]> };
export type Reply<E extends Endpoint> = E extends { reply: z.ZodType } ? z.output<E['reply']> : void;

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export const Refusal = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
    requestId: z.string().optional(),
  }),
});
export type Refusal = z.infer<typeof Refusal>;

/** The path with its parameters filled in. */
export const pathOf = ({ path }: Endpoint, params: Record<string, string | number> = {}) =>
  path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(params[name])));
