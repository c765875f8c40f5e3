import type { ServerEvents } from '@market/contract';
import type { Work } from '../work';

export const userRoom = (userId: string) => `user:${userId}`;
export const sessionRoom = (sessionId: string) => `session:${sessionId}`;
export const STAFF_ROOM = 'staff';

/** Sends an event once the work commits. */
export function emitToRooms<Name extends keyof ServerEvents>(
  work: Work,
  rooms: string[],
  name: Name,
  payload: ServerEvents[Name],
) {
  // To Socket.IO, no rooms means everyone.
  if (rooms.length > 0) work.afterCommit(({ io }) => io.to(rooms).emit(name, ...([payload] as never)));
}

export const emitToUsers = <Name extends keyof ServerEvents>(
  work: Work,
  userIds: string[],
  name: Name,
  payload: ServerEvents[Name],
) => emitToRooms(work, userIds.map(userRoom), name, payload);

export function closeSockets(work: Work, rooms: string[]) {
  if (rooms.length > 0) work.afterCommit(({ io }) => io.in(rooms).disconnectSockets(true));
}
