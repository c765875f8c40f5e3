import type { Update } from '@market/contract';
import { View } from 'react-native';
import { Photo } from '@/features/media';
import { timeAgo } from '@/lib';
import { Card, Icon, Text, type IconName } from '@/ui';

const ICONS: [kindPattern: RegExp, IconName][] = [
  [/^new_listings/, 'leaf'],
  [/^back_in_stock/, 'refresh'],
  [/^drop_open/, 'flash'],
  [/^drop_cancelled/, 'close'],
  [/^drop/, 'calendar'],
  [/order/, 'bag-handle'],
  [/claim|request/, 'hand-left'],
  [/grow/, 'flower'],
];

function Emblem({ update: { kind, photo } }: { update: Update }) {
  const icon = ICONS.find(([pattern]) => pattern.test(kind))?.[1] ?? 'shield-checkmark';
  if (!photo) {
    return (
      <View className="h-14 w-14 items-center justify-center rounded-lg bg-action-tint">
        <Icon name={icon} size={24} tone="action" />
      </View>
    );
  }
  return (
    <View>
      <Photo photo={photo} className="h-14 w-14 rounded-lg" />
      <View className="absolute -bottom-1 -right-1 h-6 w-6 items-center justify-center rounded-full border-2 border-card bg-action">
        <Icon name={icon} size={12} tone="white" />
      </View>
    </View>
  );
}

export function UpdateRow({ update, onPress }: { update: Update; onPress: () => void }) {
  const { title, body, read, createdAt } = update;
  return (
    <Card
      flush
      role="link"
      aria-label={`${title}. ${body}${read ? '' : '. Unread'}`}
      onPress={onPress}
      className="flex-row items-start gap-3 p-3"
    >
      <Emblem update={update} />
      <View className="flex-1 gap-0.5">
        <Text variant="callout" strong={!read}>
          {title}
        </Text>
        <Text variant="label" tone="second">
          {body}
        </Text>
        <Text variant="caption" tone={read ? 'faint' : 'action'} className="mt-0.5">
          {timeAgo(createdAt)}
        </Text>
      </View>
      <View className={`mt-1.5 h-2.5 w-2.5 rounded-full ${read ? '' : 'bg-action'}`} />
    </Card>
  );
}
