import { sql, type SQL } from 'drizzle-orm';
import { accountCreated, accountLeaving } from '../accounts';
import { usesMedia } from '../media';
import { eraseNeighbor } from './erase';
import { releaseAllOf } from './leases';
import { screeningListeners } from './screenings';
import { evidence, moderators } from './tables';

const inEvidence = (key: SQL) =>
  sql`exists (select from ${evidence} where ${evidence.photos} @> array[${key}])`;

export const listeners = [
  ...screeningListeners,

  usesMedia({
    holds: inEvidence,
    shows: (key, viewer) => (viewer.role === 'moderator' ? inEvidence(key) : undefined),
  }),

  accountCreated.on(
    ({ db }, { id, role }) => role === 'moderator' && db.insert(moderators).values({ userId: id }),
  ),

  // A moderator's entries keep their author.
  accountLeaving.on((work, user) =>
    user.role === 'moderator' ? releaseAllOf(work, user) : eraseNeighbor(work, user),
  ),
];
