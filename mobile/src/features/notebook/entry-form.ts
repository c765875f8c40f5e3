import { LedgerFields, mileageCents, mileageRateOn, type LedgerEntry } from '@market/contract';
import { useEffect } from 'react';
import { z } from 'zod';
import { useSchemaForm } from '@/ui';

const EntryForm = LedgerFields.extend({
  centsPerMile: z.number('Enter cents, such as 70').positive('Enter a rate above 0').nullish(),
});

export const offeredRate = (day: unknown) => (typeof day === 'string' ? mileageRateOn(day) : undefined);

/** The rate that a saved trip was entered at. */
function rateOf({ miles, amountCents, date }: LedgerEntry) {
  const { centsPerMile } = mileageRateOn(date);
  if (!miles || (centsPerMile && mileageCents(miles, centsPerMile) === amountCents)) return centsPerMile;
  return Math.round((amountCents / miles) * 100) / 100;
}

/** Takes the entry to edit, or the date of a new one. */
export function useEntryForm(editing: LedgerEntry | string) {
  const isNew = typeof editing === 'string';
  const firstDate = isNew ? editing : editing.date;
  const form = useSchemaForm(
    EntryForm,
    isNew
      ? {
          kind: 'sale',
          source: 'offapp',
          date: editing,
          note: '',
          expenseCategory: 'seed',
          centsPerMile: mileageRateOn(editing).centsPerMile,
        }
      : { ...editing, expenseCategory: editing.expenseCategory ?? 'other', centsPerMile: rateOf(editing) },
  );
  const { setValue, subscribe } = form;

  // A trip's rate follows its date until the seller types one, and its amount follows the miles and the rate.
  useEffect(() => {
    let offered = mileageRateOn(firstDate).centsPerMile;
    return subscribe({
      formState: { values: true },
      callback({ name, values }) {
        const offer = name === 'date' ? offeredRate(values.date) : undefined;
        if (offer && offer.centsPerMile !== offered) {
          const wasOffered = values.centsPerMile === offered;
          offered = offer.centsPerMile;
          if (wasOffered) setValue('centsPerMile', offered);
        }
        const { miles, centsPerMile } = values;
        const isTrip = values.kind === 'expense' && values.expenseCategory === 'mileage';
        if (isTrip && miles && centsPerMile && (name === 'miles' || name === 'centsPerMile')) {
          setValue('amountCents', mileageCents(miles, centsPerMile), { shouldValidate: true });
        }
      },
    });
  }, [firstDate, setValue, subscribe]);

  return form;
}
