import { LISTING_LIMITS } from '@market/contract';
import { formatDistanceStrict } from 'date-fns';
import { bullets, expiresSoon, labelOf, type OwnListing, STATUS_WORDS } from '../own-listing';
import type { Outcome } from '../propose';
import { listingsAskedAbout, type Question } from './question';

const NO_LISTINGS = { text: 'You have no listings yet. Send me a photo, and I will draft one.' };

function expiryOf({ title, status, expiresAt }: OwnListing, now: Date): string {
  if (!expiresAt || !['active', 'sold_out', 'expired'].includes(status))
    return `${title}: ${STATUS_WORDS[status]}`;
  const when = formatDistanceStrict(expiresAt, now, {
    addSuffix: true,
    unit: Math.abs(+expiresAt - +now) > 86_400_000 ? 'day' : undefined,
  });
  return `${title}: ${status === 'expired' ? 'expired' : 'expires'} ${when}`;
}

export function whatExpires(question: Question): Outcome {
  const { listings, now } = question;
  if (!listings.length) return NO_LISTINGS;
  const lines = (some: OwnListing[]) => bullets(some.map((listing) => expiryOf(listing, now)));
  const named = listingsAskedAbout(question);
  if (named.length) return { text: lines(named) };

  const soonestFirst = listings.toSorted((a, b) => Number(a.expiresAt) - Number(b.expiresAt));
  const soon = soonestFirst.filter((listing) => expiresSoon(listing, now));
  const next = soonestFirst.find(({ status }) => status === 'active');
  const expired = soonestFirst.filter(({ status }) => status === 'expired').reverse();
  const within = `within ${LISTING_LIMITS.expiringSoonDays} days`;
  const parts = [
    soon.length
      ? `Expiring ${within}:\n${lines(soon)}\nSay “renew what is expiring” to keep them up.`
      : `Nothing expires ${within}.${next ? ` Next is:\n${lines([next])}` : ''}`,
    ...(expired.length ? [`Already expired:\n${lines(expired)}`] : []),
  ];
  return { text: parts.join('\n\n') };
}

export function whatIsListed(question: Question): Outcome {
  const { listings, mentions, wording } = question;
  if (!listings.length) return NO_LISTINGS;
  const lines = (some: OwnListing[]) =>
    bullets(
      some.map((listing) => labelOf(listing) + (listing.quantity ? ` · ${listing.quantity} left` : '')),
    );
  const named = listingsAskedAbout(question);
  if (named.length) return { text: lines(named) };

  if (!mentions.length && /\b(?:sold out|out of|restock)\b/.test(wording)) {
    const soldOut = listings.filter(({ status }) => status === 'sold_out');
    return { text: soldOut.length ? `Sold out:\n${lines(soldOut)}` : 'None of your listings is sold out.' };
  }
  const activeFirst = listings.toSorted(
    (a, b) => Number(b.status === 'active') - Number(a.status === 'active'),
  );
  return {
    text: `${mentions.length ? "I can't find that one. " : ''}Your listings:\n${lines(activeFirst)}`,
    screen: 'market',
  };
}
