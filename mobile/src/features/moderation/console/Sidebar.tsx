import { QUEUE_FILTERS } from '@market/contract';
import { router, usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useAccount } from '@/auth';
import { Avatar, Divider, Icon, Text, Touchable, type IconName } from '@/ui';
import { KeyButton, KeyCap } from '../keys/KeyCap';
import { HAS_KEYS } from '../keys/use-keys';
import { useCounts } from '../queue/use-counts';
import { FILTER_WORDS } from '../wording';
import { showQueue, useShift } from './shift';

interface ItemProps {
  label: string;
  icon: IconName;
  current?: boolean;
  trailing?: ReactNode;
  onPress: () => unknown;
}

function Item({ label, icon, current = false, trailing, onPress }: ItemProps) {
  const tone = current ? 'action' : 'second';
  return (
    <Touchable
      {...{ 'aria-current': current || undefined }}
      shrink={1}
      onPress={onPress}
      className={`min-h-11 flex-row items-center gap-3 rounded-md px-3 ${current ? 'bg-action-tint' : 'web:hover:bg-recessed'}`}
    >
      <Icon name={icon} size={19} tone={tone} />
      <Text variant="label" strong={current} tone={current ? 'action' : 'main'} className="flex-1">
        {label}
      </Text>
      {trailing}
    </Touchable>
  );
}

export function Sidebar({ onKeys, onReverse }: { onKeys: () => void; onReverse: () => void }) {
  const { displayName } = useAccount();
  const path = usePathname();
  const { filter: chosen, lastDecision } = useShift();
  const { countIn } = useCounts();
  const inQueue = path === '/staff' || path.startsWith('/staff/cases/');

  return (
    <View role="navigation" aria-label="Staff console" className="w-60 border-r border-line bg-card">
      <ScrollView contentContainerClassName="grow gap-0.5 p-3">
        <View className="mb-3 flex-row items-center gap-3 px-2 pt-1">
          <Avatar name={displayName} size={36} />
          <View className="flex-1">
            <Text strong>Staff console</Text>
            <Text variant="note" tone="second" numberOfLines={1}>
              {displayName}
            </Text>
          </View>
        </View>
        {QUEUE_FILTERS.map((filter) => {
          const count = countIn(filter);
          const alarming = filter === 'urgent' || filter === 'aging';
          return (
            <Item
              key={filter}
              label={FILTER_WORDS[filter].label}
              icon={FILTER_WORDS[filter].icon}
              current={inQueue && filter === chosen}
              trailing={
                count ? (
                  <Text strong variant="label" tone={alarming ? 'danger' : 'second'}>
                    {count}
                  </Text>
                ) : null
              }
              onPress={() => {
                useShift.setState({ filter });
                showQueue();
              }}
            />
          );
        })}
        <View className="my-2">
          <Divider />
        </View>
        <Item
          label="Look up"
          icon="search-outline"
          current={path === '/staff/look-up' || path.startsWith('/staff/people/')}
          trailing={<KeyCap name="/" />}
          onPress={() => router.navigate('/staff/look-up')}
        />
        <Item
          label="Staff settings"
          icon="options-outline"
          current={path === '/staff/desk'}
          onPress={() => router.navigate('/staff/desk')}
        />
        {HAS_KEYS && (
          <Item label="Shortcuts" icon="keypad-outline" trailing={<KeyCap name="?" />} onPress={onKeys} />
        )}
        <View className="grow" />
        {lastDecision && (
          <View className="gap-2 rounded-lg bg-recessed p-3">
            <Text variant="caption" tone="second">
              Your last decision
            </Text>
            <Text variant="label" numberOfLines={3} aria-live="polite">
              {lastDecision.summary}
            </Text>
            <KeyButton small variant="secondary" label="Reverse" shortcut="z" onPress={onReverse} />
          </View>
        )}
      </ScrollView>
    </View>
  );
}
