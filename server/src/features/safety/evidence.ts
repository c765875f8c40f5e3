import {
  SAFETY_LIMITS,
  showDollars,
  showOrderLines,
  type Evidence,
  type EvidenceOf,
  type Neighbor,
  type ReportableType,
} from '@market/contract';
import { and, eq } from 'drizzle-orm';
import { conflict, found, notFound } from '../../platform/http/refusals';
import type { Work } from '../../platform/work';
import { isSuspended, nameSeenBy, userById, users } from '../accounts';
import { claimSeenBy, latestClaimsFrom } from '../claims';
import { listingColumns, listings } from '../listings';
import { threadSeenBy } from '../messages';
import { listingEvidence, marketEvidence, threadAsItStands } from '../moderation';
import { orderSeenBy } from '../orders';
import { hasBlocked } from './blocks';
import { lastPublicForm, wasPublic } from './vanished-listings';

// A reporter can save a copy of her evidence, so each of these gathers only what she may see.

type Gather = (
  work: Work,
  reporter: Neighbor,
  id: string,
) => Promise<{ targetId: string; evidence: Evidence }>;
type Request = EvidenceOf<'user'>['requests'][number];

const accountDeleted = () =>
  conflict('account_deleted', 'This account was deleted, along with all that it sent.');

/** Her own block is no bar, since she could lift it and look. Theirs is, and leaves her the thread, the request and the person. */
async function unlessHidden(work: Work, reporter: Neighbor, evidence: Evidence | undefined, thing: string) {
  if (!evidence) throw notFound(thing);
  const owner = await userById(work, evidence.owner.id);
  if (isSuspended(owner, work.now) || (await hasBlocked(work, owner.id, reporter.id))) throw notFound(thing);
  return evidence;
}

const listing: Gather = async (work, reporter, id) => {
  const [row] = await work.db.select(listingColumns).from(listings).where(eq(listings.id, id));
  const seen = row && wasPublic(row) ? await listingEvidence(work, row) : await lastPublicForm(work, id);
  return { targetId: id, evidence: await unlessHidden(work, reporter, seen, 'listing') };
};

const market: Gather = async (work, reporter, id) => ({
  targetId: id,
  evidence: await unlessHidden(work, reporter, await marketEvidence(work, id), 'Market'),
});

const thread: Gather = async (work, reporter, id) => {
  const { other } = await threadSeenBy(work, reporter.id, id);
  if (!other.id) throw accountDeleted();
  // Under the name that she knows, and not one taken since a block.
  const owner = { ...other, id: other.id };
  const evidence = await threadAsItStands(work, id, owner.id);
  const messages = evidence.messages.map((message) => ({
    ...message,
    sender: message.sender?.id === owner.id ? owner : reporter,
  }));
  return { targetId: id, evidence: { ...evidence, owner, messages } };
};

const asRequest = (claim: { listingTitle: string; message: string; createdAt: Date }): Request => ({
  about: claim.listingTitle,
  message: claim.message,
  sentAt: claim.createdAt.toISOString(),
});

/** A person, with what they lately sent the reporter. `named` is there however many came after it. */
async function person(work: Work, reporter: Neighbor, id: string, named?: Request) {
  const [owner] = await work.db
    .select({ id: users.id, displayName: nameSeenBy(reporter.id, id) })
    .from(users)
    .where(and(eq(users.id, id), eq(users.role, 'neighbor')));
  const latest = (await latestClaimsFrom(work, id, reporter.id, SAFETY_LIMITS.evidenceRequests)).map(
    asRequest,
  );
  const others = latest.filter(({ sentAt, about }) => sentAt !== named?.sentAt || about !== named.about);
  const evidence: Evidence = {
    kind: 'user',
    owner: found(owner, 'account'),
    photos: [],
    requests: named ? [named, ...others] : others,
  };
  return { targetId: id, evidence };
}

const claim: Gather = async (work, reporter, id) => {
  const request = await claimSeenBy(work, reporter.id, id);
  return request.ownerId === reporter.id
    ? person(work, reporter, request.requesterId, asRequest(request))
    : person(work, reporter, request.ownerId);
};

const order: Gather = async (work, reporter, id) => {
  const { role, buyerId, sellerId, lines, totalCents, createdAt } = await orderSeenBy(work, reporter.id, id);
  const otherId = role === 'seller' ? buyerId : sellerId;
  if (!otherId) throw accountDeleted();
  const by = role === 'seller' ? 'the reported account' : 'the reporter';
  return person(work, reporter, otherId, {
    about: showOrderLines(lines),
    message: `(An order for ${showDollars(totalCents)}, placed by ${by})`,
    sentAt: createdAt.toISOString(),
  });
};

export const gatherEvidence: Record<ReportableType, Gather> = {
  listing,
  market,
  thread,
  user: person,
  claim,
  order,
};
