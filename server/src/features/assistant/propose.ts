import type { ChatReply } from '@market/contract';
import { bullets, expiresSoon, labelOf, type OwnListing, STATUS_WORDS } from './own-listing';
import type { Pending } from './pending';
import { canChange, type Step, workOut } from './steps';
import type { ChangeKind } from './understanding/examples';
import { type Goods, listingsNamed } from './understanding/mentions';
import type { Understood } from './understanding/understand';

export interface Outcome {
  text: string;
  proposal?: { steps: Step[]; summary: string };
  pending?: Pending;
  choices?: OwnListing[];
  screen?: ChatReply['screen'];
}

type Request = Understood<ChangeKind>;

const MOST_CHOICES = 6;
const MOST_STEPS = 50;

const EVERY = /\b(?:all|both|every|everything|anything|whatever)\b/;
const EXPIRING = /\b(?:expir|lapse|ending|due|running out)/;
/** "X and X" with nothing between that could set the two apart. */
const PLAIN_LIST =
  /^(?!.*\b(?:keep|leave|plenty|still|lots|have|got|fine)\b)[^X]*X(?: and (?:the |my )?X)+[^X]*$/;

function askWhich({ intent, wording }: Request, listings: OwnListing[], lead: string): Outcome {
  const choices = listings.slice(0, MOST_CHOICES);
  const rest = listings.length > MOST_CHOICES ? ' If it is not among these, type its name.' : '';
  return {
    text: lead + rest,
    choices,
    pending: {
      intent,
      wording,
      listingIds: listings.length > MOST_CHOICES ? [] : choices.map(({ id }) => id),
    },
  };
}

function whyNot(kind: ChangeKind, { title, type, status }: OwnListing): string {
  if (kind === 'set_price' && type !== 'sell') return `${title} is not a Sell listing, so it has no price.`;
  if (kind === 'sold_out' && status === 'sold_out') return `${title} is already marked sold out.`;
  return `${title} is ${STATUS_WORDS[status]}, so I can't make that change.`;
}

/** Proposes the change for exactly these listings. */
export function proposeFor(
  { intent, wording }: Pick<Request, 'intent' | 'wording'>,
  listings: OwnListing[],
): Outcome {
  const steps: Step[] = [];
  const summaries: string[] = [];
  for (const listing of listings.slice(0, MOST_STEPS)) {
    if (!canChange(intent, wording, listing)) return { text: whyNot(intent, listing) };
    const worked = workOut(intent, wording, listing);
    if ('ask' in worked)
      return { text: worked.ask, pending: { intent, wording, listingIds: [listing.id], wantsFigure: true } };
    steps.push({ ...worked.change, listingId: listing.id, version: listing.version });
    summaries.push(worked.summary);
  }
  const rest =
    listings.length > MOST_STEPS ? ` These are the first ${MOST_STEPS}, so ask again for the rest.` : '';
  return {
    text: `Nothing changes until you confirm.${rest}`,
    proposal: { steps, summary: summaries.join('\n') },
  };
}

function proposeUnnamed(request: Request, listings: OwnListing[], now: Date): Outcome {
  const { intent, wording } = request;
  const able = listings.filter((listing) => canChange(intent, wording, listing));
  if (!able.length) return { text: 'You have no listing that I could change in that way.' };
  if (intent !== 'renew' || !(EVERY.test(wording) || EXPIRING.test(wording))) {
    return askWhich(request, able, 'Which listing do you mean?');
  }
  const isDue = (listing: OwnListing) =>
    /\bexpired\b/.test(wording) ? listing.status === 'expired' : expiresSoon(listing, now);
  const due = able.filter(EXPIRING.test(wording) ? isDue : ({ status }) => status === 'active');
  return due.length ? proposeFor(request, due) : { text: 'None of your listings needs that now.' };
}

/** Proposes only when it is sure which listings are meant, and otherwise asks. */
export function propose(request: Request, listings: OwnListing[], goods: Goods, now: Date): Outcome {
  const { intent, wording, mentions } = request;
  if (!mentions.length) return proposeUnnamed(request, listings, now);

  const isAble = (listing: OwnListing) => canChange(intent, wording, listing);
  const found = mentions.map((mention) => ({ mention, ...listingsNamed(mention, listings, goods) }));
  const nearMatches = [...new Set(found.flatMap(({ related }) => related.filter(isAble)))];
  const meant = new Set<OwnListing>();
  for (const { mention, named } of found) {
    const able = named.filter(isAble);
    const [only] = able.length ? able : named;
    if (able.length > 1)
      return askWhich(request, able, `${able.length} listings match. Which one do you mean?`);
    if (only) meant.add(only);
    else if (nearMatches.length)
      return askWhich(request, nearMatches, 'I found no exact match. Do you mean one of these?');
    else
      return {
        text: `I can't find “${mention.join(' ')}” among your listings.${listings.length ? ` You have:\n${bullets(listings.map(labelOf))}` : ''}`,
      };
  }

  const goTogether = (intent === 'sold_out' || intent === 'renew') && PLAIN_LIST.test(wording);
  if (meant.size > 1 && !goTogether) {
    return {
      text: `That names ${meant.size} listings. Tell me about one at a time, so that I get it right.`,
    };
  }
  return proposeFor(request, [...meant]);
}
