import { View } from 'react-native';
import { Chip, Heading, Row, RowGroup } from '@/ui';
import { useAssistantChat } from '../conversation';

const STARTERS = ["What's worth selling?", 'What expires soon?', 'How did my sales go?', 'What can you do?'];

export function PlannerEntry() {
  return (
    <RowGroup>
      <Row icon="calendar-outline" label="Garden Planner" detail="What to plant, and when" href="/planner" />
    </RowGroup>
  );
}

export function AssistantStarters() {
  const { send } = useAssistantChat();
  return (
    <View className="gap-3">
      <View className="gap-1">
        <Heading variant="label" tone="second" className="px-1">
          Or ask a question
        </Heading>
        <View className="flex-row flex-wrap gap-x-2">
          {STARTERS.map((question) => (
            <Chip key={question} label={question} onPress={() => send(question)} />
          ))}
        </View>
      </View>
      <PlannerEntry />
    </View>
  );
}
