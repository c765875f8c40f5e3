export {
  CacheProvider,
  cachedItems,
  invalidate,
  keyOf,
  queryClient,
  refreshStale,
  setCached,
  setCachedItems,
} from './cache';
export { bearerHeaders, callApi, fetchFile, useBearer, type CallInput } from './call';
export { useForeground, useOnline } from './connectivity';
export type { LocalFile } from './file-part';
export { useApiMutation, useApiPages, useApiQuery } from './hooks';
export { asProblem, notifyProblem, offlineProblem, Problem } from './problem';
