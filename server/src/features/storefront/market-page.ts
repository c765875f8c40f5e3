import { onlyRow } from '../../platform/db/database';
import type { Viewer, Work } from '../../platform/work';
import { followerCount, levelOf } from '../following';
import { reviewOf, visibleMarket } from '../markets';
import { withPickups } from './summaries';

/** Holds the owner's private fields too: each reply's schema keeps only those that it lists. */
export async function marketPage(work: Work, viewer: Viewer, id: string) {
  const market = onlyRow(await withPickups(work, viewer, [await visibleMarket(work, viewer, id)]));
  const followLevel = await levelOf(work, viewer.id, id);
  return {
    ...market,
    owner: { id: market.ownerId, displayName: market.ownerName },
    followerCount: await followerCount(work, id),
    following: followLevel !== null,
    followLevel,
    shareUrl: `${work.settings.PUBLIC_URL}/markets/${id}`,
    review: reviewOf(market),
  };
}
