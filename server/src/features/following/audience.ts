import type { ServerEvents } from '@market/contract';
import { and, eq, gt } from 'drizzle-orm';
import { userRoom } from '../../platform/realtime/rooms';
import type { Viewer, Work } from '../../platform/work';
import { users } from '../accounts';
import { follows } from './tables';

// A follower's sockets sit in a room for each topic that they hear, so an alert never lists followers.

const TOPICS = ['listings', 'drops'] as const;
type Topic = (typeof TOPICS)[number];
type Hearing = Pick<typeof follows.$inferSelect, 'marketId' | 'listingsSince' | 'dropsSince'>;

const roomOf = (marketId: string, topic: Topic) => `market:${marketId}:${topic}`;

export async function roomsOfFollower({ db }: Work, user: Viewer) {
  const followed = await db.select().from(follows).where(eq(follows.userId, user.id));
  return followed.flatMap((follow) =>
    TOPICS.filter((topic) => follow[`${topic}Since`]).map((topic) => roomOf(follow.marketId, topic)),
  );
}

/** Moves a user's open sockets, on every server, to the rooms of what they now hear. */
export function retune(work: Work, userId: string, hearing: Hearing) {
  work.afterCommit(({ io }) => {
    for (const topic of TOPICS) {
      const move = hearing[`${topic}Since`] ? 'socketsJoin' : 'socketsLeave';
      io.in(userRoom(userId))[move](roomOf(hearing.marketId, topic));
    }
  });
}

/** They keep their follows and their rooms, since a suspension can end, but neither count nor hear. */
export const suspendedFollowers = ({ db, now }: Work, marketId: string) =>
  db
    .select({ id: users.id })
    .from(users)
    .innerJoin(follows, and(eq(follows.userId, users.id), eq(follows.marketId, marketId)))
    .where(gt(users.suspendedUntil, now));

export async function emitToFollowers<Name extends 'update.new' | 'update.changed'>(
  work: Work,
  { marketId, topic }: { marketId: string; topic: Topic },
  name: Name,
  payload: ServerEvents[Name],
) {
  const leftOut = (await suspendedFollowers(work, marketId)).map(({ id }) => userRoom(id));
  work.afterCommit(({ io }) =>
    io
      .to(roomOf(marketId, topic))
      .except(leftOut)
      .emit(name, ...([payload] as never)),
  );
}
