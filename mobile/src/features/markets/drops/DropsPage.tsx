import { api } from '@market/contract';
import { router } from 'expo-router';
import { useApiQuery } from '@/api';
import { Button, EmptyView, QueryView, Screen } from '@/ui';
import { DropCard } from './DropCard';
import { DropTools } from './DropTools';

export function DropsPage() {
  const drops = useApiQuery(api.listOwnDrops);
  return (
    <Screen
      title="Drops"
      back="/market"
      onRefresh={drops.refetch}
      footer={<Button icon="add" label="New Drop" onPress={() => router.push('/my-market/drops/new')} />}
    >
      <QueryView
        query={drops}
        empty={
          <EmptyView
            icon="flash-outline"
            title="No Drops yet"
            message="A Drop is a set of ready goods with its own pickup time, up to 24 hours long. Your followers hear when you announce it and when it opens."
          />
        }
      >
        {({ items }) =>
          items.map((drop) => (
            <DropCard key={drop.id} drop={drop}>
              <DropTools drop={drop} />
            </DropCard>
          ))
        }
      </QueryView>
    </Screen>
  );
}
