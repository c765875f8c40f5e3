import { PENALTIES, Verdict, type CaseFile, type Outcome } from '@market/contract';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Button, Checkbox, ChipsField, FormProblem, Sheet, useSchemaForm } from '@/ui';
import { KeyCap } from '../keys/KeyCap';
import { useKeys } from '../keys/use-keys';
import { OUTCOME_WORDS } from '../wording';
import { ReasonPicker, useStockReasons } from './ReasonPicker';

const TERMS = [
  { value: 1, label: '1 day' },
  { value: 7, label: '7 days' },
  { value: 30, label: '30 days' },
  { value: null, label: 'For good' },
];

interface Props {
  file: CaseFile;
  outcome: Outcome;
  onDecide: (verdict: Omit<Verdict, 'version'>) => Promise<unknown>;
  onClose: () => void;
}

/** The reason and options for an outcome that the owner is told of. */
export function VerdictSheet({ file, outcome, onDecide, onClose }: Props) {
  const { control, submit, setValue, formState } = useSchemaForm(Verdict, {
    version: file.version,
    outcome,
    reason: '',
    suspendDays: outcome === 'suspend' ? 7 : null,
    userId: file.people[0]?.id,
  });
  const values = useWatch({ control });
  const stock = useStockReasons().data?.items ?? [];
  const save = submit(onDecide);

  const removes = outcome === 'remove' || values.alsoRemove;
  const options = (
    [
      ['alsoWarn', 'w', 'Also warn the owner', outcome === 'remove' || outcome === 'reject'],
      ['alsoRemove', 'x', 'Also remove it', outcome === 'suspend' && file.outcomes.includes('remove')],
      [
        'warnBuyers',
        'b',
        'Warn everyone who got it that it may be unsafe',
        removes && file.targetType === 'listing',
      ],
    ] as const
  ).filter(([, , , offered]) => offered);
  const nextTerm = TERMS[(TERMS.findIndex(({ value }) => value === values.suspendDays) + 1) % TERMS.length];

  useKeys(
    {
      enter: save,
      f: outcome === 'suspend' && (() => setValue('suspendDays', nextTerm?.value)),
      ...Object.fromEntries(options.map(([name, key]) => [key, () => setValue(name, !values[name])])),
    },
    { inSheet: true },
  );

  const { label } = OUTCOME_WORDS[outcome];
  const penalty = PENALTIES.includes(outcome);
  const person = file.people.find(({ id }) => id === values.userId)?.displayName;
  const subject = !penalty
    ? 'the decision'
    : outcome === 'warn' || outcome === 'suspend'
      ? person
      : `“${file.title}”`;

  return (
    <Sheet
      open
      title={`${label} ${subject}`}
      onClose={onClose}
      dirty={Boolean(values.reason) && !stock.some(({ text }) => text === values.reason)}
      footer={
        <>
          <FormProblem control={control} />
          <View className="justify-center">
            <Button
              label={`${label} and continue`}
              variant={penalty ? 'danger' : 'primary'}
              busy={formState.isSubmitting}
              onPress={save}
            />
            <KeyCap name="Enter" className="absolute right-3" />
          </View>
        </>
      }
    >
      {penalty && file.people.length > 1 && (
        <ChipsField
          control={control}
          name="userId"
          label="Who"
          options={file.people.map(({ id, displayName }) => ({ value: id, label: displayName }))}
        />
      )}
      {outcome === 'suspend' && (
        <View className="-mb-3 flex-row items-center gap-3">
          <ChipsField
            control={control}
            name="suspendDays"
            label="For how long"
            options={TERMS}
            className="flex-1"
          />
          <KeyCap name="f" />
        </View>
      )}
      <ReasonPicker
        outcome={outcome}
        hint="The owner reads this. Never name a reporter."
        value={values.reason ?? ''}
        error={formState.errors.reason?.message}
        onChange={(reason) => setValue('reason', reason, { shouldValidate: true })}
      />
      {options.map(([name, key, words]) => (
        <View key={name} className="-mt-3 flex-row items-center gap-3">
          <Checkbox
            label={words}
            value={Boolean(values[name])}
            onChange={(on) => setValue(name, on)}
            className="flex-1"
          />
          <KeyCap name={key} />
        </View>
      ))}
    </Sheet>
  );
}
