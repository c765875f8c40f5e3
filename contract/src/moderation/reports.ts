import { z } from 'zod';
import { Neighbor } from '../accounts';
import { Id, Instant, MediaKey } from '../fields';
import { Listing } from '../listings';

export const TARGET_TYPES = ['listing', 'market', 'thread', 'user'] as const;
export type TargetType = (typeof TARGET_TYPES)[number];

export const REPORT_REASONS = [
  'threat',
  'unsafe_food',
  'harassment',
  'blocked_user_back',
  'scam',
  'prohibited_item',
  'offensive',
  'spam',
  'other',
] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const REPORT_REASON_LABELS: Record<ReportReason, string> = {
  threat: 'A threat or danger to someone',
  unsafe_food: 'Unsafe food',
  harassment: 'Harassment',
  blocked_user_back: 'Someone I blocked is back',
  scam: 'A scam or false claim',
  prohibited_item: 'Something that can’t be offered here',
  offensive: 'Hateful or sexual content',
  spam: 'Spam',
  other: 'Something else',
};

const ABOUT_GOODS = ['unsafe_food', 'prohibited_item', 'scam', 'offensive', 'spam'] as const;
const ABOUT_CONDUCT = ['harassment', 'threat', 'blocked_user_back'] as const;

/** What the app offers for each kind of target, in order. The server takes any reason for any target. */
export const REASONS_BY_TARGET: Record<TargetType, readonly ReportReason[]> = {
  listing: [...ABOUT_GOODS, 'threat', 'blocked_user_back', 'other'],
  market: [...ABOUT_GOODS, ...ABOUT_CONDUCT, 'other'],
  thread: [...ABOUT_CONDUCT, 'scam', 'unsafe_food', 'offensive', 'spam', 'other'],
  user: [...ABOUT_CONDUCT, 'scam', 'offensive', 'spam', 'other'],
};

/** `owner` is the person who answers for it: in a thread, the one reported. */
const evidenceOf = <const Kind extends TargetType, Shape extends z.ZodRawShape>(kind: Kind, shape: Shape) =>
  z.object({ kind: z.literal(kind), owner: Neighbor, photos: z.array(MediaKey), ...shape });

/** A target as it stood at one moment. */
export const Evidence = z.discriminatedUnion('kind', [
  evidenceOf(
    'listing',
    Listing.pick({
      type: true,
      title: true,
      description: true,
      categoryId: true,
      priceCents: true,
      unit: true,
      ingredients: true,
      allergens: true,
      plotTerms: true,
      area: true,
    }).shape,
  ),
  evidenceOf('market', {
    name: z.string(),
    story: z.string(),
    paymentHandles: z.array(z.object({ label: z.string(), value: z.string() })),
    /** Its other public words: the names of its spots, Drops and Baskets. */
    labels: z.array(z.string()),
  }),
  evidenceOf('thread', {
    messages: z.array(
      z.object({ seq: z.int(), sender: Neighbor.nullable(), text: z.string(), sentAt: z.string() }),
    ),
  }),
  evidenceOf('user', {
    /** What they sent the reporter: `about` is the listing's or order's title. */
    requests: z.array(z.object({ about: z.string(), message: z.string(), sentAt: z.string() })),
  }),
]);
export type Evidence = z.infer<typeof Evidence>;
export type EvidenceOf<Kind extends TargetType> = Extract<Evidence, { kind: Kind }>;

export const REPORT_STATUSES = ['open', 'actioned', 'dismissed'] as const;

/** A report as its sender sees it. */
export const FiledReport = z.object({
  id: Id,
  reporterId: Id,
  targetType: z.enum(TARGET_TYPES),
  targetId: Id,
  title: z.string(),
  reason: z.enum(REPORT_REASONS),
  text: z.string(),
  status: z.enum(REPORT_STATUSES),
  /** What came of it, in a sentence. Null while it is open. */
  outcome: z.string().nullable(),
  createdAt: Instant,
  closedAt: Instant.nullable(),
});
export type FiledReport = z.infer<typeof FiledReport>;
