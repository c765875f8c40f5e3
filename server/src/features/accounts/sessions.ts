import { addDays } from 'date-fns';
import { and, eq, gt, lt, ne, sql } from 'drizzle-orm';
import type { Db } from '../../platform/db/database';
import type { Authenticate } from '../../platform/http/access';
import { closeSockets, sessionRoom } from '../../platform/realtime/rooms';
import { defineResource } from '../../platform/resources';
import { newToken, sha256 } from '../../platform/secrets';
import { HOURLY, type Sweep } from '../../platform/sweeps';
import type { Work } from '../../platform/work';
import type { User } from './signals';
import { passwordResets, sessions, users } from './tables';

const SESSION_DAYS = { neighbor: 365, moderator: 30 };

export const isSuspended = ({ suspendedUntil }: Pick<User, 'suspendedUntil'>, now: Date) =>
  suspendedUntil !== null && suspendedUntil > now;

export async function startSession(work: Work, { id, role }: Pick<User, 'id' | 'role'>) {
  const token = newToken();
  await work.db
    .insert(sessions)
    .values({ userId: id, tokenHash: sha256(token), expiresAt: addDays(work.now, SESSION_DAYS[role]) });
  return token;
}

const prepareLookup = (db: Db) => {
  const { id, role, displayName, zip, approxLat, approxLng, marketId, suspendedUntil } = users;
  return db
    .select({
      id,
      role,
      displayName,
      zip,
      approxLat,
      approxLng,
      marketId,
      suspendedUntil,
      sessionId: sessions.id,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(
        eq(sessions.tokenHash, sql.placeholder('tokenHash')),
        gt(sessions.expiresAt, sql`${sql.placeholder('now')}`),
      ),
    )
    .prepare('session_by_token');
};
// Every request runs it, and never inside a transaction.
const sessionLookup = defineResource(({ db }) => prepareLookup(db));

export const authenticate: Authenticate = async (work, token) => {
  const [user] = await sessionLookup.of(work).execute({ tokenHash: sha256(token), now: work.now });
  return user && { ...user, suspended: isSuspended(user, work.now) };
};

/** Ends all of a user's sessions, or only one, or all but one. */
export async function endSessions(
  work: Work,
  userId: string,
  { only, except }: { only?: string; except?: string } = {},
) {
  const ended = await work.db
    .delete(sessions)
    .where(
      and(
        eq(sessions.userId, userId),
        only ? eq(sessions.id, only) : undefined,
        except ? ne(sessions.id, except) : undefined,
      ),
    )
    .returning({ id: sessions.id });
  closeSockets(
    work,
    ended.map(({ id }) => sessionRoom(id)),
  );
}

export const forgetExpiredTokens: Sweep = {
  name: 'expired sessions and reset links',
  schedule: HOURLY,
  async run({ db, now }) {
    await db.delete(sessions).where(lt(sessions.expiresAt, now));
    await db.delete(passwordResets).where(lt(passwordResets.expiresAt, now));
  },
};
