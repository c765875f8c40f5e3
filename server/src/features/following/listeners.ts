import type { Work } from '../../platform/work';
import { blockWouldEnd, userBlocked, userById } from '../accounts';
import { dropChanged } from '../drops';
import { listingChanged } from '../listings';
import { marketReopened } from '../markets';
import { providesUpdates } from '../updates';
import { tellOfDrop } from './drop-news';
import { levelOf, unfollow } from './follows';
import { tellOfListing, tellOfReopening } from './listing-news';
import { marketUpdateSource } from './market-updates';
import { forgetRestockAlerts } from './restock-alerts';

async function stopHearing(work: Work, userId: string, sellerId: string) {
  const { marketId } = await userById(work, sellerId);
  if (marketId) await unfollow(work, userId, marketId);
  await forgetRestockAlerts(work, userId, sellerId);
}

// A suspension needs no step here, since every read and alert checks for one. Foreign keys see to a deletion.
export const listeners = [
  providesUpdates(marketUpdateSource),
  listingChanged.on((work, { before, after }) => tellOfListing(work, before, after)),
  dropChanged.on((work, { before, after }) => tellOfDrop(work, before, after)),
  marketReopened.on((work, { marketId, pausedAt }) => tellOfReopening(work, marketId, pausedAt)),

  // Never the other direction, which would tell a seller who follows.
  blockWouldEnd.on(async (work, { blockerId, blockedId }) => {
    const { marketId } = await userById(work, blockedId);
    return marketId && (await levelOf(work, blockerId, marketId)) ? ['Your follow of their Market'] : [];
  }),

  userBlocked.on(async (work, { blockerId, blockedId }) => {
    await stopHearing(work, blockerId, blockedId);
    await stopHearing(work, blockedId, blockerId);
  }),
];
