import { api, EXPENSE_CATEGORIES, type LedgerEntry } from '@market/contract';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useApiMutation } from '@/api';
import {
  askToConfirm,
  Button,
  ChipsField,
  DateField,
  FormProblem,
  MoneyField,
  NumberField,
  Segments,
  Sheet,
  Text,
  TextField,
} from '@/ui';
import { offeredRate, useEntryForm } from '../entry-form';
import { EXPENSE_WORDS } from '../wording';

const KINDS = [
  { value: 'sale', label: 'Sale' },
  { value: 'expense', label: 'Expense' },
] as const;
const SOURCES = [
  { value: 'offapp', label: 'Outside the app' },
  { value: 'app', label: 'Through the app' },
];
const CATEGORIES = EXPENSE_CATEGORIES.map((value) => ({ value, label: EXPENSE_WORDS[value] }));
const invalidates = [api.listLedgerEntries, api.getLedgerSummary];

interface Props {
  /** The entry to edit, or the date of a new one. */
  editing: LedgerEntry | string;
  onSaved: (entry: LedgerEntry) => void;
  onClose: () => void;
}

export function EntrySheet({ editing, onSaved, onClose }: Props) {
  const entry = typeof editing === 'string' ? undefined : editing;
  const { control, submit, formState, setValue, showProblem } = useEntryForm(editing);
  const [kind, category, date] = useWatch({ control, name: ['kind', 'expenseCategory', 'date'] });
  const add = useApiMutation(api.addLedgerEntry, { invalidates });
  const update = useApiMutation(api.updateLedgerEntry, { invalidates });
  const remove = useApiMutation(api.deleteLedgerEntry, { invalidates, success: 'Entry deleted' });

  const save = submit(async ({ centsPerMile, ...body }) =>
    onSaved(
      await (entry ? update.mutateAsync({ params: { id: entry.id }, body }) : add.mutateAsync({ body })),
    ),
  );

  async function deleteEntry(id: string) {
    if (await askToConfirm({ title: 'Delete this entry?', confirmLabel: 'Delete', destructive: true })) {
      await remove.mutateAsync({ params: { id } }).then(onClose, showProblem);
    }
  }

  return (
    <Sheet
      open
      title={entry ? 'Edit entry' : 'New entry'}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={
        <>
          <FormProblem control={control} />
          <Button label="Save" busy={formState.isSubmitting} onPress={save} />
        </>
      }
    >
      {!entry?.orderId && (
        <>
          <Segments label="Kind" options={KINDS} value={kind} onChange={(value) => setValue('kind', value)} />
          {kind === 'sale' ? (
            <ChipsField key="source" control={control} name="source" label="Sold" options={SOURCES} />
          ) : (
            <ChipsField
              key="category"
              control={control}
              name="expenseCategory"
              label="Spent on"
              options={CATEGORIES}
            />
          )}
        </>
      )}
      <DateField control={control} name="date" label="Date" />
      {kind === 'expense' && category === 'mileage' && (
        <View className="pb-2">
          <View className="flex-row gap-3">
            <NumberField decimal control={control} name="miles" label="Miles" className="flex-1" />
            <NumberField
              decimal
              control={control}
              name="centsPerMile"
              label="Cents per mile"
              className="flex-1"
            />
          </View>
          <Text variant="note" tone="second">
            {offeredRate(date)?.explanation}
          </Text>
        </View>
      )}
      <MoneyField control={control} name="amountCents" label="Amount" />
      <TextField control={control} name="note" label="Note" placeholder="Optional" />
      {entry && (
        <Button
          variant="plain-danger"
          label="Delete entry"
          busy={remove.isPending}
          onPress={() => deleteEntry(entry.id)}
        />
      )}
    </Sheet>
  );
}
