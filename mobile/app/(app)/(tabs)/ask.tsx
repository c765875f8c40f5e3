import {
  AssistantComposer,
  AssistantStarters,
  AssistantTurns,
  PlannerEntry,
  useAssistantChat,
} from '@/features/assistant';
import { AskPage } from '@/features/drafts';

export default function AskTab() {
  const { turns, thinking } = useAssistantChat();
  const conversation = (
    <>
      <PlannerEntry />
      <AssistantTurns />
    </>
  );
  return (
    <AskPage
      conversation={turns.length === 0 ? <AssistantStarters /> : conversation}
      conversationLength={turns.length * 2 - Number(thinking)}
      composer={(photoButtons) => <AssistantComposer leading={photoButtons} />}
    />
  );
}
