import { dayOf, newId } from '@/lib';
import { fill, openApp, pageWith, refusal, screen, tap } from '@/testing';

const entry = {
  id: newId(),
  kind: 'expense',
  source: 'offapp',
  amountCents: 500,
  date: dayOf(),
  note: 'Tomato seeds',
  expenseCategory: 'seed',
  miles: null,
  orderId: null,
};
const valueOf = (label) => screen.getByLabelText(label).props.value;

it("offers the IRS rate for a trip's date, until the seller types her own", async () => {
  const app = await openApp('/notebook', { addLedgerEntry: ({ body }) => ({ ...entry, ...body }) });
  await tap('Add entry');
  await tap('Expense', 'tab');
  await tap('Mileage', 'radio');
  await fill('Miles', '10');
  await fill('Date', '6/30/2026');
  expect([valueOf('Cents per mile'), valueOf('Amount')]).toEqual(['72.5', '7.25']);
  await fill('Date', '7/1/2030');
  screen.getByText(/no IRS rate for 2030 yet/);

  await fill('Cents per mile', '50');
  await fill('Date', '5/1/2025');
  await tap('Save');
  expect(app.callsTo('addLedgerEntry')[0].body).toMatchObject({
    miles: 10,
    amountCents: 500,
    date: '2025-05-01',
  });
  await screen.findByText('May 2025');
});

it('keeps an edit that failed to save, and asks before deleting', async () => {
  const app = await openApp('/notebook', {
    listLedgerEntries: pageWith(entry),
    updateLedgerEntry: () => Promise.reject(refusal(422, 'Not today')),
    deleteLedgerEntry: undefined,
  });
  await tap(/Tomato seeds/);
  await fill('Amount', '6.50');
  await tap('Save');
  await screen.findByText('Not today');
  expect(valueOf('Amount')).toBe('6.50');

  await tap('Delete entry');
  expect(app.callsTo('deleteLedgerEntry')).toEqual([]);
  await tap('Delete');
  expect(app.callsTo('deleteLedgerEntry')[0].params).toEqual({ id: entry.id });
});
