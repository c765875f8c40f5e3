import { pathOf, type Endpoint, type Reply, type Sent } from '@market/contract';
import NetInfo from '@react-native-community/netinfo';
import { create as createClient, isCancel } from 'axios';
import { create } from 'zustand';
import { API_URL } from '@/config';
import { newId } from '@/lib';
import { appendFile, type LocalFile } from './file-part';
import { asProblem } from './problem';

const TIMEOUT_MS = { json: 30_000, slow: 120_000 };

export const http = createClient({ baseURL: API_URL });

/** Set by the session. A 401 empties it, which ends the session. */
export const useBearer = create<{ token: string | null }>(() => ({ token: null }));

export const bearerHeaders = (token = useBearer.getState().token): Record<string, string> =>
  token ? { Authorization: `Bearer ${token}` } : {};

type Optional<Parts> = {
  [P in keyof Parts as Record<string, never> extends Parts[P] ? P : never]?: Parts[P];
};
type Needed<Parts> = { [P in keyof Parts as Record<string, never> extends Parts[P] ? never : P]: Parts[P] };

/** An endpoint's `params`, `query`, `body` and `form`, with `file` for an upload. */
export type CallInput<E extends Endpoint> = Optional<Sent<E>> &
  Needed<Sent<E>> &
  (E extends { form: unknown } ? { file: LocalFile } : unknown);

/** The input may be left out when every part of it is optional. */
export type CallArguments<E extends Endpoint, Options> =
  object extends CallInput<E>
    ? [input?: CallInput<E>, options?: Options]
    : [input: CallInput<E>, options?: Options];

export interface CallParts {
  params?: Record<string, string | number>;
  query?: object;
  body?: unknown;
  form?: object;
  file?: LocalFile;
}

export interface SendOptions {
  /** Give the same key to every try of one submission. */
  idempotencyKey?: string;
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
  responseType?: 'arraybuffer';
}

export const withoutBlanks = (values: object = {}) =>
  Object.fromEntries(Object.entries(values).filter(([, value]) => value != null && value !== ''));

async function multipart(file: LocalFile, fields?: object) {
  const form = new FormData();
  for (const [name, value] of Object.entries(withoutBlanks(fields))) form.append(name, String(value));
  await appendFile(form, file);
  return form;
}

export async function send<E extends Endpoint>(
  endpoint: E,
  { params, query, body, form, file }: CallParts = {},
  { idempotencyKey, signal, onProgress, responseType }: SendOptions = {},
): Promise<Reply<E>> {
  const token = endpoint.access === 'public' ? null : useBearer.getState().token;
  try {
    const { data, status } = await http.request({
      method: endpoint.method,
      url: pathOf(endpoint, params),
      params: withoutBlanks(query),
      data: file ? await multipart(file, form) : (body ?? (endpoint.body && {})),
      headers: {
        ...bearerHeaders(token),
        ...(endpoint.method !== 'GET' && { 'Idempotency-Key': idempotencyKey ?? newId() }),
        // Axios would label an empty body, and a phone's multipart body, as a URL-encoded form.
        ...(!endpoint.body && { 'Content-Type': false }),
      },
      timeout: file || endpoint.path.startsWith('/ai/') ? TIMEOUT_MS.slow : TIMEOUT_MS.json,
      signal,
      responseType,
      onUploadProgress: onProgress && (({ progress = 0 }) => onProgress(progress)),
    });
    return status === 204 ? (undefined as Reply<E>) : data;
  } catch (error) {
    const problem = asProblem(error);
    if (problem.offline && !isCancel(error)) void NetInfo.refresh();
    // A late 401 for an earlier session must not end this one.
    if (problem.status === 401 && token && token === useBearer.getState().token) {
      useBearer.setState({ token: null });
    }
    throw problem;
  }
}

/** Calls an endpoint. Rejects with a `Problem`. */
export const callApi = <E extends Endpoint>(
  endpoint: E,
  ...[input, options]: CallArguments<E, SendOptions>
) => send(endpoint, input as CallParts, options);

/** The bytes of a download. */
export const fetchFile = async (endpoint: Endpoint, params: CallParts['params']) =>
  new Uint8Array(
    (await send(endpoint, { params }, { responseType: 'arraybuffer' })) as unknown as ArrayBuffer,
  );
