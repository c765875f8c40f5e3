import { showDollars } from '@market/contract';
import { ledgerTotals } from '../../notebook';
import { localDay } from '../../places';
import type { Outcome } from '../propose';
import { monthsFrom, pastPeriodIn, type Period } from './period';
import type { Question } from './question';

export async function howSalesWent({ work, user, wording, mentions }: Question): Promise<Outcome> {
  async function lineFor(period: Period) {
    const { salesCents, expensesCents, netCents } = await ledgerTotals(work, user.id, period);
    return salesCents || expensesCents
      ? `${period.name}: sales ${showDollars(salesCents)}, expenses ${showDollars(expensesCents)}, net ${showDollars(netCents)}.`
      : `${period.name}: nothing in your Notebook.`;
  }

  const today = localDay(user.zip, work.now);
  const asked = pastPeriodIn(wording, today);
  const lines = await Promise.all(
    (asked ? [asked] : [monthsFrom(today, 0), monthsFrom(today, -1)]).map(lineFor),
  );
  if (mentions.length) lines.push('That is for everything you sell: the Notebook keeps no totals by item.');
  return { text: lines.join('\n'), screen: 'notebook' };
}
