import { showPickupWindow, type Drop } from '@market/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Fact, Tag, Text, Touchable } from '@/ui';
import { GoodsStrip } from '../components/GoodsStrip';
import { useMinute } from '../use-minute';

const TAGS = {
  live: { label: 'Open now', tone: 'success', icon: 'flash' },
  upcoming: { label: 'Upcoming', tone: 'action', icon: 'calendar' },
  ended: { label: 'Ended', tone: 'neutral' },
  cancelled: { label: 'Canceled', tone: 'neutral' },
} as const;

/** A Drop's status and hours as of this minute, however old the reply that it came in. */
export function useDropTimes({ status: given, startsAt, endsAt, timeZone }: Drop) {
  const now = useMinute();
  const begun = given === 'upcoming' && new Date(startsAt) <= now ? 'live' : given;
  const status = begun === 'live' && new Date(endsAt) <= now ? 'ended' : begun;
  return {
    ahead: status === 'live' || status === 'upcoming',
    tag: TAGS[status],
    hours: showPickupWindow({ start: startsAt, end: endsAt, timeZone }, now),
  };
}

interface Props {
  drop: Drop;
  /** Names its Market, for a list of several. */
  named?: boolean;
  /** Buttons, drawn under the card and outside its target. */
  children?: ReactNode;
}

export function DropCard({ drop, named, children }: Props) {
  const { tag, hours } = useDropTimes(drop);
  return (
    <Card flush>
      <Touchable
        role="link"
        aria-label={[drop.title, tag.label, hours, drop.marketName].join(', ')}
        shrink={0.985}
        onPress={() => router.push(`/drops/${drop.id}`)}
        className="gap-2 p-4"
      >
        <View className="flex-row items-center gap-2">
          <Tag {...tag} />
          {named && (
            <Text variant="note" tone="second" numberOfLines={1} className="flex-1">
              {drop.marketName}
            </Text>
          )}
        </View>
        <View className="gap-0.5">
          <Text variant="heading">{drop.title}</Text>
          <Fact icon="time-outline">{hours}</Fact>
        </View>
        <GoodsStrip listings={drop.listings} />
      </Touchable>
      {children ? (
        <View className="flex-row flex-wrap gap-2 border-t border-line p-2">{children}</View>
      ) : null}
    </Card>
  );
}
