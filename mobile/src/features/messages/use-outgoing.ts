import { api, chatSocket, type ThreadMessage } from '@market/contract';
import { useState } from 'react';
import { asProblem, callApi } from '@/api';
import { newId } from '@/lib';
import { sendOverSocket } from '@/socket';

export interface UnsentMessage {
  clientId: string;
  text: string;
  failure?: string;
}

/** The client id makes the second try harmless if the first got through. */
const deliver = (threadId: string, body: UnsentMessage) =>
  sendOverSocket<ThreadMessage>(chatSocket.send.name, { threadId, ...body }).catch((error: unknown) => {
    if (!asProblem(error).offline) throw error;
    return callApi(api.postMessage, { params: { id: threadId }, body });
  });

/** Messages on their way, or failed. One leaves the list when it is seen among the `sent`. */
export function useOutgoing(
  threadId: string,
  sent: ThreadMessage[],
  onSent: (message: ThreadMessage) => void,
) {
  const [tried, setTried] = useState<UnsentMessage[]>([]);
  const change = (next: UnsentMessage) =>
    setTried((list) => list.map((message) => (message.clientId === next.clientId ? next : message)));

  function attempt({ clientId, text }: UnsentMessage) {
    change({ clientId, text });
    deliver(threadId, { clientId, text }).then(onSent, (error: unknown) => {
      const { offline, message } = asProblem(error);
      change({ clientId, text, failure: offline ? 'Not sent' : `Not sent. ${message}` });
    });
  }

  function send(text: string) {
    const message = { clientId: newId(), text };
    setTried((list) => [...list, message]);
    attempt(message);
  }

  const arrived = new Set(sent.map(({ clientId }) => clientId));
  return { unsent: tried.filter(({ clientId }) => !arrived.has(clientId)), send, retry: attempt };
}
