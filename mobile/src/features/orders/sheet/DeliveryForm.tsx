import { DeliveryFields, type Market } from '@market/contract';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useAccount } from '@/auth';
import { PinPicker } from '@/features/listings';
import { Text, TextField, useSchemaForm } from '@/ui';

const DeliveryRules = z.object({ delivery: DeliveryFields });

export const useDeliveryForm = () =>
  useSchemaForm(DeliveryRules, { delivery: { address: '', zip: useAccount().zip } });

export function DeliveryForm({ form, market }: { form: ReturnType<typeof useDeliveryForm>; market: Market }) {
  const { control, setValue, clearErrors } = form;
  const { zip, lat, lng } = useWatch({ control, name: 'delivery' });
  return (
    <>
      <Text variant="note" tone="second">
        Within {market.deliveryRadiusMi} mi, measured to your pin. {market.owner.displayName} sees only your
        ZIP and a rough distance until accepting. Your address then goes into your private chat, as a message
        from you.
      </Text>
      <TextField
        control={control}
        name="delivery.address"
        label="Delivery address"
        hint="Put the pin below on this address."
        autoComplete="street-address"
      />
      <TextField
        control={control}
        name="delivery.zip"
        label="ZIP code"
        inputMode="numeric"
        autoComplete="postal-code"
      />
      <PinPicker
        zip={zip}
        value={lat === undefined || lng === undefined ? null : { lat, lng }}
        onChange={(point) => {
          setValue('delivery.lat', point?.lat);
          setValue('delivery.lng', point?.lng);
          clearErrors();
        }}
      />
    </>
  );
}
