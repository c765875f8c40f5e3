import { api, type GrowEntry } from '@market/contract';
import { View } from 'react-native';
import { useApiMutation } from '@/api';
import { Photo } from '@/features/media';
import { showDay } from '@/lib';
import { askToConfirm, Card, IconButton, Text } from '@/ui';
import { GROW_LOG_READS } from '../reads';
import { STAGE_WORDS } from '../wording';

export function StageCard({ entry, canDelete }: { entry: GrowEntry; canDelete: boolean }) {
  const remove = useApiMutation(api.deleteGrowEntry, {
    invalidates: GROW_LOG_READS,
    success: 'Entry deleted',
  });
  const stage = STAGE_WORDS[entry.stage];

  async function deleteEntry() {
    if (await askToConfirm({ title: 'Delete this entry?', confirmLabel: 'Delete', destructive: true })) {
      remove.mutate({ params: { id: entry.logId, entryId: entry.id } });
    }
  }

  return (
    <Card className="gap-3">
      <View className="flex-row items-center">
        <View className="flex-1">
          <Text strong>{stage}</Text>
          <Text variant="note" tone="second">
            {[entry.crop, showDay(entry.date)].filter(Boolean).join(' · ')}
          </Text>
        </View>
        {canDelete && (
          <IconButton
            icon="trash-outline"
            label={`Delete ${stage} entry`}
            tone="second"
            className="-mr-2"
            onPress={deleteEntry}
          />
        )}
      </View>
      {entry.note ? <Text variant="callout">{entry.note}</Text> : null}
      {entry.photos.length > 0 && (
        <View className="-m-1 flex-row flex-wrap">
          {entry.photos.map((photo, at) => (
            <View key={photo} className="min-w-[50%] flex-1 p-1">
              <Photo photo={photo} label={`${stage} photo ${at + 1}`} className="aspect-[4/3] rounded-lg" />
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}
