import type { OwnDecision } from '@market/contract';
import { format } from 'date-fns';
import { router } from 'expo-router';
import { View } from 'react-native';
import { useAccount } from '@/auth';
import { showDay } from '@/lib';
import { Button, Card, Fact, Heading, Tag, Text } from '@/ui';
import { Appeal } from './Appeal';

export function DecisionCard({ decision }: { decision: OwnDecision }) {
  const { suspended } = useAccount();
  const { headline, reason, outcome, listingId, suspendedUntil, reversedAt, createdAt } = decision;
  return (
    <Card className="gap-3">
      <View className="gap-1">
        {reversedAt && <Tag tone="success" label="Reversed" />}
        <Heading>{headline}</Heading>
        <Fact icon="calendar-outline">{showDay(createdAt)}</Fact>
        {suspendedUntil && !reversedAt && (
          <Fact icon="time-outline">Until {format(suspendedUntil, 'MMM d, yyyy, h:mm a')}</Fact>
        )}
      </View>
      <Text selectable>{reason}</Text>
      {outcome === 'reject' && !reversedAt && !suspended && (
        <Button
          variant="tinted"
          label={listingId ? 'Open the listing' : 'Open My Market'}
          onPress={() => router.push(listingId ? `/listings/${listingId}` : '/market')}
        />
      )}
      <Appeal decision={decision} />
    </Card>
  );
}
