import { api } from '@market/contract';

export const INBOX_READS = [api.listUpdates, api.getUnreadUpdates];
