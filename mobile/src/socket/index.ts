import { api, SOCKET_PATH, type ServerEvents, type SocketAnswer } from '@market/contract';
import { useEffect, useEffectEvent } from 'react';
import { io } from 'socket.io-client';
import { invalidate, offlineProblem, Problem, useBearer, useForeground, useOnline } from '@/api';
import { SERVER_URL } from '@/config';

const BACKOFF_MS = { first: 1000, longest: 15_000 };
const ANSWER_TIMEOUT_MS = 10_000;

const socket = io(SERVER_URL, {
  path: SOCKET_PATH,
  transports: ['websocket'],
  autoConnect: false,
  auth: (give) => give({ token: useBearer.getState().token }),
  reconnectionDelay: BACKOFF_MS.first,
  reconnectionDelayMax: BACKOFF_MS.longest,
});

/** Holds the one socket open while the app is signed in, online and in the foreground. */
export function useSocketConnection() {
  const token = useBearer((bearer) => bearer.token);
  const online = useOnline();
  const foreground = useForeground();

  useEffect(() => {
    if (!token || !online || !foreground) return;
    let refusals = 0;
    let retry: ReturnType<typeof setTimeout> | undefined;

    // Socket.IO retries a lost connection itself, but not one that the server refused or closed.
    function retryIfRefused() {
      if (socket.active) return;
      void invalidate(api.getMe);
      clearTimeout(retry);
      retry = setTimeout(
        () => socket.connect(),
        Math.min(BACKOFF_MS.first * 2 ** refusals++, BACKOFF_MS.longest),
      );
    }

    socket.on('connect_error', retryIfRefused).on('disconnect', retryIfRefused).connect();
    return () => {
      clearTimeout(retry);
      socket.off('connect_error', retryIfRefused).off('disconnect', retryIfRefused).disconnect();
    };
  }, [token, online, foreground]);
}

function useListener<Payload>(name: string, handler: (payload: Payload) => unknown) {
  const handle = useEffectEvent(handler);
  useEffect(() => {
    const listener = (payload: Payload) => void handle(payload);
    socket.on(name, listener);
    return () => void socket.off(name, listener);
  }, [name]);
}

export const useServerEvent = <Name extends keyof ServerEvents>(
  name: Name,
  handler: (payload: ServerEvents[Name]) => unknown,
) => useListener(name, handler);

/** Runs on each connection from now on: the moment to fetch what was missed. */
export const useOnConnect = (handler: () => unknown) => useListener('connect', () => handler());

/** Sends a client message and waits for its answer. Rejects with a `Problem`. */
export async function sendOverSocket<Answer>(name: string, payload: unknown): Promise<Answer> {
  // Socket.IO would buffer it, and might send it later in another account's session.
  if (!socket.connected) throw offlineProblem();
  const answer: SocketAnswer<Answer> = await socket
    .timeout(ANSWER_TIMEOUT_MS)
    .emitWithAck(name, payload)
    .catch(() => Promise.reject(offlineProblem()));
  if ('error' in answer) throw new Problem(400, answer.error);
  return answer.reply;
}
