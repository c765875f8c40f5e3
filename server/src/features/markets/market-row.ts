import { eq } from 'drizzle-orm';
import { onlyRow } from '../../platform/db/database';
import { found } from '../../platform/http/refusals';
import type { Work } from '../../platform/work';
import { markets } from './tables';

export type MarketRow = typeof markets.$inferSelect;

/** Puts changes to one Market in turn. Take it after any lock on a listing. */
export async function lockMarket(work: Work, id: string): Promise<MarketRow> {
  const [market] = await work.db.select().from(markets).where(eq(markets.id, id)).for('no key update');
  return found(market, 'Market');
}

export const storeMarket = async (work: Work, id: string, changes: Partial<MarketRow>): Promise<MarketRow> =>
  onlyRow(
    await work.db
      .update(markets)
      .set({ ...changes, id })
      .where(eq(markets.id, id))
      .returning(),
  );
