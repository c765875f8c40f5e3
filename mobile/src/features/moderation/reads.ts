import { api } from '@market/contract';

export const QUEUE_READS = [api.listCases, api.countCases];
/** All that a moderator's step can make stale. */
export const STAFF_READS = [...QUEUE_READS, api.getCase, api.listCaseLog, api.getPersonFile, api.staffLookUp];
