import { api, type ThreadMessage } from '@market/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { keyOf, notifyProblem, queryClient } from '@/api';
import { useOnConnect, useServerEvent } from '@/socket';
import { fetchAfter, fetchBefore, inOrder, type Transcript } from './transcript';

/**
 * A thread's messages, live. Those that arrive by socket are kept apart from those fetched,
 * so that catching up always starts from a point with no hole behind it.
 */
export function useTranscript(threadId: string, edition: string) {
  const queryKey = [...keyOf(api.listMessages), threadId, edition];
  const held = () => queryClient.getQueryData<Transcript>(queryKey);
  const [heard, setHeard] = useState<ThreadMessage[]>([]);
  const hear = (message: ThreadMessage) => setHeard((list) => [...list, message]);

  const query = useQuery({
    queryKey,
    gcTime: 0,
    async queryFn() {
      const before = held();
      if (!before) return fetchBefore(threadId);
      const missed = await fetchAfter(threadId, before.messages.at(-1)?.seq ?? 0);
      const current = held() ?? before;
      return { ...current, messages: inOrder(current.messages, missed) };
    },
  });

  const earlier = useMutation({
    mutationFn: () => fetchBefore(threadId, held()?.messages[0]?.seq),
    onSuccess: (page) =>
      queryClient.setQueryData(queryKey, {
        ...page,
        messages: inOrder(page.messages, held()?.messages ?? []),
      }),
    onError: notifyProblem,
  });

  useServerEvent('message.new', (message) => message.threadId === threadId && hear(message));
  // A fetch that began before the connection may miss what was sent in between.
  useOnConnect(() => queryClient.cancelQueries({ queryKey }).then(() => query.refetch()));

  const messages = useMemo(() => inOrder(heard, query.data?.messages ?? []), [heard, query.data]);
  return { query, messages, earlier, hear };
}
