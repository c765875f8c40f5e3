import { z } from 'zod';
import { endpoint, pageOf } from './endpoint';
import { Id, IdParam, Instant, InstantInput, typedLine } from './fields';
import { Listing } from './listings';

export const DROP_LIMITS = { hours: 24, items: 50, upcoming: 20, perDay: 20, daysAhead: 180 } as const;

export const Drop = z.object({
  id: Id,
  marketId: Id,
  marketName: z.string(),
  title: z.string(),
  startsAt: Instant,
  endsAt: Instant,
  /** The zone of its first item's spot. */
  timeZone: z.string(),
  status: z.enum(['upcoming', 'live', 'ended', 'cancelled']),
  /** Its items that are on offer. Its owner gets them all, except on the Market Page. */
  listingIds: z.array(Id),
  listings: z.array(Listing),
});
export type Drop = z.infer<typeof Drop>;

export const DropFields = z.object({
  title: typedLine('The title', 80, 3),
  startsAt: InstantInput,
  endsAt: InstantInput,
  listingIds: z
    .array(Id)
    .min(1, 'Choose at least one listing')
    .max(DROP_LIMITS.items, 'A Drop can have 50 listings at most'),
});
export type DropFields = z.infer<typeof DropFields>;

/** What is wrong with a Drop's end, if anything. */
export function dropWindowProblem(startsAt: Date, endsAt: Date, now: Date): string | undefined {
  if (endsAt <= startsAt) return 'A Drop must end after it starts';
  if (endsAt.getTime() - startsAt.getTime() > DROP_LIMITS.hours * 3_600_000)
    return 'A Drop can last 24 hours at most';
  if (endsAt <= now) return 'That time has already passed';
  const tooFar = startsAt.getTime() - now.getTime() > DROP_LIMITS.daysAhead * 86_400_000;
  return tooFar ? 'A Drop can be 180 days ahead at most' : undefined;
}

const ownDrops = { path: '/me/market/drops', access: 'neighbor' } as const;
const ownDrop = { access: 'neighbor', params: IdParam, reply: Drop } as const;

export const dropsApi = {
  listOwnDrops: endpoint({
    ...ownDrops,
    method: 'GET',
    summary: 'List your live and upcoming Drops, then the last ten that are over',
    reply: pageOf(Drop),
  }),
  createDrop: endpoint({
    ...ownDrops,
    method: 'POST',
    summary: 'Schedule a Drop and tell your followers',
    body: DropFields,
    reply: Drop,
  }),
  updateDrop: endpoint({
    ...ownDrop,
    method: 'PATCH',
    path: '/me/market/drops/:id',
    summary: 'Change a Drop. Only a new time is told to followers',
    body: DropFields.partial(),
  }),
  cancelDrop: endpoint({
    ...ownDrop,
    method: 'POST',
    path: '/me/market/drops/:id/cancel',
    summary: 'Cancel a Drop and tell your followers',
  }),
  repeatDrop: endpoint({
    ...ownDrop,
    method: 'POST',
    path: '/me/market/drops/:id/repeat',
    summary: 'Make a new Drop like this one, on the next free week',
  }),
  listMarketDrops: endpoint({
    method: 'GET',
    path: '/markets/:id/drops',
    summary: "List a Market's live and upcoming Drops that have something on offer",
    access: 'viewer',
    params: IdParam,
    reply: pageOf(Drop),
  }),
  getDrop: endpoint({
    method: 'GET',
    path: '/drops/:id',
    summary: 'Read a Drop',
    access: 'viewer',
    params: IdParam,
    reply: Drop,
  }),
};
