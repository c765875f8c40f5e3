import { gardenWorkIn, type ListingType } from '@market/contract';
import { and, inArray, ne } from 'drizzle-orm';
import { originOf } from '../../accounts';
import { type CatalogueItem, familyOf, goods } from '../../drafts';
import { chordFrom, listingOnOffer, listings, listingWithin } from '../../listings';
import { localDay } from '../../places';
import { gardenPlan } from '../../planner';
import { bullets } from '../own-listing';
import type { Outcome } from '../propose';
import { inWords, itemAskedAbout, type Question } from './question';

const NEARBY_MILES = 25;
const NEAREST_LISTINGS = 500;
const MOST_IDEAS = 5;

async function nearest({ work, user }: Question, types: ListingType[]) {
  const origin = originOf(user);
  const rows = await work.db
    .select({ ownerId: listings.ownerId, title: listings.title })
    .from(listings)
    .where(
      and(
        listingOnOffer(user.id, work.now),
        listingWithin(origin, NEARBY_MILES),
        inArray(listings.type, types),
        ne(listings.ownerId, user.id),
      ),
    )
    .orderBy(chordFrom(origin))
    .limit(NEAREST_LISTINGS);
  return rows.map((row) => ({ ...row, item: goods.of(work).namedIn(row.title) }));
}
type Post = Awaited<ReturnType<typeof nearest>>[number];

/** Each neighbor counts once, however much they post. */
const neighborsWith = (posts: Post[], item: CatalogueItem) =>
  new Set(
    posts.filter((post) => post.item && familyOf(post.item) === familyOf(item)).map(({ ownerId }) => ownerId),
  ).size;

export async function whatToSell(question: Question): Promise<Outcome> {
  const { work, user, now } = question;
  const [wanted, offered] = [await nearest(question, ['wanted']), await nearest(question, ['sell', 'free'])];
  const inSeason = gardenWorkIn(gardenPlan(user.zip, now).crops, localDay(user.zip, now))
    .filter(({ task }) => task === 'harvest')
    .flatMap(({ name }) => goods.of(work).namedIn(name) ?? []);
  const weigh = (item: CatalogueItem) => {
    const [demand, supply] = [neighborsWith(wanted, item), neighborsWith(offered, item)];
    const season = inSeason.some((crop) => familyOf(crop) === familyOf(item)) ? ', in season' : '';
    return {
      item,
      gap: demand - supply,
      line: `${item.title}: wanted by ${demand || 'nobody'}, offered by ${supply || 'nobody'}${season}`,
    };
  };
  const bestFirst = (items: CatalogueItem[]) =>
    [...new Set(items)]
      .map(weigh)
      .sort((a, b) => b.gap - a.gap)
      .slice(0, MOST_IDEAS);

  const asked = itemAskedAbout(question);
  if (asked)
    return { text: `Among your neighbors within ${NEARBY_MILES} miles:\n${bullets([weigh(asked).line])}` };

  const requests = [
    ...bestFirst(wanted.flatMap(({ item }) => item ?? [])).map(({ line }) => line),
    ...wanted
      .filter(({ item }) => !item)
      .slice(0, 3)
      .map(({ title }) => `“${title}”`),
  ];
  const scarce = bestFirst(inSeason).map(({ item }) => item.title.toLowerCase());
  const parts = [
    requests.length
      ? `Wanted by neighbors within ${NEARBY_MILES} miles:\n${bullets(requests)}`
      : `Nobody within ${NEARBY_MILES} miles has a Wanted post now.`,
    scarce.length
      ? `In season, with the fewest sellers near you: ${inWords(scarce)}.`
      : 'Gardens here have nothing ripe now. Eggs, baked goods, preserves and crafts need no harvest.',
  ];
  return { text: parts.join('\n\n') };
}
