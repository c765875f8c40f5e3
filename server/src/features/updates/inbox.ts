import { MOST_UNREAD_COUNTED } from '@market/contract';
import { pageFrom, readCursor, TimeAndId } from '../../platform/db/cursor';
import { emitToUsers } from '../../platform/realtime/rooms';
import type { Work } from '../../platform/work';
import { updateSources, type InboxEntry, type InboxQuery, type Reader } from './sources';

const PAGE_SIZE = 30;

const newestFirst = (a: InboxEntry, b: InboxEntry) =>
  b.createdAt.getTime() - a.createdAt.getTime() || (a.id < b.id ? 1 : -1);

export async function readInbox(work: Work, reader: Reader, query: InboxQuery) {
  const entries: InboxEntry[] = [];
  for (const source of await updateSources.raise(work))
    entries.push(...(await source.list(work, reader, query)));
  return entries.sort(newestFirst).slice(0, query.limit);
}

export async function inboxPage(work: Work, reader: Reader, cursor: string | undefined) {
  const entries = await readInbox(work, reader, {
    limit: PAGE_SIZE + 1,
    olderThan: readCursor(cursor, TimeAndId),
  });
  return pageFrom(entries, PAGE_SIZE, ({ createdAt, id }) => [createdAt, id]);
}

export async function unreadUpdates(work: Work, reader: Reader) {
  const unread = await readInbox(work, reader, { limit: MOST_UNREAD_COUNTED, unreadOnly: true });
  return { count: unread.length, alerts: unread.filter(({ stale }) => !stale) };
}

/** Has these users' open apps read their inbox again, with no alert. */
export const refreshInboxes = (work: Work, userIds: string[]) =>
  emitToUsers(work, userIds, 'update.changed', {});

export async function markRead(work: Work, reader: Reader, ids?: string[]) {
  for (const source of await updateSources.raise(work)) await source.markRead(work, reader, ids);
  refreshInboxes(work, [reader.id]);
}
