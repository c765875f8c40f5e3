import { View } from 'react-native';
import { useAccount } from '@/auth';
import { Icon, IconButton, Text, Touchable } from '@/ui';
import { useHasBlocked } from '../hooks';
import { startBlock, startReport, type SafetySubject } from '../sheets';

function useSafetyActions(subject: SafetySubject) {
  const { id, role } = useAccount();
  const blocked = useHasBlocked(subject.userId);
  if (role !== 'neighbor' || id === subject.userId) return [];
  const report = { label: 'Report', icon: 'flag-outline', onPress: () => startReport(subject) } as const;
  const block = { label: 'Block', icon: 'ban-outline', onPress: () => startBlock(subject) } as const;
  return blocked ? [report] : [report, block];
}

/** Report and Block, as a quiet line at the foot of a page or card. */
export function SafetyLinks(subject: SafetySubject) {
  return (
    <View className="flex-row flex-wrap justify-center gap-x-2">
      {useSafetyActions(subject).map(({ label, icon, onPress }) => (
        <Touchable key={label} onPress={onPress} className="min-h-11 flex-row items-center gap-1.5 px-3">
          <Icon name={icon} size={16} tone="second" />
          <Text variant="label" tone="second">
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

/** The same, for a header. */
export function SafetyIcons(subject: SafetySubject) {
  return useSafetyActions(subject).map((action) => (
    <IconButton key={action.label} tone="second" {...action} />
  ));
}
