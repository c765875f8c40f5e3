import { accountsApi } from './accounts';
import { assistantApi } from './assistant';
import { basketsApi } from './baskets';
import { claimsApi } from './claims';
import { draftsApi } from './drafts';
import { dropsApi } from './drops';
import { followingApi } from './following';
import { growLogsApi } from './grow-logs';
import { listingsApi } from './listings';
import { marketsApi } from './markets';
import { mediaApi } from './media';
import { messagesApi } from './messages';
import { moderationApi } from './moderation';
import { notebookApi } from './notebook';
import { operationsApi } from './operations';
import { ordersApi } from './orders';
import { plannerApi } from './planner';
import { safetyApi } from './safety';
import { spotsApi } from './spots';
import { updatesApi } from './updates';

/** Every endpoint, by its operation id. */
export const api = {
  ...accountsApi,
  ...assistantApi,
  ...basketsApi,
  ...claimsApi,
  ...draftsApi,
  ...dropsApi,
  ...followingApi,
  ...growLogsApi,
  ...listingsApi,
  ...marketsApi,
  ...mediaApi,
  ...messagesApi,
  ...moderationApi,
  ...notebookApi,
  ...operationsApi,
  ...ordersApi,
  ...plannerApi,
  ...safetyApi,
  ...spotsApi,
  ...updatesApi,
};
