import { View } from 'react-native';
import { Button, Callout, Icon, Sheet, Text, type IconName } from '@/ui';
import { useBlocking } from '../hooks';
import { closeSafetySheet, type SafetySubject } from '../sheets';
import { BlockEndings } from './BlockEndings';

const EFFECTS: { icon: IconName; title: string; detail: string }[] = [
  {
    icon: 'eye-off-outline',
    title: 'You disappear from each other',
    detail: 'No listings, messages or updates. Directions and addresses that you sent are taken back.',
  },
  {
    icon: 'close-circle-outline',
    title: 'Open requests and orders are canceled',
    detail: 'You can still read and report your conversations.',
  },
  {
    icon: 'notifications-off-outline',
    title: 'They won’t be told',
    detail: 'You can unblock them in Settings.',
  },
];

export function BlockSheet({ subject }: { subject: SafetySubject }) {
  const { block, isPending, error } = useBlocking(subject);
  const footer = (
    <>
      {error && <Callout tone="danger" title="Not blocked yet" message={error.message} />}
      <Button
        variant="danger"
        label={`Block ${subject.userName}`}
        busy={isPending}
        onPress={() => block().then(closeSafetySheet, () => {})}
      />
    </>
  );
  return (
    <Sheet open title={`Block ${subject.userName}?`} onClose={closeSafetySheet} footer={footer}>
      <BlockEndings userId={subject.userId} />
      {EFFECTS.map(({ icon, title, detail }) => (
        <View key={title} className="flex-row gap-3 py-1">
          <View className="h-10 w-10 items-center justify-center rounded-full bg-recessed">
            <Icon name={icon} size={20} />
          </View>
          <View className="flex-1">
            <Text strong variant="callout">
              {title}
            </Text>
            <Text variant="label" tone="second">
              {detail}
            </Text>
          </View>
        </View>
      ))}
    </Sheet>
  );
}
