import { api, type Basket } from '@market/contract';
import { router } from 'expo-router';
import { View } from 'react-native';
import { useApiMutation, useApiQuery } from '@/api';
import { useAccount } from '@/auth';
import { askToConfirm, Button, Callout, EmptyView, IconButton, QueryView, Screen } from '@/ui';
import { BasketCard } from './BasketCard';

export const useOwnBaskets = () =>
  useApiQuery(api.listMarketBaskets, { params: { id: useAccount().marketId ?? '' } });

function whySoldOut({ listings, listingIds }: Basket) {
  if (listings.length < listingIds.length)
    return 'One of its listings was deleted. Edit it to offer it again.';
  const missing = listings.filter(({ status }) => status !== 'active').map(({ title }) => title);
  return missing.length > 0
    ? `Not on offer now: ${missing.join(', ')}.`
    : 'Its listings are no longer at one pickup spot.';
}

export function BasketsPage() {
  const baskets = useOwnBaskets();
  const remove = useApiMutation(api.deleteBasket, {
    success: 'Basket deleted',
    invalidates: [api.listMarketBaskets],
  });

  async function confirmDelete({ id }: Basket) {
    const question = { title: 'Delete this Basket?', message: 'Its listings stay on offer.' };
    if (await askToConfirm({ ...question, confirmLabel: 'Delete', destructive: true }))
      remove.mutate({ params: { id } });
  }

  return (
    <Screen
      title="Gift Baskets"
      back="/market"
      onRefresh={baskets.refetch}
      footer={<Button icon="add" label="New Basket" onPress={() => router.push('/my-market/baskets/new')} />}
    >
      <QueryView
        query={baskets}
        empty={
          <EmptyView
            icon="gift-outline"
            title="No Baskets yet"
            message="Sell two to ten of your goods together, at one price."
          />
        }
      >
        {({ items }) =>
          items.map((basket) => (
            <BasketCard key={basket.id} basket={basket}>
              {basket.status === 'sold_out' && <Callout tone="warning" message={whySoldOut(basket)} />}
              <View className="flex-row gap-2">
                <Button
                  small
                  variant="secondary"
                  label="Edit"
                  className="grow"
                  onPress={() => router.push(`/my-market/baskets/${basket.id}`)}
                />
                <IconButton
                  icon="trash-outline"
                  tone="danger"
                  label={`Delete ${basket.title}`}
                  onPress={() => confirmDelete(basket)}
                />
              </View>
            </BasketCard>
          ))
        }
      </QueryView>
    </Screen>
  );
}
