import { api, BasketFields, showDollars, type Basket } from '@market/contract';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useApiMutation } from '@/api';
import { goBack } from '@/lib';
import {
  Button,
  Callout,
  Card,
  FormProblem,
  MoneyField,
  Screen,
  TextField,
  useLeaveGuard,
  useSchemaForm,
} from '@/ui';
import { EditorGate } from '../components/EditorGate';
import { GoodsField } from '../components/GoodsField';
import { PublicTextWarning } from '../components/PublicTextWarning';
import { useOwnBaskets } from './BasketsPage';

const BASKETS = '/my-market/baskets';

function BasketEditor({ basket }: { basket?: Basket }) {
  const [goods, setGoods] = useState(basket?.listings ?? []);
  const { control, submit, formState } = useSchemaForm(BasketFields, {
    title: basket?.title ?? '',
    priceCents: basket?.priceCents,
    listingIds: goods.map(({ id }) => id),
  });
  const title = useWatch({ control, name: 'title' });
  const listingIds = useController({ control, name: 'listingIds' });
  // Shown by the button, since the list may be off screen.
  const goodsProblem = listingIds.fieldState.error?.message;
  const allowLeave = useLeaveGuard(formState.isDirty);
  const separately = goods.reduce((sum, { priceCents }) => sum + (priceCents ?? 0), 0);

  const saved = { success: 'Basket saved', invalidates: [api.listMarketBaskets] };
  const create = useApiMutation(api.createBasket, saved);
  const update = useApiMutation(api.updateBasket, saved);
  const save = submit(async (body) => {
    await (basket ? update.mutateAsync({ params: { id: basket.id }, body }) : create.mutateAsync({ body }));
    allowLeave();
    goBack(BASKETS);
  });

  return (
    <Screen
      title={basket ? 'Edit Basket' : 'New Basket'}
      back={BASKETS}
      footer={
        <>
          <FormProblem control={control} />
          {goodsProblem ? <Callout tone="danger" message={goodsProblem} /> : null}
          <Button label="Save Basket" busy={formState.isSubmitting} onPress={save} />
        </>
      }
    >
      <Card className="gap-1">
        <TextField control={control} name="title" label="Title" placeholder="Salsa kit" />
        <PublicTextWarning texts={[title]} />
        <MoneyField
          control={control}
          name="priceCents"
          label="Price"
          hint={separately ? `One of each would cost ${showDollars(separately)}.` : undefined}
        />
      </Card>
      <GoodsField
        value={goods}
        hint="One of each, two to ten in all, from the same pickup spot."

        onChange={(chosen) => {
          setGoods(chosen);
          listingIds.field.onChange(chosen.map(({ id }) => id));
        }}
      />
    </Screen>
  );
}

export function BasketEditorPage() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const baskets = useOwnBaskets();
  if (id === 'new') return <BasketEditor />;
  return (
    <EditorGate
      title="Edit Basket"
      back={BASKETS}
      query={baskets}
      pick={({ items }) => items.find((basket) => basket.id === id)}
    >
      {(basket) => <BasketEditor basket={basket} />}
    </EditorGate>
  );
}
