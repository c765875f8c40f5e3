import { router } from 'expo-router';
import { View } from 'react-native';
import { Bubble, Chip } from '@/ui';
import { deliver, recordAction, useAssistantChat, type Turn } from '../conversation';
import { ActionCard } from './ActionCard';

const SCREEN_LINKS = {
  planner: { label: 'Open Garden Planner', icon: 'calendar-outline' },
  notebook: { label: 'Open Notebook', icon: 'book-outline' },
  market: { label: 'Open My Market', icon: 'storefront-outline' },
} as const;

function Exchange({ turn, isLast }: { turn: Turn; isLast: boolean }) {
  const { send } = useAssistantChat();
  const { request, reply, failure } = turn;
  const { action, choices, screen } = reply ?? {};
  return (
    <View className="gap-2">
      <Bubble mine text={request.text} failure={failure} onRetry={() => deliver(turn)} />
      {!failure && <Bubble text={reply?.text ?? 'Thinking…'} />}
      {action && <ActionCard action={action} onAnswered={(answered) => recordAction(turn.id, answered)} />}
      <View className="items-start">
        {isLast &&
          choices?.map(({ listingId, label }) => (
            <Chip key={listingId} label={label} onPress={() => send(label, listingId)} />
          ))}
        {screen && (
          <Chip role="link" {...SCREEN_LINKS[screen]} onPress={() => router.navigate(`/${screen}`)} />
        )}
      </View>
    </View>
  );
}

export function AssistantTurns() {
  const { turns } = useAssistantChat();
  return (
    <View aria-live="polite" className="gap-2">
      {turns.map((turn) => (
        <Exchange key={turn.id} turn={turn} isLast={turn === turns.at(-1)} />
      ))}
    </View>
  );
}
