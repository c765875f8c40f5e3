import type { Update } from '@market/contract';
import { and, sql, type SQLWrapper } from 'drizzle-orm';
import { defineSignal } from '../../platform/signals';
import type { Viewer, Work } from '../../platform/work';

export type Reader = Pick<Viewer, 'id' | 'suspended'>;

export interface InboxEntry extends Omit<Update, 'createdAt'> {
  createdAt: Date;
  /** What it tells of is over, so it is no longer worth an alert or an email. */
  stale: boolean;
}

export interface InboxQuery {
  limit: number;
  unreadOnly?: boolean;
  /** A cursor: only what sorts after this entry. */
  olderThan?: [Date, string];
  within?: { after: Date; through: Date };
}

/** Something that fills the inbox. */
export interface UpdateSource {
  /** Newest first, by time and then id. */
  list(work: Work, reader: Reader, query: InboxQuery): Promise<InboxEntry[]>;
  /** With no ids, all. Ids that are not the reader's are passed over. */
  markRead(work: Work, reader: Reader, ids?: string[]): Promise<unknown>;
}

export const updateSources = defineSignal<void, UpdateSource>();
export const providesUpdates = (source: UpdateSource) => updateSources.on(() => source);

export const inQueryRange = ({ olderThan, within }: InboxQuery, time: SQLWrapper, id: SQLWrapper) =>
  and(
    olderThan && sql`(${time}, ${id}) < (${olderThan[0]}, ${olderThan[1]})`,
    within && sql`${time} > ${within.after} and ${time} <= ${within.through}`,
  );
