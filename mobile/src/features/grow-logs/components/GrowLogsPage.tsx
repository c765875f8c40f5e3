import { api, type GrowLog } from '@market/contract';
import { router } from 'expo-router';
import { View } from 'react-native';
import { useApiPages } from '@/api';
import { useAccount } from '@/auth';
import { showDay } from '@/lib';
import { Card, EmptyView, Icon, PagedList, Screen, Text } from '@/ui';
import { STAGE_WORDS, whoGrows } from '../wording';

function LogCard({ log }: { log: GrowLog }) {
  const { id } = useAccount();
  const { latest } = log;
  return (
    <Card
      role="link"
      onPress={() => router.push(`/grow-logs/${log.id}`)}
      className="flex-row items-center gap-3"
    >
      <View className="flex-1 gap-0.5">
        <Text strong>{log.plotTitle}</Text>
        <Text variant="note" tone="second">
          {whoGrows(log, id)}
        </Text>
        <Text variant="note" tone="second">
          {latest ? `${STAGE_WORDS[latest.stage]} · ${showDay(latest.date)}` : 'No entries yet'}
        </Text>
      </View>
      <Icon name="chevron-forward" size={17} tone="faint" />
    </Card>
  );
}

export function GrowLogsPage() {
  const logs = useApiPages(api.listGrowLogs, { query: {} }, { staleTime: 0 });
  return (
    <Screen title="Grow Logs" back="/market" scroll={false}>
      <PagedList
        query={logs}
        renderItem={(log) => <LogCard log={log} />}
        empty={
          <EmptyView
            icon="leaf-outline"
            title="No Grow Logs yet"
            message="A log opens when a plot's owner approves a grower. Request a plot in Browse, or offer one of your own."
            action={{ label: 'Offer a plot', onPress: () => router.push('/post?type=plot') }}
          />
        }
      />
    </Screen>
  );
}
