import { and, desc, eq, inArray, or, sql, type SQL } from 'drizzle-orm';
import type { Work } from '../../platform/work';
import { users } from '../accounts';
import { listingMentions, listings } from '../listings';
import { markets } from '../markets';
import { presentPerson, staffListings } from './people';

const MOST_FOUND = 30;
const AN_ID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/i;

const holds = (column: SQL | typeof users.email, text: string) =>
  sql`strpos(lower(${column}), lower(${text})) > 0`;

function conditionsFor(work: Work, typed: string) {
  const id = AN_ID.exec(typed)?.[0];
  if (id) return { person: or(eq(users.id, id), eq(users.marketId, id)), listing: eq(listings.id, id) };

  const ownersOfNamedMarkets = work.db
    .select({ id: markets.ownerId })
    .from(markets)
    .where(holds(sql`${markets.name}`, typed));
  return {
    person: or(
      holds(users.email, typed),
      holds(sql`${users.displayName}`, typed),
      inArray(users.id, ownersOfNamedMarkets),
    ),
    listing: listingMentions([typed]),
  };
}

/** Finds people and listings in any state. A pasted link finds what it opens. */
export async function lookUp(work: Work, typed: string) {
  const { person, listing } = conditionsFor(work, typed);
  const people = await work.db
    .select()
    .from(users)
    .where(and(eq(users.role, 'neighbor'), person))
    .orderBy(
      desc(sql`lower(${typed}) in (${users.email}, lower(${users.displayName}))`),
      desc(users.createdAt),
    )
    .limit(MOST_FOUND);
  return {
    people: people.map((user) => presentPerson(user, work.now)),
    listings: await staffListings(work, listing, MOST_FOUND),
  };
}
