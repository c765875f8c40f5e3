import { api } from '@market/contract';

/** The reads that a new or deleted entry makes stale. */
export const GROW_LOG_READS = [api.listGrowLogs, api.getGrowLog, api.listGrowEntries];
