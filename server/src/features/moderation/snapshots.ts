import type { EvidenceOf, Neighbor } from '@market/contract';
import { and, eq } from 'drizzle-orm';
import type { Work } from '../../platform/work';
import { userById, users } from '../accounts';
import { baskets } from '../baskets';
import { dropAhead, drops } from '../drops';
import type { ListingRow } from '../listings';
import { marketName, markets, spots, type MarketWords } from '../markets';
import { latestMessages, threads, threadSides } from '../messages';

const MOST_MESSAGES = 500;

export const neighborColumns = { id: users.id, displayName: users.displayName };

async function neighborById(work: Work, userId: string): Promise<Neighbor> {
  const { id, displayName } = await userById(work, userId);
  return { id, displayName };
}

export function listingContent(listing: ListingRow, owner: Neighbor): EvidenceOf<'listing'> {
  const { type, title, description, categoryId, priceCents, unit, photos } = listing;
  const { ingredients, allergens, plotTerms, area } = listing;
  const offer = { type, title, description, categoryId, priceCents, unit, photos };
  return { kind: 'listing', owner, ...offer, ingredients, allergens, plotTerms, area };
}

export const listingEvidence = async (work: Work, listing: ListingRow) =>
  listingContent(listing, await neighborById(work, listing.ownerId));

/** What the public sees of a Market, or with `held`, what it would see if those words were approved. */
export async function marketEvidence(
  work: Work,
  marketId: string,
  held?: MarketWords,
): Promise<EvidenceOf<'market'> | undefined> {
  const [market] = await work.db
    .select({ row: markets, name: marketName, owner: neighborColumns })
    .from(markets)
    .innerJoin(users, eq(users.id, markets.ownerId))
    .where(eq(markets.id, marketId));
  if (!market) return undefined;
  const { story, coverKey } = held ?? market.row;
  const labels = [
    await work.db.select({ label: spots.label }).from(spots).where(eq(spots.marketId, marketId)),
    await work.db.select({ label: baskets.title }).from(baskets).where(eq(baskets.marketId, marketId)),
    await work.db
      .select({ label: drops.title })
      .from(drops)
      .where(and(eq(drops.marketId, marketId), dropAhead(work.now))),
  ];
  return {
    kind: 'market',
    owner: market.owner,
    name: held?.name ?? market.name,
    story,
    photos: coverKey ? [coverKey] : [],
    paymentHandles: market.row.paymentHandles,
    labels: labels.flat().map(({ label }) => label),
  };
}

export async function threadAsItStands(
  work: Work,
  threadId: string,
  accusedId: string,
): Promise<EvidenceOf<'thread'>> {
  const sides = await work.db
    .select({ person: neighborColumns, role: threadSides.role, thread: threads })
    .from(threadSides)
    .innerJoin(threads, eq(threads.id, threadSides.threadId))
    .innerJoin(users, eq(users.id, threadSides.userId))
    .where(eq(threadSides.threadId, threadId));
  const opening = sides
    .filter(({ role, thread }) => role === 'buyer' && thread.opening)
    .map(({ person, thread }) => ({
      seq: 0,
      sender: person,
      text: thread.opening,
      sentAt: thread.createdAt.toISOString(),
    }));
  const messages = (await latestMessages(work, threadId, MOST_MESSAGES)).map((message) => ({
    seq: message.seq,
    sender: sides.find(({ person }) => person.id === message.senderId)?.person ?? null,
    text: message.kind === 'address' ? '[Delivery address]' : message.text,
    sentAt: message.createdAt.toISOString(),
  }));
  return {
    kind: 'thread',
    owner: await neighborById(work, accusedId),
    photos: [],
    messages: [...opening, ...messages],
  };
}

export const userEvidence = async (work: Work, userId: string): Promise<EvidenceOf<'user'>> => ({
  kind: 'user',
  owner: await neighborById(work, userId),
  photos: [],
  requests: [],
});
