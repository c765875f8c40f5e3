import { anyOf } from './clauses';
import type { ChangeKind } from './examples';

const THE = '(?:(?:the|my|our|those|these|of) )*';
const IT = `${THE}(?:X(?: listing| post| ad)?|it|them|that|those)`;
const FIGURE = '-?\\$?[\\d.,]*\\d';

/** Wording that plainly names a change, tried in this order. The intent matcher covers the rest. */
const CUES: [ChangeKind, RegExp][] = [
  [
    'restock',
    anyOf(
      '^(?!.*(?:\\$|price|out of)).*\\b(?:quantity|stock|count|inventory)\\b.* (?:to|at|by|is|now) [1-9]\\d*',
    ),
  ],
  [
    'set_price',
    anyOf(
      '(?:change|update|adjust|set|raise|increase|lower|reduce|decrease|drop|cut|slash|double(?! check)|bump|fix)\\b.* price',
      `(?:raise|increase|lower|reduce|decrease|drop|cut|slash|discount|reprice|price|charge)\\b.* ${FIGURE}`,
      `(?:set|make|change|update|put|bump|mark|knock|take|sell|switch|move|bring|list)\\b.* -?(?:\\$[\\d.,]*\\d|\\d*\\.\\d+|\\d+ %)`,
      `^${THE}X (?:price )?(?:(?:is|are) |(?:go )?(?:up |down )?to )?(?:now )?(?:\\$[\\d.,]*\\d|\\d*\\.\\d+)(?: (?:a|per) \\w+| each)?(?: now| from now on| starting \\w+)?$(?<!X (?:is|are) \\S+)`,
      `(?:should be|are now|is now|new price\\b.*) ${FIGURE}|reprice|half (?:price|off)|^${FIGURE} (?:% )?off`,
    ),
  ],
  [
    'sold_out',
    anyOf(
      'sold out|out of stock|unavailable|no longer available|not available any ?more',
      '(?:all|are|is|X) (?:(?:all|totally|completely|officially) )?gone(?! (?:bad|to|up|down|off|soft))',
      `(?:ran|run|am|are|fresh|all|clean|cleaned|wiped|completely|totally|^) ?out of ${THE}X|X (?:have |has )?(?:ran|run) out(?! of)`,
      'no more X|no X (?:left|remaining|any ?more)|(?:have|got) (?:0|no) X|none left|nothing left|not (?:a single|one|1) X (?:left|remaining)|0 X left',
      '(?:do not have|have not got|are not got) (?:any |no )?(?:more X$(?<=(?:any|no) more X)|X (?:left|any ?more))',
      `sold (?:all|every \\w+|the (?:very )?last(?: \\w+)?|the rest|my last(?: \\w+)?) ${THE}X`,
      '(?:done|finished|over) for the (?:season|year)',
    ),
  ],
  [
    'restock',
    anyOf(
      'restock(?:ed)?|mind restocking|replenish|refill|top (?:up|off)|back in stock|(?:in stock|available) again|back on sale',
      `(?:X|they) (?:are|is) back(?! ordered)|(?:mark|make|show|set|list) ${IT} (?:as )?(?:available|in stock)`,
      '(?:got|have|picked|baked|made|harvested|collected|found) (?:\\d+ |some |a )?(?:\\w+ )?(?:more|another)(?: \\w+){0,3} X',
      '[1-9]\\d*(?: \\w+){0,3} X (?:are |is )?(?:now )?(?:available|ready|in stock|for sale)|X add \\d+',
      '(?:add|^plus) (?:\\d+|a dozen)(?: \\w+){0,3} X|(?:new|fresh|another) batch of X',
      `put ${IT} back (?:up|on|in)|bring ${IT} back|bring back ${IT}`,
    ),
  ],
  [
    'renew',
    anyOf(
      'mind (?:renewing|extending|relisting)|renew|extend|relist|repost|reactivate|revive|an extension',
      `^bump ${IT}$|keep ${IT} (?:going|alive|running)`,
      '(?:need|want|like|get)s?\\b.* (?:renewed|renewing|renewal|extended|relisted|reposted)',
      `(?:give|keep|run) ${IT}\\b.* (?:another|more|longer|extra)(?: 30)?(?: month| days| time|$)`,
    ),
  ],
];

export function cueIn(clause: string): { kind: ChangeKind; pattern: RegExp } | undefined {
  const found = CUES.find(([, pattern]) => pattern.test(clause));
  if (!found) return undefined;
  // Only the cues for selling out hold a "no" of their own.
  return { kind: found[0], pattern: found[0] === 'sold_out' ? found[1] : /$^/ };
}
