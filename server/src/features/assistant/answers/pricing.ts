import { type Price, priceAdvice } from '../../drafts';
import { bullets, priceWithUnit } from '../own-listing';
import type { Outcome } from '../propose';
import { listingsNamed } from '../understanding/mentions';
import { itemAskedAbout, type Question } from './question';

const amountOf = ({ suggestedPriceCents, unit }: Price) => priceWithUnit(suggestedPriceCents ?? 0, unit);

export async function whatToCharge(question: Question): Promise<Outcome> {
  const { work, user, mentions, listings, goods } = question;
  const own = mentions.flatMap((mention) => listingsNamed(mention, listings, goods).named);
  // "The honey" is her own listing, whose title may name the item more exactly.
  const name = (own.length === 1 ? own[0]?.title : undefined) ?? itemAskedAbout(question)?.title;
  const advice = name ? await priceAdvice(work, user, name) : undefined;
  if (!advice) {
    return {
      text: mentions.length
        ? 'I have no prices for that. What is it most like?'
        : 'Which item do you want a price for?',
      pending: { intent: 'pricing', wording: '', listingIds: [] },
    };
  }

  const { item, nearby, guide } = advice;
  const evidence = [
    nearby ? `${nearby.priceBasis.label}` : 'Too few neighbors list it to compare',
    `${guide.priceBasis.label}: ${amountOf(guide)}`,
    ...own.flatMap(({ title, priceCents, unit }) =>
      priceCents ? `You ask ${priceWithUnit(priceCents, unit)} for ${title}` : [],
    ),
  ];
  return { text: `${item.title}: about ${amountOf(nearby ?? guide)}.\n${bullets(evidence)}` };
}
