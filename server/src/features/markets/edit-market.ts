import type { MarketFields } from '@market/contract';
import { defineSignal } from '../../platform/signals';
import type { Work } from '../../platform/work';
import { refuseFlagged } from './flagged';
import { lockMarket, storeMarket } from './market-row';
import { rewordMarket } from './words';

export const marketReopened = defineSignal<{ marketId: string; pausedAt: Date }>();

export async function editMarket(work: Work, id: string, { name, story, coverKey, ...terms }: MarketFields) {
  const before = await lockMarket(work, id);
  for (const [at, { label, value }] of (terms.paymentHandles ?? []).entries()) {
    refuseFlagged(`paymentHandles.${at}.value`, `${label}\n${value}`);
  }
  await rewordMarket(work, before, { name, story, coverKey });
  await storeMarket(work, id, { ...terms, ...(terms.paused && !before.paused && { pausedAt: work.now }) });
  if (before.paused && terms.paused === false)
    await marketReopened.raise(work, { marketId: id, pausedAt: before.pausedAt ?? work.now });
}
