import { and, lte, sql } from 'drizzle-orm';
import { EVERY_MINUTE, inBatches, SWEEP_BATCH, type Sweep } from '../../platform/sweeps';
import { stepListing } from './changes';
import { listings } from './tables';

export const expireListings: Sweep = {
  name: 'expired listings',
  schedule: EVERY_MINUTE,
  run: inBatches(async (work) => {
    const due = await work.db
      .select({ id: listings.id })
      .from(listings)
      .where(and(sql`${listings.status} in ('active', 'sold_out')`, lte(listings.expiresAt, work.now)))
      .limit(SWEEP_BATCH)
      .for('no key update', { skipLocked: true });
    for (const { id } of due) await stepListing(work, id, { kind: 'expire' });
    return due.length;
  }),
};
