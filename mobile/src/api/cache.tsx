import type { Endpoint, Reply } from '@market/contract';
import { createSyncStoragePersister } from '@tanstack/query-sync-storage-persister';
import { QueryClient, type InfiniteData } from '@tanstack/react-query';
import { PersistQueryClientProvider, type PersistedClient } from '@tanstack/react-query-persist-client';
import type { ReactNode } from 'react';
import { accountStore, asWebStorage } from '@/storage';
import { withoutBlanks, type CallInput, type CallParts } from './call';
import { asProblem, type Problem } from './problem';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: Problem;
  }
}

const KEPT_MS = 24 * 60 * 60 * 1000;
const KEPT_PAGES = 3;
/** Raise it when a cached reply changes shape: the cache is then dropped and fetched again. */
const CACHE_VERSION = '1';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 10_000,
      gcTime: KEPT_MS,
      retry: (failures, error) =>
        failures < 2 && (asProblem(error).offline || asProblem(error).status >= 500),
    },
    // A write made offline fails at once. Only the outbox sends later.
    mutations: { networkMode: 'always' },
  },
});

type Shape = 'one' | 'pages';

/** A key holds the endpoint, then the shape of the data, then the input without its blanks. */
export const keyOf = ({ method, path }: Endpoint, shape?: Shape, { params, query, body }: CallParts = {}) => [
  `${method} ${path}`,
  ...(shape ? [shape, withoutBlanks({ params, query: withoutBlanks(query), body })] : []),
];

/** Marks every read of these endpoints stale, and refetches those on screen. */
export async function invalidate(...endpoints: Endpoint[]) {
  await Promise.all(
    endpoints.map((endpoint) => queryClient.invalidateQueries({ queryKey: keyOf(endpoint) })),
  );
}

/** Refetches this endpoint's reads that are on screen and no longer fresh, as on returning to a tab. */
export const refreshStale = (endpoint: Endpoint) =>
  void queryClient.refetchQueries(
    { queryKey: keyOf(endpoint), type: 'active', stale: true },
    { cancelRefetch: false },
  );

/** Writes the reply that `useApiQuery` holds for this input. */
export function setCached<E extends Endpoint>(
  endpoint: E,
  input: CallInput<E>,
  next: Reply<E> | ((current: Reply<E> | undefined) => Reply<E> | undefined),
) {
  queryClient.setQueryData(keyOf(endpoint, 'one', input as CallParts), next);
}

export type ItemOf<E extends Endpoint> = Reply<E> extends { items: (infer Item)[] } ? Item : never;
export interface PageOf<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** Rewrites the items of every page that `useApiPages` holds for this endpoint. */
export function setCachedItems<E extends Endpoint>(endpoint: E, change: (items: ItemOf<E>[]) => ItemOf<E>[]) {
  queryClient.setQueriesData<InfiniteData<PageOf<ItemOf<E>>>>(
    { queryKey: keyOf(endpoint, 'pages') },
    (data) => data && { ...data, pages: data.pages.map((page) => ({ ...page, items: change(page.items) })) },
  );
}

/** The items of every page that `useApiPages` holds for this endpoint. */
export const cachedItems = <E extends Endpoint>(endpoint: E) =>
  queryClient
    .getQueriesData<InfiniteData<PageOf<ItemOf<E>>>>({ queryKey: keyOf(endpoint, 'pages') })
    .flatMap(([, data]) => data?.pages.flatMap((page) => page.items) ?? []);

const withFirstPagesOnly = (client: PersistedClient) =>
  JSON.stringify(client, (key, value) =>
    (key === 'pages' || key === 'pageParams') && Array.isArray(value) ? value.slice(0, KEPT_PAGES) : value,
  );

const persister = createSyncStoragePersister({
  storage: asWebStorage(accountStore),
  serialize: withFirstPagesOnly,
});

export function CacheProvider({ children }: { children: ReactNode }) {
  return (
    <PersistQueryClientProvider
      client={queryClient}
      // What was kept shows at once, but events may have been missed while the app was closed.
      onSuccess={() => void queryClient.invalidateQueries()}
      persistOptions={{
        persister,
        maxAge: KEPT_MS,
        buster: CACHE_VERSION,
        dehydrateOptions: {
          shouldDehydrateMutation: () => false,
          shouldDehydrateQuery: ({ meta, state }) =>
            meta?.persist === true &&
            state.data !== undefined &&
            (!state.error || asProblem(state.error).retryable),
        },
      }}
    >
      {children}
    </PersistQueryClientProvider>
  );
}
