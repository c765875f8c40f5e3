import type { Feature } from '../platform/feature';
import { accountsFeature } from './accounts';
import { assistantFeature } from './assistant';
import { basketsFeature } from './baskets';
import { claimsFeature } from './claims';
import { deletionFeature } from './deletion';
import { draftsFeature } from './drafts';
import { dropsFeature } from './drops';
import { followingFeature } from './following';
import { growLogsFeature } from './grow-logs';
import { listingsFeature } from './listings';
import { marketsFeature } from './markets';
import { mediaFeature } from './media';
import { messagesFeature } from './messages';
import { moderationFeature } from './moderation';
import { notebookFeature } from './notebook';
import { operationsFeature } from './operations';
import { ordersFeature } from './orders';
import { plannerFeature } from './planner';
import { safetyFeature } from './safety';
import { storefrontFeature } from './storefront';
import { updatesFeature } from './updates';

/** Listeners run in this order. */
export const features: Feature[] = [
  accountsFeature,
  mediaFeature,
  marketsFeature,
  listingsFeature,
  updatesFeature,
  dropsFeature,
  basketsFeature,
  followingFeature,
  storefrontFeature,
  messagesFeature,
  claimsFeature,
  notebookFeature,
  ordersFeature,
  growLogsFeature,
  draftsFeature,
  plannerFeature,
  assistantFeature,
  moderationFeature,
  safetyFeature,
  deletionFeature,
  operationsFeature,
];
