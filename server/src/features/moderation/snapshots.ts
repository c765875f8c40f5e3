import type { EvidenceOf, Neighbor } from '@market/contract';
import { eq } from 'drizzle-orm';
import type { Work } from '../../platform/work';
import { userById, users } from '../accounts';
import type { ListingRow } from '../listings';
import { marketName, markets, spots } from '../markets';

export async function neighborById(work: Work, userId: string): Promise<Neighbor> {
  const { id, displayName } = await userById(work, userId);
  return { id, displayName };
}

export async function listingEvidence(work: Work, listing: ListingRow): Promise<EvidenceOf<'listing'>> {
  const { type, title, description, categoryId, priceCents, unit, photos } = listing;
  const { ingredients, allergens, plotTerms, area } = listing;
  return {
    kind: 'listing',
    owner: await neighborById(work, listing.ownerId),
    ...{ type, title, description, categoryId, priceCents, unit, photos },
    ...{ ingredients, allergens, plotTerms, area },
  };
}

export async function marketEvidence(
  work: Work,
  marketId: string,
): Promise<EvidenceOf<'market'> | undefined> {
  const [market] = await work.db
    .select({
      name: marketName,
      story: markets.story,
      paymentHandles: markets.paymentHandles,
      owner: { id: users.id, displayName: users.displayName },
    })
    .from(markets)
    .innerJoin(users, eq(users.id, markets.ownerId))
    .where(eq(markets.id, marketId));
  const places = await work.db.select({ label: spots.label }).from(spots).where(eq(spots.marketId, marketId));
  return market && { kind: 'market', ...market, photos: [], labels: places.map(({ label }) => label) };
}

export const userEvidence = async (
  work: Work,
  userId: string,
  requests: EvidenceOf<'user'>['requests'] = [],
): Promise<EvidenceOf<'user'>> => ({
  kind: 'user',
  owner: await neighborById(work, userId),
  photos: [],
  requests,
});
