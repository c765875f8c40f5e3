import {
  OUTCOMES,
  QUEUE_LANES,
  REPORT_REASONS,
  REPORT_STATUSES,
  TARGET_TYPES,
  type Evidence,
  type ListingStatus,
} from '@market/contract';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  smallint,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { createdAt, instant, primaryId } from '../../platform/db/columns';
import { mentionsUser, ownedByUser, users } from '../accounts/tables';
import type { markets, MarketWords } from '../markets/tables';
import type { Appeal, CaseEvent, Complaint, Screening } from './case-state';

/** Written out, so that a query's condition matches its partial index. */
export const IN_LANE = {
  all: sql`open`,
  urgent: sql`urgent`,
  reports: sql`complaints <> '[]'`,
  screenings: sql`screening is not null`,
  appeals: sql`appeals <> '[]'`,
};

/** One row a target, for good: it reopens with each new report. Its state is its log, folded. */
export const cases = pgTable(
  'cases',
  {
    id: primaryId(),
    targetType: text({ enum: TARGET_TYPES }).notNull(),
    targetId: uuid().notNull(),
    ownerId: mentionsUser(),
    title: text().notNull(),

    complaints: jsonb().$type<Complaint[]>().notNull(),
    screening: jsonb().$type<Screening>(),
    appeals: jsonb().$type<Appeal[]>().notNull(),
    openedByStaff: boolean().notNull(),
    version: integer().notNull(),
    open: boolean().notNull(),
    urgent: boolean().notNull(),
    openedAt: instant().notNull(),
    dueAt: instant().notNull(),
    closedAt: instant(),
    lastOutcome: text({ enum: OUTCOMES }),
    heldBy: uuid(),
    heldUntil: instant(),
  },
  (table) => [
    unique().on(table.targetId, table.targetType),
    ...QUEUE_LANES.map((lane) =>
      index(`cases_queue_${lane}`)
        .on(sql`(not urgent)`, table.dueAt, table.id)
        .where(IN_LANE[lane]),
    ),
    index('cases_oldest').on(table.openedAt, table.id).where(IN_LANE.all),
    index('cases_closed')
      .on(table.closedAt, table.id)
      .where(sql`closed_at is not null`),
    index('cases_held')
      .on(table.heldBy)
      .where(sql`held_by is not null`),
    index().on(table.ownerId),
  ],
);

const inCase = () =>
  uuid()
    .notNull()
    .references(() => cases.id);

/** The size of each lane, as sums. Each connection adds to its own row, so that writers seldom wait for one another. */
export const queueTallies = pgTable('queue_tallies', {
  shard: integer().primaryKey(),
  all: integer().notNull(),
  urgent: integer().notNull(),
  reports: integer().notNull(),
  screenings: integer().notNull(),
  appeals: integer().notNull(),
});

/** Append-only: a trigger refuses every change but the redaction that follows an account's deletion. */
export const caseLog = pgTable(
  'case_log',
  {
    seq: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    caseId: inCase(),
    /** The case's version after this step. */
    version: integer().notNull(),
    event: jsonb().$type<CaseEvent>().notNull(),
    /** No foreign key, and a copy of the name, so that a step keeps its author when a moderator is removed. */
    authorId: uuid(),
    authorName: text(),
    /** All of the entry that a person typed. */
    text: text().notNull(),
    createdAt: createdAt(),
  },
  (table) => [index().on(table.caseId, table.seq), index().on(table.authorId)],
);

/** What a decision took, so that reversing it can put that back. */
export interface Taken {
  listing?: { status: ListingStatus; statusReason: string | null; contentVersion: number };
  market?: Pick<
    typeof markets.$inferSelect,
    keyof MarketWords | 'heldWords' | 'removedWords' | 'wordsVersion'
  >;
}

export const decisions = pgTable(
  'decisions',
  {
    id: primaryId(),
    caseId: inCase(),
    /** The case's version that was decided, which orders its decisions. */
    version: integer().notNull(),
    subjectId: ownedByUser(),
    moderatorId: uuid().notNull(),
    moderatorName: text().notNull(),
    outcome: text({ enum: OUTCOMES }).notNull(),
    reason: text().notNull(),
    removed: boolean().notNull(),
    warned: boolean().notNull(),
    warnedBuyers: boolean().notNull(),
    suspendedUntil: instant(),
    taken: jsonb().$type<Taken>().notNull(),
    appealText: text(),
    appealAnswer: text(),
    reversedAt: instant(),
    createdAt: createdAt(),
  },
  (table) => [unique().on(table.caseId, table.version), index().on(table.subjectId, table.createdAt)],
);
export type DecisionRow = typeof decisions.$inferSelect;

export const reports = pgTable(
  'reports',
  {
    id: primaryId(),
    caseId: inCase(),
    reporterId: ownedByUser(),
    accusedId: mentionsUser(),
    /** The same for all of one person's reports on one case. */
    voice: uuid().notNull(),
    reason: text({ enum: REPORT_REASONS }).notNull(),
    text: text().notNull(),
    status: text({ enum: REPORT_STATUSES }).notNull(),
    outcome: text(),
    decisionId: uuid().references(() => decisions.id, { onDelete: 'set null' }),
    createdAt: createdAt(),
    closedAt: instant(),
  },
  (table) => [
    index().on(table.caseId, table.reporterId),
    index().on(table.reporterId, table.createdAt, table.id),
    index().on(table.accusedId),
    index().on(table.decisionId),
  ],
);

const ofReport = () => uuid().references(() => reports.id, { onDelete: 'cascade' });

export const evidence = pgTable(
  'evidence',
  {
    id: primaryId(),
    caseId: inCase(),
    /** Null when screening or a moderator froze it. */
    reportId: ofReport(),
    ownerId: ownedByUser(),
    /** The case's version that first held it. */
    version: integer().notNull(),
    format: smallint().notNull().default(1),
    content: jsonb().$type<Evidence>().notNull(),
    photos: uuid().array().notNull(),
    frozenAt: instant().notNull(),
  },
  (table) => [
    index().on(table.caseId, table.version),
    index().on(table.reportId),
    index().on(table.ownerId),
    index('evidence_photos').using('gin', table.photos).with({ fastupdate: 'off' }),
  ],
);

/** "Someone I blocked is back": the earlier accounts that a report points to. */
export const reportLinks = pgTable(
  'report_links',
  { reportId: ofReport().notNull(), earlierUserId: ownedByUser() },
  (table) => [
    primaryKey({ columns: [table.reportId, table.earlierUserId] }),
    index().on(table.earlierUserId),
  ],
);

export const moderators = pgTable('moderators', {
  userId: ownedByUser().primaryKey(),
  personalUserId: uuid().references(() => users.id, { onDelete: 'set null' }),
  digestSentAt: instant(),
});

/** Mail about a threat that has yet to go out. */
export const threatAlerts = pgTable(
  'threat_alerts',
  { moderatorId: ownedByUser(), caseId: inCase(), sendAt: instant().notNull() },
  (table) => [primaryKey({ columns: [table.moderatorId, table.caseId] })],
);

export const stockReasons = pgTable('stock_reasons', {
  id: primaryId(),
  position: integer().notNull().generatedAlwaysAsIdentity(),
  outcome: text({ enum: OUTCOMES }).notNull(),
  text: text().notNull(),
});
