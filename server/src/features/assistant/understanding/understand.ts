import { cueIn } from './change-cues';
import { anyOf, type Clause, clausesOf, type Mood, moodOf } from './clauses';
import { type ChangeKind, type Intent, INTENTS, isChangeKind } from './examples';
import type { IntentOdds, MatchIntent } from './intent-matcher';
import { type Goods, maskGoods, type Mention } from './mentions';
import { COMMON_WORDS } from './vocabulary';
import { plainMessage } from './wording';

export type Topic = Exclude<Intent, ChangeKind>;

export interface Understood<I extends Intent = Intent> {
  intent: I;
  /** The words that bear on the intent, with goods masked as X. */
  wording: string;
  mentions: Mention[];
}

export type Heard = ReturnType<typeof maskGoods>;

export const hear = (text: string, goods: Goods, titleWords: ReadonlySet<string>): Heard =>
  maskGoods(plainMessage(text, new Set([...titleWords, ...goods.words])), goods, titleWords);

/** With no plain cue, the matcher must be this sure of a change. */
const SURE_OF_CHANGE = { request: 0.5, statement: 0.7 };
const SURE_OF_TOPIC = 0.25;
/** Above this, the matcher overrules a cue in a mere statement. */
const SURE_OTHERWISE = 0.75;

/** With no plain cue, one of these must bear the matcher out, so that "give 2 jars to Maria" restocks nothing. */
const SUPPORT: Record<ChangeKind, RegExp> = {
  sold_out: anyOf(
    'out|gone|last|all|every|entire|whole|none|nothing|0|sold|taken|claimed|spoken|finished|end|empty|up|rest',
  ),
  restock: anyOf(
    'more|back|again|batch|stock|available|extra|another|supply|add|sale|ready now|came in|have \\d+',
  ),
  renew: anyOf(
    'longer|more|another|again|bump|refresh|keep|stay|reset|expir\\w+|lapsed|days|month|clock|back',
  ),
  set_price: /^(?!.*\b(?:made|paid|sold|spent|earned|bought|costs? me|owes?)\b)/,
};

const QUESTIONS: Topic[] = ['worth_selling', 'expiring', 'pricing', 'sales', 'planting', 'status'];
/** What a question about each change is really after. */
const ASKED_ABOUT: Record<ChangeKind, Topic> = {
  sold_out: 'status',
  restock: 'status',
  renew: 'expiring',
  set_price: 'pricing',
};

const likeliest = (odds: IntentOdds) =>
  INTENTS.reduce((best, intent) => (odds[intent] > odds[best] ? intent : best));
const isSureQuestion = (odds: IntentOdds, least: number) => QUESTIONS.find((topic) => odds[topic] >= least);

/** In "the cucumbers are slow, drop them to $2", the goods come from the clause before. */
function goodsOf(clause: Clause, all: Clause[]): Mention[] {
  if (clause.mentions.length) return clause.mentions;
  const namesOthers =
    /\b(?:other|others|rest|else|all my|everything)\b/.test(clause.text) ||
    clause.text.match(/[a-z]+/g)?.some((word) => !COMMON_WORDS.has(word));
  const lenders = all.filter(
    (other, at) => other.mentions.length && (at < all.indexOf(clause) || /^(?:the |my )?X$/.test(other.text)),
  );
  return !namesOthers && lenders.length === 1 ? (lenders[0]?.mentions ?? []) : [];
}

/** A clause that gives the figure for a change named in another: "collected 5 dozen X, put them back". */
const GIVES_FIGURE: Partial<Record<ChangeKind, RegExp>> = {
  restock:
    /^(?:(?:i |we )?(?:now )?(?:have |got |picked |baked |made |collected |harvested |canned |found )+(?:another )?)?\d+(?: \w+){0,4}$/,
  set_price: /^(?:make it |say |let us say )?\$?[\d.,]*\d(?: (?:a|per) \w+| each)?$/,
};

function withFigure(
  { clause, kind }: { clause: Clause; kind: ChangeKind },
  all: Clause[],
  meant: Mention[],
): string {
  if (/\d/.test(clause.text)) return clause.text;
  const givers = all.filter(
    (other) =>
      GIVES_FIGURE[kind]?.test(other.text) &&
      other.mentions.every((mention) => meant.includes(mention)) &&
      moodOf(other, [other]) !== 'hedged',
  );
  return [clause, ...givers].map(({ text }) => text).join(' ');
}

function cuedChanges(clauses: Clause[]) {
  return clauses.flatMap((clause) => {
    const cue = cueIn(clause.text);
    return cue ? [{ clause, kind: cue.kind, mood: moodOf(clause, clauses, cue.pattern) }] : [];
  });
}

function withoutChange(kind: ChangeKind, mood: Mood, odds: IntentOdds): Topic {
  if (mood === 'question') return isSureQuestion(odds, 0.45) ?? ASKED_ABOUT[kind];
  return isSureQuestion(odds, SURE_OTHERWISE) ?? 'leave';
}

/** A change is understood only from a request or a plain statement: never a question, negation or maybe. */
export async function understand({ masked, mentions }: Heard, matchIntent: MatchIntent): Promise<Understood> {
  const clauses = clausesOf(masked, mentions);
  const odds = await matchIntent(masked);
  const whole = (intent: Intent) => ({ intent, wording: masked, mentions });

  const cued = cuedChanges(clauses);
  const stated = cued.filter(({ mood }) => mood === 'statement');
  const asked = cued.find(({ mood }) => mood === 'request') ?? stated.at(-1);
  if (asked) {
    const overruling = [...QUESTIONS, 'other' as const, 'leave' as const].find(
      (topic) => odds[topic] >= SURE_OTHERWISE,
    );
    if (asked.mood === 'statement' && cued.length === 1 && overruling) return whole(overruling);
    const meant = goodsOf(asked.clause, clauses);
    return { intent: asked.kind, wording: withFigure(asked, clauses, meant), mentions: meant };
  }
  if (cued[0]) return whole(withoutChange(cued[0].kind, cued[0].mood, odds));

  const intent = likeliest(odds);
  if (!isChangeKind(intent)) return whole(odds[intent] >= SURE_OF_TOPIC ? intent : 'other');
  const moods = clauses.map((clause) => moodOf(clause, clauses));
  const doubt = moods.find((mood) => mood === 'question' || mood === 'hedged');
  if (doubt) return whole(withoutChange(intent, doubt, odds));
  const aboutOneThing = clauses.filter((clause) => clause.mentions.length).length <= 1;
  const isSure = odds[intent] >= SURE_OF_CHANGE[moods.includes('request') ? 'request' : 'statement'];
  if (!isSure || !aboutOneThing || !SUPPORT[intent].test(masked)) return whole('other');
  return { intent, wording: clauses.map((clause) => clause.text).join(' '), mentions };
}
