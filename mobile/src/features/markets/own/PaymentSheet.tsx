import { MarketFields, MAX_PAYMENT_HANDLES, type Market } from '@market/contract';
import { useFieldArray, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Button, FormProblem, IconButton, Sheet, Text, TextField, useSchemaForm } from '@/ui';
import { PublicTextWarning } from '../components/PublicTextWarning';
import { useMarketEdit } from '../reads';

const Payment = MarketFields.pick({ paymentHandles: true }).required();
const BLANK = { label: '', value: '' };

export function PaymentSheet({ market, onClose }: { market: Market; onClose: () => void }) {
  const { control, submit, formState } = useSchemaForm(Payment, {
    paymentHandles: market.paymentHandles.length ? market.paymentHandles : [BLANK],
  });
  const { fields, append, remove } = useFieldArray({ control, name: 'paymentHandles' });
  const typed = useWatch({ control, name: 'paymentHandles' });
  const edit = useMarketEdit();
  const save = submit((body) => edit.mutateAsync({ body }).then(onClose));

  return (
    <Sheet
      open
      title="Ways to pay"
      onClose={onClose}
      dirty={formState.isDirty}
      footer={<Button label="Save" busy={formState.isSubmitting} onPress={save} />}
    >
      <Text variant="callout" tone="second">
        Buyers pay you directly. Anyone who opens your Market can see these.
      </Text>
      {fields.map(({ id }, at) => (
        <View key={id} className="-mr-2 flex-row gap-2">
          <TextField
            control={control}
            name={`paymentHandles.${at}.label`}
            label="Service"
            placeholder="Venmo"
            className="flex-[2]"
          />
          <TextField
            control={control}
            name={`paymentHandles.${at}.value`}
            label="Handle or note"
            placeholder="@maple-farm"
            autoCapitalize="none"
            autoCorrect={false}
            className="flex-[3]"
          />
          <IconButton
            icon="close"
            tone="second"
            label={`Remove way to pay ${at + 1}`}
            className="mt-7"
            onPress={() => remove(at)}
          />
        </View>
      ))}
      <PublicTextWarning texts={typed.map(({ value }) => value)} />
      {fields.length < MAX_PAYMENT_HANDLES && (
        <Button variant="tinted" icon="add" label="Add a way to pay" onPress={() => append(BLANK)} />
      )}
      <FormProblem control={control} />
    </Sheet>
  );
}
