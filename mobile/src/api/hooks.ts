import type { Endpoint, Reply } from '@market/contract';
import { keepPreviousData, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { newId, notify } from '@/lib';
import { invalidate, keyOf, type ItemOf, type PageOf } from './cache';
import { send, type CallArguments, type CallInput, type CallParts } from './call';
import { notifyProblem, type Problem } from './problem';

interface ReadOptions {
  enabled?: boolean;
  /** Whether the reply is kept on the device for offline use. Chat and staff data never are. */
  persist?: boolean;
  /** Shows the last reply while one for a new input loads. */
  keepPrevious?: boolean;
  staleTime?: number;
  refetchInterval?: number | false;
}

function readOptions(endpoint: Endpoint, { persist = true, keepPrevious, ...rest }: ReadOptions = {}) {
  const isPrivate = endpoint.access === 'staff' || endpoint.path.startsWith('/threads');
  return {
    ...rest,
    meta: { persist: persist && !isPrivate },
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  };
}

export function useApiQuery<E extends Endpoint>(
  endpoint: E,
  ...[input, options]: CallArguments<E, ReadOptions>
) {
  return useQuery<Reply<E>>({
    queryKey: keyOf(endpoint, 'one', input as CallParts),
    queryFn: ({ signal }) => send(endpoint, input as CallParts, { signal }),
    ...(readOptions(endpoint, options) as object),
  });
}

/** Reads a list page by page, through its `cursor`. */
export function useApiPages<E extends Endpoint>(
  endpoint: E,
  ...[input, options]: CallArguments<E, ReadOptions>
) {
  const parts = (input ?? {}) as CallParts;
  const pages = useInfiniteQuery({
    queryKey: keyOf(endpoint, 'pages', parts),
    queryFn: async ({ signal, pageParam: cursor }) =>
      (await send(endpoint, { ...parts, query: { ...parts.query, cursor } }, { signal })) as PageOf<
        ItemOf<E>
      >,
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    ...readOptions(endpoint, options),
  });
  const items = useMemo(() => pages.data?.pages.flatMap((page) => page.items) ?? [], [pages.data]);
  return { ...pages, items };
}

interface WriteOptions<E extends Endpoint> {
  /** Reads that this write makes stale. */
  invalidates?: Endpoint[];
  /** A notice to show on success. */
  success?: string;
  onSuccess?: (reply: Reply<E>, input: CallInput<E>) => unknown;
  onError?: (problem: Problem, input: CallInput<E>) => unknown;
}

/** `mutate` shows a failure as a notice. `mutateAsync` rejects with it, for a form to show. */
export function useApiMutation<E extends Endpoint>(endpoint: E, options: WriteOptions<E> = {}) {
  // The same input is the same submission until it succeeds, however often it is tapped or retried.
  const [submissions] = useState(() => new Map<string, { key: string; running?: Promise<Reply<E>> }>());

  const mutation = useMutation({
    mutationFn: ({ input, key }: { input: CallInput<E>; key: string }) =>
      send(endpoint, input as CallParts, { idempotencyKey: key }),
    gcTime: 0,
    async onSuccess(reply, { input }) {
      if (options.success) notify(options.success);
      await options.onSuccess?.(reply, input);
      void invalidate(...(options.invalidates ?? []));
    },
    onError: (problem, { input }) => options.onError?.(problem, input),
  });

  type Input = object extends CallInput<E> ? [input?: CallInput<E>] : [input: CallInput<E>];

  function mutateAsync(...[given]: Input) {
    const input = (given ?? {}) as CallInput<E>;
    const fingerprint = JSON.stringify(input);
    const submission = submissions.get(fingerprint) ?? { key: newId() };
    submissions.set(fingerprint, submission);
    submission.running ??= mutation
      .mutateAsync({ input, key: submission.key })
      .then((reply) => {
        submissions.delete(fingerprint);
        return reply;
      })
      .finally(() => delete submission.running);
    return submission.running;
  }

  const { isPending, isSuccess, data, error, reset, variables } = mutation;
  return {
    isPending,
    isSuccess,
    data,
    error,
    reset,
    variables: variables?.input,
    mutateAsync,
    mutate: (...input: Input) => void mutateAsync(...input).catch(notifyProblem),
  };
}
