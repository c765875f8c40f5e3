import { showPickupWindow, type Drop } from '@market/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ListingCover } from '@/features/listings';
import { Callout, Card, Fact, Tag, Text, Touchable } from '@/ui';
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

function useDropLink(drop: Drop) {
  const { ahead, tag, hours } = useDropTimes(drop);
  const link = {
    role: 'link' as const,
    'aria-label': [drop.title, tag.label, hours, drop.marketName].join(', '),
    onPress: () => router.push(`/drops/${drop.id}`),
  };
  return { ahead, tag, hours, link };
}

/** Short, and with its Market's name, for a list of several Markets. */
export function DropRow({ drop }: { drop: Drop }) {
  const { tag, hours, link } = useDropLink(drop);
  const pictured = drop.listings.find(({ photos }) => photos.length > 0) ?? drop.listings[0];
  return (
    <Card flush {...link} className="flex-row items-center gap-3 py-3 pl-4 pr-3">
      <View className="flex-1 gap-0.5">
        <Tag {...tag} />
        <Text strong numberOfLines={2} className="mt-0.5">
          {drop.title}
        </Text>
        <Text variant="note" tone="second">
          {hours}
        </Text>
        <Text variant="caption" tone="faint" numberOfLines={1}>
          {drop.marketName}
        </Text>
      </View>
      {pictured && <ListingCover listing={pictured} className="h-20 w-20 rounded-lg" />}
    </Card>
  );
}

/** Its children are buttons, drawn under the card and outside its target. */
export function DropCard({ drop, children }: { drop: Drop; children?: ReactNode }) {
  const { ahead, tag, hours, link } = useDropLink(drop);
  return (
    <Card flush>
      <Touchable {...link} shrink={0.985} className="gap-2 p-4">
        <Tag {...tag} />
        <View className="gap-0.5">
          <Text variant="heading">{drop.title}</Text>
          <Fact icon="time-outline">{hours}</Fact>
        </View>
        <GoodsStrip listings={drop.listings} />
        {ahead && drop.listings.every(({ status }) => status !== 'active') && (
          <Callout tone="warning" message="Neighbors won't see it until one of its listings is on offer." />
        )}
      </Touchable>
      {children ? (
        <View className="flex-row flex-wrap gap-2 border-t border-line p-2">{children}</View>
      ) : null}
    </Card>
  );
}
