import type { CaseSummary } from '@market/contract';
import { router } from 'expo-router';
import { View } from 'react-native';
import { useAccount } from '@/auth';
import { timeAgo } from '@/lib';
import { Card, Fact, Icon, Text } from '@/ui';
import { caseHref } from '../console/shift';
import { showWait, subjectOf, TARGET_WORDS } from '../wording';
import { CaseTags } from './CaseTags';

interface Props {
  row: CaseSummary;
  now: number;
  /** One line of columns, in place of a phone's stacked card. */
  columns?: boolean;
}

export function CaseLine({ row, now, columns }: Props) {
  const { id: myId } = useAccount();
  const { lease, recusal, closedAt, urgent, aging } = row;
  const holder = lease?.holder.id === myId ? 'You hold this' : `${lease?.holder.displayName} holds this`;
  const hold = lease ? (
    <Fact icon="lock-closed-outline">{holder}</Fact>
  ) : recusal && !closedAt ? (
    <Fact icon="people-outline">For a colleague</Fact>
  ) : null;

  return (
    <Card flush role="link" onPress={() => router.push(caseHref(row.id))} className="gap-2 px-4 py-3">
      <View className="flex-row items-center gap-3">
        <View
          className={`h-10 w-10 items-center justify-center rounded-md ${urgent ? 'bg-danger-tint' : 'bg-recessed'}`}
        >
          <Icon name={TARGET_WORDS[row.targetType].icon} size={20} tone={urgent ? 'danger' : 'second'} />
        </View>
        <View className="flex-1">
          <Text strong numberOfLines={columns ? 1 : 2}>
            {row.title}
          </Text>
          <Text variant="note" tone="second" numberOfLines={1}>
            {subjectOf(row)}
          </Text>
        </View>
        {columns && (
          <>
            <View className="flex-1">
              <CaseTags row={row} />
            </View>
            <View className="w-44">{hold}</View>
          </>
        )}
        <Text
          variant="label"
          strong={aging}
          tone={aging ? 'warning' : 'second'}
          className={columns ? 'w-28 text-right' : ''}
        >
          {closedAt ? timeAgo(closedAt) : showWait(row.openedAt, now)}
        </Text>
      </View>
      {!columns && <CaseTags row={row} />}
      {!columns && hold}
    </Card>
  );
}
