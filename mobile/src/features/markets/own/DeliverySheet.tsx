import { MarketFields, type Market } from '@market/contract';
import { View } from 'react-native';
import { Button, FormProblem, MoneyField, NumberField, Sheet, SwitchField, useSchemaForm } from '@/ui';
import { useMarketEdit } from '../reads';

const Delivery = MarketFields.pick({ deliveryEnabled: true, deliveryRadiusMi: true }).extend({
  deliveryFeeCents: MarketFields.shape.deliveryFeeCents.nullable().transform((cents) => cents ?? 0),
});

export function DeliverySheet({ market, onClose }: { market: Market; onClose: () => void }) {
  const { deliveryEnabled, deliveryRadiusMi, deliveryFeeCents } = market;
  const { control, submit, formState } = useSchemaForm(Delivery, {
    deliveryEnabled,
    deliveryRadiusMi,
    deliveryFeeCents,
  });
  const edit = useMarketEdit();
  const save = submit((body) => edit.mutateAsync({ body }).then(onClose));
  return (
    <Sheet
      open
      title="Delivery"
      onClose={onClose}
      dirty={formState.isDirty}
      footer={<Button label="Save" busy={formState.isSubmitting} onPress={save} />}
    >
      <SwitchField
        control={control}
        name="deliveryEnabled"
        label="Offer local delivery"
        detail="You bring the order yourself"
      />
      <View className="flex-row gap-3">
        <NumberField
          decimal
          control={control}
          name="deliveryRadiusMi"
          label="Radius in miles"
          hint="1 to 25, from the spot"
          className="flex-1"
        />
        <MoneyField
          control={control}
          name="deliveryFeeCents"
          label="Fee"
          hint="Empty is free"
          className="flex-1"
        />
      </View>
      <FormProblem control={control} />
    </Sheet>
  );
}
