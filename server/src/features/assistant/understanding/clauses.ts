import type { Mention } from './mentions';
import { MONTH_NAMES, UNIT_WORDS } from './vocabulary';
import { stem } from './wording';

/** `hedged` covers all that does not ask for a change now: negations, plans, maybes and hearsay. */
export type Mood = 'request' | 'statement' | 'question' | 'hedged';

export interface Clause {
  /** Masked, without courtesies or punctuation. */
  text: string;
  mentions: Mention[];
  endsInQuestionMark: boolean;
}

export const anyOf = (...patterns: string[]) => new RegExp(`(?<![\\w$])(?:${patterns.join('|')})(?!\\w)`);

const VERBS = `label|throw|toss|hike|jack|mark|set|flag|put|make|change|update|switch|adjust|renew|extend|refresh|bump|relist|repost|reactivate|revive|restock|replenish|refill|add|top|bring|keep|give|raise|increase|lower|reduce|decrease|drop|cut|slash|knock|take|discount|double|reprice|price|charge|sell|push|reset|show|list|go|stop`;

const COURTESY = new RegExp(
  anyOf(
    'if (?:you (?:can|could|would|do not mind)|possible)',
    'when you (?:can|get a \\w+)',
    'why do not (?:you|we)|do not forget to|do me a favor and|go ahead and|i think you should',
    'please|kindly|for me|hey|hi|hello|yo|ok|oh|well|hmm|ugh|lol|just|thanks|thank you|actually',
    // What a price or a listing was, or how long it stays so, changes nothing about the request.
    '(?:from|instead of|rather than|not) \\$?[\\d.]*\\d(?= to|$| [,.!])',
    'before (?:it|they) \\w+|(?<!not |wait |off )(?:until|till) (?:next |further )?\\w+',
  ).source,
  'g',
);
const BREAK = new RegExp(
  ` ?(?<![\\d$])([,.;!?]|[,.;!?](?!\\d))(?!\\d)(?: |$)| (?:but|so(?! far)|because|since|though)(?: |$)| (?:and |then )+(?=(?:${VERBS}|i|we|do|can|leave|what|how) )`,
);

export function clausesOf(masked: string, mentions: Mention[]): Clause[] {
  const parts = masked
    .replace(COURTESY, '')
    .replace(/\b(all|everything) but\b/g, '$1 except')
    .replace(/(?<=^| )X , (?=(?:X , )*(?:X )?and X)/g, 'X and ')
    .replace(/ +/g, ' ')
    .split(BREAK);
  const unplaced = [...mentions];
  const clauses: Clause[] = [];
  for (let at = 0; at < parts.length; at += 2) {
    const text = parts[at]?.trim().replace(/^(?:so|but|then) /, '') ?? '';
    const count = text.match(/X/g)?.length ?? 0;
    if (text)
      clauses.push({ text, mentions: unplaced.splice(0, count), endsInQuestionMark: parts[at + 1] === '?' });
  }
  return clauses;
}

