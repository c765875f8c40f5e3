import { pathOf, type Endpoint, type Reply, type Sent } from '@market/contract';

interface Extras {
  file?: Uint8Array<ArrayBuffer>;
  /** The Idempotency-Key. */
  key?: string;
  headers?: Record<string, string>;
}
type Fields = Record<string, string>;
type AnyInput = Extras & { params?: Fields; query?: Fields; form?: Fields; body?: unknown };

export type Caller = ReturnType<typeof callerOf>;

/** Calls a running server as the holder of `token`. The demo, the tests and the benchmarks all use it. */
export function callerOf(address: string, token?: string) {
  /** Resolves to `{status, body, headers}`, whatever the status. */
  async function attempt(
    endpoint: Endpoint,
    { params, query = {}, body, form = {}, file, key, headers }: AnyInput = {},
  ) {
    const search = new URLSearchParams(Object.entries(query).filter(([, value]) => value != null));
    const upload = new FormData();
    for (const [name, value] of Object.entries(form)) upload.append(name, value);
    if (file) upload.append('file', new Blob([file]), 'upload');
    const response = await fetch(`${address}/api${pathOf(endpoint, params)}?${search}`, {
      method: endpoint.method,
      body: file ? upload : JSON.stringify(body),
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...(key && { 'idempotency-key': key }),
        ...headers,
      },
    });
    const isJson = response.headers.get('content-type')?.includes('json');
    const content: unknown = isJson ? await response.json() : Buffer.from(await response.arrayBuffer());
    return {
      status: response.status,
      body: response.status === 204 ? undefined : content,
      headers: response.headers,
    };
  }

  /** Resolves to the reply, and throws on a refusal. */
  async function call<E extends Endpoint>(endpoint: E, input?: Partial<Sent<E>> & Extras) {
    const { status, body } = await attempt(endpoint, input as AnyInput);
    if (status >= 400)
      throw new Error(`${endpoint.method} ${endpoint.path} gave ${status}: ${JSON.stringify(body)}`);
    return body as Reply<E>;
  }

  return { token, attempt, call };
}
