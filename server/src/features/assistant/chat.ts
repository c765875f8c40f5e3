import type { ChatRequest } from '@market/contract';
import { desc, eq } from 'drizzle-orm';
import { defineResource } from '../../platform/resources';
import type { Trader, Work } from '../../platform/work';
import { goods } from '../drafts';
import { listings, statusAt } from '../listings';
import { saveProposal } from './actions';
import { answer } from './answers';
import { interpret } from './interpret';
import { matcher } from './matcher';
import { labelOf, type OwnListing } from './own-listing';
import { readPending, writePending } from './pending';
import type { Outcome } from './propose';
import { Goods } from './understanding/mentions';
import { nameWords } from './understanding/wording';

const knownGoods = defineResource((services) => new Goods(goods.of(services).items));

async function listingsOf(work: Work, ownerId: string): Promise<OwnListing[]> {
  const { id, title, type, status, soldOut, priceCents, unit, quantity, version, expiresAt } = listings;
  const rows = await work.db
    .select({ id, title, type, status, soldOut, priceCents, unit, quantity, version, expiresAt })
    .from(listings)
    .where(eq(listings.ownerId, ownerId))
    .orderBy(desc(listings.createdAt));
  return rows.map((row) => ({ ...row, status: statusAt(row, work.now), words: nameWords(row.title) }));
}

/** Reads, and changes nothing. */
export async function considerMessage(work: Work, user: Trader, request: ChatRequest): Promise<Outcome> {
  const situation = {
    listings: await listingsOf(work, user.id),
    goods: knownGoods.of(work),
    matchIntent: matcher.of(work).matchIntent,
    now: work.now,
  };
  const { text = '', pending, listingId } = request;
  const result = await interpret({ text, listingId, pending: readPending(pending) }, situation);
  return 'question' in result ? answer({ ...result.question, ...situation, work, user }) : result;
}

export const replyWith = async (
  work: Work,
  user: Trader,
  { text, screen, proposal, pending, choices }: Outcome,
) => ({
  text,
  screen,
  drafts: [],
  action: proposal && (await saveProposal(work, user.id, proposal)),
  pending: pending && writePending(pending),
  choices: choices?.map((listing) => ({ listingId: listing.id, label: labelOf(listing) })),
});