const REQUEST = new RegExp(
  `^(?:and |now |also )*(?:(?:can|could|would|will) (?:you|we)(?! (?:tell|check|see|show me|say|explain|remind|suggest|recommend|think)\\b) |(?:would you )?mind |let us |(?:i|we) (?:want|need|would like|have) (?:you )?to(?! (?:know|see|check|ask)\\b) |time to |(?:${VERBS})(?! (?:me|of|on|for|check)\\b)(?: |$))`,
);
const QUESTION = anyOf(
  '^(?:and |also )?(?:is|are|am|was|were|did|does|has|should|shall|would|could|can|will|may|any|anything|anyone)(?! not (?!you|i|we))',
  '^(?:and |also )?(?:do|have) (?:i|we|you|they|people|the|my|any|X)',
  '(?<!\\w )(?:when|where|who)|what(?! an? \\w+$)|which|how|why|whether',
  '(?:should|can|could|do|did) (?:i|we)|wonder(?:ing)?|tell me|(?:want|need|like) to (?:know|see|check)|right$|or not$',
);
const NEGATION = anyOf(
  'not|no|never|neither|nor|without|except|besides|apart from|other than|instead of|undo|unmark|avoid|cancel|stop(?! the X from)',
  '(?:keep|leave)\\b.* (?:at|as|alone)|stays?(?! up| listed| live)',
);
const NOT_NOW = anyOf(
  `(?:need|want|have|like) to (?!(?:${VERBS}|stay|be|get)\\b)\\w+|(?:need|want) (?:some )?more(?! time)`,
  '^(?!X |it |the X |my X |everything )\\w+ (?:has|sells|charges)',
  'X at [a-z][\\w ]* (?:is|are|costs?)',
  // The subject is something else, as in "the bugs on the X are gone".
  '(?<!price |stock |count |listing |post )(?:on|in|from|around) (?:the|my) X (?:are|is)',
  'almost|nearly|hardly|barely|few|by mistake|by accident|about to|close to|soon|half (?:of|the|my)|some of|most|mostly|partly|low',
  'will(?! you)|going to|gon|planning|plan to|tomorrow|tonight|later|next \\w+|after|in \\d+ \\w+',
  '(?:on|by|this|starting|come) (?:(?!today)\\w+day|weekend)',
  '(?:i|we) (?:\\w+ly )?(?:could|can|should|ought|would(?! (?:like|love)))|debating|possibly|eventually|someday',
  'might|maybe|probably|perhaps|may|could be|thinks?|thinking|thought|considering|hope|hoping|wish|tempted|bet',
  `(?:last|in|every|each) (?:year|season|time|month|week\\w*|spring|summer|fall|autumn|winter|\\w+day|20\\d\\d|${MONTH_NAMES.join('|')})`,
  '(?:week|month|year)s? ago|usually|always|often|used to|were|was',
  'said|says|asked|asking|told|heard|wants|offered|his|her|their|store|neighbors?(?! (?:took|bought|grabbed|got|claimed))|order of',
  '(?:i|we|you) (?:have )?(?:already )?(?:marked|renewed|extended|changed|raised|lowered|dropped|updated)',
);
/** These take back or put off a request from anywhere in the message. */
const SECOND_THOUGHTS = anyOf(
  'if|unless|once|when|whenever|in case|remind',
  'never mind|not yet|not now|not until|not till|not today|not really|not sure|scratch that|forget (?:it|that)|cancel that|kidding|jk|wait|hold (?:off|on)',
);
const BARE_DOUBT = /^(?:no|not|do not|do not do (?:it|that)|tomorrow|later|maybe|next \w+|i think|right)$/;

const NEWS = anyOf(
  'sold|gone|out|ran|run|back|restocked|available|unavailable|in stock|done|finished',
  'got|picked|baked|made|harvested|collected|canned|found|more',
);
const PLAIN_LEAD = new Set(
  `i we it they there that those X my our the a an of and all both every single last final whole entire one rest
   am is are has have do been get go need want would like marked listing post ad batch supply stock loaves no not longer any
   now today already finally officially totally completely fully really definitely sadly also fresh clean flat tapped
   hens again to as them drop bit another`.split(/\s+/),
);
const BOUGHT = anyOf(
  'bought|took|cleaned|cleared|wiped|grabbed|claimed|snapped|came|laid|gave|brought|pulled',
);

/**
 * Only known words may lead up to a statement's news. Any other could make it someone else's or less than
 * true: "my cousin sold out of X", "the X are far from gone".
 */
function isPlainNews(text: string): boolean {
  const [lead = '', ...after] = text.split(NEWS);
  const isPlain = (word: string) => PLAIN_LEAD.has(word) || UNIT_WORDS.includes(stem(word));
  return !after.length || BOUGHT.test(lead) || (lead.match(/[a-zX]+/g) ?? []).every(isPlain);
}

/** A stated price must open with the seller, her goods or the price itself: "Aldi sells X for $4" is not hers. */
const OTHERS_PRICE =
  /^(?!(?:and |now |from now on )*(?:i|we|it|they|new|price|up|shave|let|half|(?:the |my |our )?(?:X|price))\b|[$\d]).*\$/;

/** `cue` is the wording that named the change. Its own "no", as in "no more X", is not a negation. */
export function moodOf(clause: Clause, all: Clause[], cue?: RegExp): Mood {
  const rest = cue ? clause.text.replace(cue, ' ') : clause.text;
  const isRequest = REQUEST.test(clause.text);
  const asks = (other: Clause) =>
    !REQUEST.test(other.text) && (other.endsInQuestionMark || QUESTION.test(other.text));
  if (
    isRequest
      ? /\b(?:what|which|how|whether|should i)\b(?! (?:is|are) expir| expire)/.test(rest)
      : all.some(asks)
  )
    return 'question';

  const later = all.slice(all.indexOf(clause) + 1);
  const isTakenBack =
    all.some(({ text }) => SECOND_THOUGHTS.test(text)) || later.some(({ text }) => BARE_DOUBT.test(text));
  const now = clause.text.replace(
    /(?:that|which) (?:is|are) .*|(?:about to|close to) expir\w+|expir\w+ \w+/,
    '',
  );
  if (isTakenBack || NEGATION.test(rest) || NOT_NOW.test(now)) return 'hedged';
  if (isRequest) return 'request';
  return isPlainNews(clause.text) && !OTHERS_PRICE.test(clause.text) ? 'statement' : 'hedged';
}
