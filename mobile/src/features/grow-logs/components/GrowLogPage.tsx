import { api, type GrowLogDetail } from '@market/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { invalidate, useApiPages, useApiQuery } from '@/api';
import { useAccount } from '@/auth';
import { Button, EmptyView, PagedList, QueryView, Screen } from '@/ui';
import { GROW_LOG_READS } from '../reads';
import { whoGrows } from '../wording';
import { StageCard } from './StageCard';
import { StageSheet } from './StageSheet';

const listHarvest = ({ photos, ...harvest }: GrowLogDetail['harvest']) =>
  router.push({ pathname: '/post', params: { type: 'sell', ...harvest, photos: photos.join(',') } });

export function GrowLogPage() {
  const params = { id: useLocalSearchParams<{ id: string }>().id };
  const viewerId = useAccount().id;
  const query = useApiQuery(api.getGrowLog, { params }, { staleTime: 0 });
  const entries = useApiPages(api.listGrowEntries, { params, query: {} }, { staleTime: 0 });
  const [logging, setLogging] = useState(false);
  const log = query.error?.status === 404 ? undefined : query.data;
  const isGrower = log?.growerId === viewerId;

  return (
    <Screen
      title={log?.plotTitle ?? 'Grow Log'}
      subtitle={log && whoGrows(log, viewerId)}
      back="/grow-logs"
      scroll={false}
      footer={
        isGrower && (
          <View className="flex-row gap-2">
            <Button
              variant="tinted"
              label="List harvest"
              className="flex-1"
              onPress={() => listHarvest(log.harvest)}
            />
            <Button icon="add" label="Log a stage" className="flex-1" onPress={() => setLogging(true)} />
          </View>
        )
      }
    >
      <QueryView query={query}>
        {({ grower }) => (
          <PagedList
            query={{ ...entries, refetch: () => invalidate(...GROW_LOG_READS) }}
            renderItem={(entry) => <StageCard entry={entry} canDelete={isGrower} />}
            empty={
              <EmptyView
                icon="leaf-outline"
                title="No entries yet"
                message={
                  isGrower
                    ? "Log each stage with a photo. Only you and the plot's owner can see this log."
                    : `What ${grower.displayName} logs will show here. Only the two of you can see it.`
                }
              />
            }
          />
        )}
      </QueryView>
      {logging && log && <StageSheet log={log} onClose={() => setLogging(false)} />}
    </Screen>
  );
}
