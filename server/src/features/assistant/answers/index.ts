import { bullets } from '../own-listing';
import type { Outcome } from '../propose';
import type { Topic } from '../understanding/understand';
import { whatExpires, whatIsListed } from './own-listings';
import { whatToPlant } from './planting';
import { whatToCharge } from './pricing';
import type { Question } from './question';
import { howSalesWent } from './sales';
import { whatToSell } from './worth-selling';

const ABILITIES = bullets([
  'Draft listings from your photos or a price list',
  'Say what is worth selling, what to charge and what to plant',
  'Show what expires soon and how your sales went',
  'Mark a listing sold out, restock it, renew it or change its price, once you confirm',
]);

const ANSWERS: Record<Topic, (question: Question) => Outcome | Promise<Outcome>> = {
  worth_selling: whatToSell,
  expiring: whatExpires,
  pricing: whatToCharge,
  sales: howSalesWent,
  planting: whatToPlant,
  status: whatIsListed,
  leave: () => ({
    text: "Okay, I've changed nothing. To change a listing now, say something like “mark my cucumbers sold out”.",
  }),
  help: () => ({ text: `Here is what I can do:\n${ABILITIES}\nTry “mark my cucumbers sold out”.` }),
  thanks: () => ({ text: 'Any time.' }),
  other: () => ({
    text: `I'm not sure how to help with that, and I've changed nothing. I can:\n${ABILITIES}`,
  }),
};

/** Typed agreement must not pass for the tap. */
const AGREES = /^(?:(?:yes|ok|sure|confirm|do it|go ahead|please|[,.!]) ?)+$/;

export const answer = (question: Question) =>
  AGREES.test(question.wording)
    ? { text: 'To make a change that I proposed, tap Confirm on its card.' }
    : ANSWERS[question.intent](question);
