import { api, type Drop } from '@market/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cachedItems, useApiQuery } from '@/api';
import { useAccount } from '@/auth';
import { ListingRow, ListingSkeletons } from '@/features/listings';
import { blockingProblem, Card, EmptyView, Fact, Heading, QueryView, Row, RowGroup, Screen, Tag } from '@/ui';
import { DropTools } from './DropTools';
import { useDropTimes } from './DropCard';

interface Props {
  id: string;
  order: (drop: Drop) => ReactNode;
}

function ShownDrop({ drop, order, refresh }: { drop: Drop; order: Props['order']; refresh: () => unknown }) {
  const account = useAccount();
  const { ahead, tag, hours } = useDropTimes(drop);
  const footer =
    drop.marketId === account.marketId ? (
      <View className="flex-row gap-2">
        <DropTools drop={drop} />
      </View>
    ) : (
      ahead && account.role === 'neighbor' && drop.listings.length > 0 && order(drop)
    );
  return (
    <Screen title="Drop" back={`/markets/${drop.marketId}`} onRefresh={refresh} footer={footer}>
      <Card className="gap-2">
        <Tag {...tag} />
        <Heading variant="title">{drop.title}</Heading>
        <Fact icon="time-outline">{hours}</Fact>
      </Card>
      <RowGroup>
        <Row icon="storefront-outline" label={drop.marketName} href={`/markets/${drop.marketId}`} />
      </RowGroup>
      <View className="gap-3">
        {drop.listings.map((listing) => (
          <ListingRow key={listing.id} listing={listing} />
        ))}
      </View>
      {drop.listings.length === 0 && (
        <EmptyView icon="basket-outline" title="All gone" message="Nothing in this Drop is on offer now." />
      )}
    </Screen>
  );
}

export function DropPage({ id, order }: Props) {
  const query = useApiQuery(api.getDrop, { params: { id } }, { staleTime: 0 });
  // The Following view's copy is all there is offline.
  const drop = query.data ?? cachedItems(api.listFollowedDrops).find((item) => item.id === id);
  if (drop && !blockingProblem({ ...query, data: drop }))
    return <ShownDrop drop={drop} order={order} refresh={query.refetch} />;
  return (
    <Screen title="Drop">
      <QueryView query={query} skeleton={<ListingSkeletons rows />}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
