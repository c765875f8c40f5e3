import { z } from 'zod';
import { Id, Instant, typedText } from '../fields';
import { TARGET_TYPES } from './reports';

/** `uphold` and `overturn` answer an appeal. */
export const OUTCOMES = [
  'approve',
  'reject',
  'dismiss',
  'remove',
  'warn',
  'suspend',
  'uphold',
  'overturn',
] as const;
export type Outcome = (typeof OUTCOMES)[number];
export const OutcomeChoice = z.enum(OUTCOMES, 'Choose an outcome');

/** Those that go against the owner, who may appeal them. */
export const PENALTIES: readonly Outcome[] = ['reject', 'remove', 'warn', 'suspend'];
export const needsReason = (outcome: Outcome) => outcome !== 'approve' && outcome !== 'dismiss';

export const DecisionReason = typedText('The reason', 1000, 1);
const OptionalReason = typedText('The reason', 1000).default('');
export const CaseVersion = z.int('Send the version that you reviewed').min(0).max(1_000_000_000);

const reasonGiven = ({ outcome, reason }: { outcome: Outcome; reason: string }) =>
  reason !== '' || !needsReason(outcome);
const NO_REASON = { path: ['reason'], error: 'Give a reason. The owner will read it' };

export const Verdict = z
  .object({
    version: CaseVersion,
    outcome: OutcomeChoice,
    reason: OptionalReason,
    /** With `reject` or `remove`. */
    alsoWarn: z.boolean().default(false),
    /** With `suspend`, so that it stays down when the suspension ends. */
    alsoRemove: z.boolean().default(false),
    /** With a listing's removal: tell everyone whose claim or order was accepted that it may be unsafe. */
    warnBuyers: z.boolean().default(false),
    /** With `suspend`. None means for good. */
    suspendDays: z
      .int('Enter whole days')
      .min(1, 'Suspend for at least a day')
      .max(3650, 'Suspend for 3,650 days at most, or for good')
      .nullish(),
    /** Which side of a thread it is about, when each reported the other. */
    userId: Id.optional(),
  })
  .refine(reasonGiven, NO_REASON);
export type Verdict = z.infer<typeof Verdict>;

export const BATCH_LIMIT = 100;

export const BatchVerdict = z
  .object({
    cases: z
      .array(z.object({ id: Id, version: CaseVersion }))
      .min(1, 'Choose at least one listing')
      .max(BATCH_LIMIT),
    outcome: z.enum(['approve', 'reject'], 'Approve or reject the batch'),
    reason: OptionalReason,
  })
  .refine(reasonGiven, NO_REASON);
export type BatchVerdict = z.infer<typeof BatchVerdict>;

/** A decision as the person it is about sees it. It names neither the moderator nor a reporter. */
export const OwnDecision = z.object({
  id: Id,
  outcome: OutcomeChoice,
  /** Such as "Your listing was removed". */
  headline: z.string(),
  reason: z.string(),
  targetType: z.enum(TARGET_TYPES),
  listingId: Id.nullable(),
  warned: z.boolean(),
  /** Null unless it is a suspension for a time. */
  suspendedUntil: Instant.nullable(),
  reversedAt: Instant.nullable(),
  canAppeal: z.boolean(),
  appeal: z
    .object({
      text: z.string(),
      status: z.enum(['waiting', 'upheld', 'overturned']),
      answer: z.string().nullable(),
    })
    .nullable(),
  createdAt: Instant,
});
export type OwnDecision = z.infer<typeof OwnDecision>;

export const StockReason = z.object({ id: Id, outcome: OutcomeChoice, text: z.string() });
export type StockReason = z.infer<typeof StockReason>;
