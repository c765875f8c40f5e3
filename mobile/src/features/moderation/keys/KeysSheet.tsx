import { OUTCOMES } from '@market/contract';
import { View } from 'react-native';
import { Heading, Sheet, Text, Toggle } from '@/ui';
import { OUTCOME_WORDS } from '../wording';
import { Cap } from './KeyCap';
import { useKeysOn } from './keys-on';

const GROUPS: Record<string, [key: string, step: string][]> = {
  Anywhere: [
    ['n', 'Take the next case, or skip this one'],
    ['z', 'Reverse your last decision'],
    ['q', 'Go to the queue'],
    ['/', 'Look up a listing or user'],
  ],
  'In a case': [
    ...OUTCOMES.map((outcome): [string, string] => [
      OUTCOME_WORDS[outcome].key,
      OUTCOME_WORDS[outcome].label,
    ]),
    ['b', 'Show or blur the photos'],
    ['p', 'Open the permit'],
    ['t', 'Decide the seller’s batch together'],
    ['c', 'Write a staff note'],
    ['l', 'Take or renew the lease'],
  ],
  'While giving a reason': [
    ['1–9', 'Use a stock reason'],
    ['Enter', 'Decide and go on (Ctrl+Enter while typing)'],
    ['Esc', 'Cancel'],
  ],
};

export function KeysSheet({ onClose }: { onClose: () => void }) {
  const on = useKeysOn((keys) => keys.on);
  return (
    <Sheet open title="Keyboard shortcuts" onClose={onClose}>
      <Toggle label="Use shortcuts" value={on} onChange={(value) => useKeysOn.setState({ on: value })} />
      {Object.entries(GROUPS).map(([title, keys]) => (
        <View key={title} className="gap-2">
          <Heading level={3} variant="label" tone="second">
            {title}
          </Heading>
          <View className="flex-row flex-wrap gap-y-2">
            {keys.map(([key, step]) => (
              <View key={key} className="w-1/2 flex-row items-center gap-2 pr-2">
                <Cap name={key} />
                <Text variant="note" className="shrink">
                  {step}
                </Text>
              </View>
            ))}
          </View>
        </View>
      ))}
    </Sheet>
  );
}
