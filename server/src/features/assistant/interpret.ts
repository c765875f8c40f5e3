import type { OwnListing } from './own-listing';
import type { Pending } from './pending';
import { type Outcome, propose, proposeFor } from './propose';
import { isChangeKind } from './understanding/examples';
import type { MatchIntent } from './understanding/intent-matcher';
import type { Goods } from './understanding/mentions';
import { type Heard, hear, type Topic, understand, type Understood } from './understanding/understand';
import { UNIT_WORDS } from './understanding/vocabulary';
import { stem } from './understanding/wording';

export interface Situation {
  listings: OwnListing[];
  goods: Goods;
  matchIntent: MatchIntent;
  now: Date;
}

export interface Message {
  text: string;
  pending?: Pending;
  listingId?: string;
}

/** A reply about a change, or a question that is still to be answered from the user's data. */
export type Interpretation = Outcome | { question: Understood<Topic> };

const FILLER = new Set([
  ...'X the my a one ones please thanks i mean meant have got it is make to at per more now about of for in all total yes ok that listing , . !'.split(
    ' ',
  ),
  ...UNIT_WORDS,
]);
const isShortAnswer = ({ masked }: Heard) =>
  masked.split(' ').every((word) => FILLER.has(word) || FILLER.has(stem(word)) || /^\$?[\d.,]+$/.test(word));

/** Completes the request that the assistant asked about, if the message answers it. */
function followUp(
  heard: Heard,
  { pending, listingId }: Message,
  situation: Situation,
): Interpretation | undefined {
  if (!pending || !(listingId || isShortAnswer(heard))) return undefined;
  const { listings, goods, now } = situation;
  const { intent, listingIds, wantsFigure } = pending;
  const { masked, mentions } = heard;
  if (intent === 'pricing')
    return mentions.length ? { question: { intent, wording: masked, mentions } } : undefined;

  if (listingId) {
    const picked = listings.filter(({ id }) => id === listingId);
    return picked.length ? proposeFor({ ...pending, intent }, picked) : { text: 'That listing is gone.' };
  }
  const hasFigure = /\d/.test(masked);
  const request = { intent, wording: hasFigure && wantsFigure ? masked : pending.wording, mentions };
  const offered = listings.filter(({ id }) => listingIds.includes(id));
  const [mention] = mentions;
  if (mention) {
    // Among the choices, part of a title is enough: "the cherry ones".
    const picked = offered.filter(({ words }) => mention.every((word) => words.includes(word)));
    return picked.length === 1 && mentions.length === 1
      ? proposeFor(request, picked)
      : propose(request, listings, goods, now);
  }
  const settles = wantsFigure ? hasFigure : /^(?:yes|that one)\b/.test(masked);
  return settles && offered.length === 1 ? proposeFor(request, offered) : undefined;
}

export async function interpret(message: Message, situation: Situation): Promise<Interpretation> {
  const { listings, goods, matchIntent, now } = situation;
  const heard = hear(message.text, goods, new Set(listings.flatMap(({ words }) => words)));
  const completed = followUp(heard, message, situation);
  if (completed) return completed;

  const { intent, ...said } = await understand(heard, matchIntent);
  return isChangeKind(intent)
    ? propose({ intent, ...said }, listings, goods, now)
    : { question: { intent, ...said } };
}
