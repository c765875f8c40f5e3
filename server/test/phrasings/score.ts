import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { addDays } from 'date-fns';
import { loadCatalogue } from '../../src/features/drafts/catalogue';
import { Goods } from '../../src/features/assistant/understanding/mentions';
import { interpret, type Situation } from '../../src/features/assistant/interpret';
import type { OwnListing } from '../../src/features/assistant/own-listing';
import { nameWords } from '../../src/features/assistant/understanding/wording';

const now = new Date('2026-07-15T12:00:00Z');

function listing(
  id: string,
  title: string,
  priceCents: number,
  unit: string,
  rest: Partial<OwnListing> = {},
): OwnListing {
  const usual = {
    type: 'sell',
    status: 'active',
    quantity: null,
    version: 1,
    expiresAt: addDays(now, 20),
  } as const;
  return { ...usual, id, title, priceCents, unit, words: nameWords(title), ...rest };
}

/** The seller whom every phrasing is scored against. */
export const SAMPLE_SELLER = {
  now,
  goods: new Goods(loadCatalogue()),
  listings: [
    listing('cucumbers', 'Cucumbers', 200, 'lb', { quantity: 10 }),
    listing('cherry', 'Cherry tomatoes', 400, 'pint'),
    listing('heirloom', 'Heirloom tomatoes', 500, 'lb'),
    listing('zucchini', 'Zucchini', 100, 'each', { quantity: 8 }),
    listing('honey', 'Raw wildflower honey', 1200, 'jar', { expiresAt: addDays(now, 2) }),
    listing('jam', 'Strawberry jam', 700, 'jar', { quantity: 6 }),
    listing('peas', 'Snap peas', 300, 'lb'),
    listing('basil', 'Fresh basil', 250, 'bunch', { expiresAt: addDays(now, 1) }),
    listing('eggs', 'Farm fresh eggs', 600, 'dozen', { status: 'sold_out', quantity: 0 }),
    listing('sourdough', 'Sourdough bread', 900, 'loaf', { status: 'sold_out' }),
    listing('candles', 'Beeswax candles', 1000, 'each', { status: 'expired', expiresAt: addDays(now, -4) }),
  ],
};

/** "set_price cucumbers 300" for a proposal, "ask" for a question back, "decline", or the topic answered. */
export async function outcomeOf(text: string, situation: Situation): Promise<string> {
  const result = await interpret({ text }, situation);
  if ('question' in result) return result.question.intent;
  const steps = result.proposal?.steps.map(({ kind, listingId, version, ...figure }) =>
    [kind, listingId, ...Object.values(figure)].join(' '),
  );
  return steps?.join(' + ') ?? (result.pending ? 'ask' : 'decline');
}

/** Lines of "label: phrasing". A label may offer several right outcomes, as "status/expiring". */
export const readPhrasings = (set: string) =>
  readFileSync(join(import.meta.dirname, `${set}.txt`), 'utf8')
    .trim()
    .split(/\r?\n/)
    .map((line) => ({ label: line.slice(0, line.indexOf(':')), text: line.slice(line.indexOf(':') + 2) }));

const isProposal = (outcome: string) => outcome.includes(' ');

/** The label "none" takes any reply that neither proposes a change nor sets out to make one. */
export async function scorePhrasings(phrasings: { label: string; text: string }[], situation: Situation) {
  const misses = [];
  for (const { label, text } of phrasings) {
    const outcome = await outcomeOf(text, situation);
    const isRight =
      label === 'none' ? !isProposal(outcome) && outcome !== 'ask' : label.split('/').includes(outcome);
    if (!isRight) misses.push({ text, label, outcome });
  }
  return { misses, wrongChanges: misses.filter(({ outcome }) => isProposal(outcome)) };
}
