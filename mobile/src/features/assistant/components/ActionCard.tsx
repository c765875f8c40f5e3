import { api, type ProposedAction } from '@market/contract';
import { useState } from 'react';
import { View } from 'react-native';
import { useApiMutation, type Problem } from '@/api';
import { LISTING_READS } from '@/features/listings';
import { Button, Callout, Tag, Text } from '@/ui';

interface Props {
  action: ProposedAction;
  onAnswered: (action: ProposedAction) => void;
}

export function ActionCard({ action: { id, summary, status }, onAnswered }: Props) {
  const [problem, setProblem] = useState<Problem>();
  const confirm = useApiMutation(api.confirmAction, { invalidates: LISTING_READS, onSuccess: onAnswered });
  const cancel = useApiMutation(api.cancelAction, { onSuccess: onAnswered });
  const isOpen = status === 'proposed' && (!problem || problem.retryable);

  function answer(mutation: typeof confirm | typeof cancel) {
    setProblem(undefined);
    mutation.mutateAsync({ params: { id } }).catch(setProblem);
  }

  return (
    <View
      role="group"
      aria-label="Proposed change"
      className={`w-[92%] gap-3 self-center rounded-xl border p-4 ${isOpen ? 'border-action bg-action-tint' : 'border-line-strong bg-card'}`}
    >
      <Text strong>{summary}</Text>
      {problem && <Callout tone="danger" message={problem.message} />}
      {status === 'confirmed' && <Tag tone="success" icon="checkmark" label="Done" />}
      {status === 'cancelled' && <Tag label="Canceled, nothing changed" />}
      {isOpen && (
        <View className="flex-row gap-2">
          <Button
            label="Cancel"
            variant="secondary"
            className="flex-1"
            busy={cancel.isPending}
            disabled={confirm.isPending}
            onPress={() => answer(cancel)}
          />
          <Button
            label="Confirm"
            className="flex-1"
            busy={confirm.isPending}
            disabled={cancel.isPending}
            onPress={() => answer(confirm)}
          />
        </View>
      )}
    </View>
  );
}
