import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { conflict } from '../../platform/http/refusals';
import type { Viewer, Work } from '../../platform/work';
import { inGoodStanding, requireReachable, users } from '../accounts';
import { listingById, listingOnOffer, listings, lockListing, statusAt } from '../listings';
import { marketName, markets } from '../markets';
import { sendNotice } from '../updates';
import { follows, restockAlerts } from './tables';

const alertOf = (userId: string, listingId: string) =>
  and(eq(restockAlerts.userId, userId), eq(restockAlerts.listingId, listingId));

export async function restockAlertOf(work: Work, user: Viewer, listingId: string) {
  await listingById(work, user, listingId);
  return { waiting: (await work.db.$count(restockAlerts, alertOf(user.id, listingId))) > 0 };
}

export async function askForRestockAlert(work: Work, user: Viewer, listingId: string) {
  const { ownerId } = await listingById(work, user, listingId);
  if (ownerId === user.id) throw conflict('own_listing', 'This is your own listing.');
  await requireReachable(work, user.id, ownerId, 'listing');
  // Locked, so that a restock at this moment either sees the request or refuses it.
  if (statusAt(await lockListing(work, listingId), work.now) !== 'sold_out')
    throw conflict('in_stock', 'Good news: this is already back.');
  await work.db.insert(restockAlerts).values({ userId: user.id, listingId }).onConflictDoNothing();
  return { waiting: true };
}

export async function cancelRestockAlert(work: Work, user: Viewer, listingId: string) {
  await listingById(work, user, listingId);
  await work.db.delete(restockAlerts).where(alertOf(user.id, listingId));
  return { waiting: false };
}

export const forgetRestockAlerts = ({ db }: Work, userId: string, sellerId: string) =>
  db
    .delete(restockAlerts)
    .where(
      and(
        eq(restockAlerts.userId, userId),
        inArray(
          restockAlerts.listingId,
          db.select({ id: listings.id }).from(listings).where(eq(listings.ownerId, sellerId)),
        ),
      ),
    );

/** Gives one update to each who waits for a chosen listing that is on offer. A follower just alerted has had theirs. */
export async function answerRestockAlerts(
  work: Work,
  chosen: SQL,
  { followersAlerted }: { followersAlerted: boolean },
) {
  const waiting = await work.db
    .select({
      userId: restockAlerts.userId,
      listingId: listings.id,
      title: listings.title,
      sellerId: listings.ownerId,
      marketName,
      hearsMarket: sql<boolean>`${follows.listingsSince} is not null`,
      reachable: inGoodStanding(restockAlerts.userId, work.now).mapWith(Boolean),
    })
    .from(restockAlerts)
    .innerJoin(listings, eq(listings.id, restockAlerts.listingId))
    .innerJoin(markets, eq(markets.id, listings.marketId))
    .innerJoin(users, eq(users.id, listings.ownerId))
    .leftJoin(follows, and(eq(follows.userId, restockAlerts.userId), eq(follows.marketId, listings.marketId)))
    .where(and(chosen, listingOnOffer(restockAlerts.userId, work.now)));

  for (const { userId, listingId, ...news } of waiting) {
    await work.db.delete(restockAlerts).where(alertOf(userId, listingId));
    if (!news.reachable || (followersAlerted && news.hearsMarket)) continue;
    await sendNotice(work, {
      userId,
      listingId,
      aboutUserId: news.sellerId,
      kind: 'back_in_stock',
      title: `Back in stock at ${news.marketName}`,
      body: news.title,
      link: `/listings/${listingId}`,
    });
  }
}
