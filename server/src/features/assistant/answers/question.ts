import { format, parseISO } from 'date-fns';
import type { Trader, Work } from '../../../platform/work';
import { goods } from '../../drafts';
import type { Situation } from '../interpret';
import { listingsNamed } from '../understanding/mentions';
import type { Topic, Understood } from '../understanding/understand';

export interface Question extends Understood<Topic>, Situation {
  work: Work;
  user: Trader;
}

/** The user's listings that the question names, or else those that come close. */
export const listingsAskedAbout = ({ mentions, listings, goods }: Question) => [
  ...new Set(
    mentions.flatMap((mention) => {
      const { named, related } = listingsNamed(mention, listings, goods);
      return named.length ? named : related;
    }),
  ),
];

export const itemAskedAbout = ({ work, mentions }: Question) =>
  mentions.map((mention) => goods.of(work).namedIn(mention.join(' '))).find(Boolean);

export const monthAndDay = (day: string) => format(parseISO(day), 'MMMM d');

export const inWords = (items: string[]) => new Intl.ListFormat('en-US').format(items);
