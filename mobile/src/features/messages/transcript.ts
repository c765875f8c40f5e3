import { api, MESSAGE_LIMITS, type ThreadMessage } from '@market/contract';
import { callApi } from '@/api';

/** What has been fetched of a thread: every message from the first held through the last, with none missing. */
export interface Transcript {
  messages: ThreadMessage[];
  hasEarlier: boolean;
}

/** Each message once, in the thread's order, however they arrived. */
export const inOrder = (...lists: ThreadMessage[][]) =>
  [...new Map(lists.flat().map((message) => [message.seq, message])).values()].sort((a, b) => a.seq - b.seq);

export async function fetchBefore(
  id: string,
  before: number = MESSAGE_LIMITS.highestSeq,
): Promise<Transcript> {
  const { items, nextCursor } = await callApi(api.listMessages, { params: { id }, query: { before } });
  return { messages: items, hasEarlier: nextCursor !== null };
}

export async function fetchAfter(id: string, after: number): Promise<ThreadMessage[]> {
  const { items, nextCursor } = await callApi(api.listMessages, { params: { id }, query: { after } });
  const last = items.at(-1);
  return nextCursor && last ? [...items, ...(await fetchAfter(id, last.seq))] : items;
}
