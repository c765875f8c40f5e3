import { api } from '@market/contract';
import { useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';
import { useApiQuery } from '@/api';
import { SafetyIcons } from '@/features/safety';
import { QueryView, Screen } from '@/ui';
import { Conversation } from './Conversation';

export function ThreadPage() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery(api.getThread, { params: { id } }, { staleTime: 0 });
  const { other, subject } = query.data ?? {};
  return (
    <Screen
      title={other?.displayName ?? 'Conversation'}
      subtitle={subject}
      back="/messages"
      scroll={false}
      actions={
        other?.id && (
          <SafetyIcons targetType="thread" targetId={id} userId={other.id} userName={other.displayName} />
        )
      }
    >
      <View className={query.data ? 'flex-1' : 'flex-1 px-4'}>
        <QueryView query={query}>
          {(thread) => {
            // A block or a deletion takes back messages, so none that were read before it may be kept.
            const edition = `${thread.id} ${thread.frozen} ${thread.other.id}`;
            return <Conversation key={edition} thread={thread} edition={edition} />;
          }}
        </QueryView>
      </View>
    </Screen>
  );
}
