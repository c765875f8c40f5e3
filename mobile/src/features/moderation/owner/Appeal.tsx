import { api, type OwnDecision } from '@market/contract';
import { useState } from 'react';
import { useApiMutation } from '@/api';
import { Button, Callout, FormProblem, Sheet, Text, TextField, useSchemaForm } from '@/ui';

function AppealSheet({ decision, onClose }: { decision: OwnDecision; onClose: () => void }) {
  const appeal = useApiMutation(api.appealDecision, {
    invalidates: [api.listOwnDecisions],
    success: 'Appeal sent',
    onSuccess: onClose,
  });
  const { control, submit, formState } = useSchemaForm(api.appealDecision.body, { text: '' });
  const send = submit((body) => appeal.mutateAsync({ params: { id: decision.id }, body }));
  return (
    <Sheet
      open
      title="Appeal this decision"
      onClose={onClose}
      dirty={formState.isDirty}
      footer={<Button label="Send appeal" busy={formState.isSubmitting} onPress={send} />}
    >
      <Text strong>{decision.headline}</Text>
      <Text variant="callout" tone="second">
        You can appeal once. Another moderator looks at it, where there is one.
      </Text>
      <TextField control={control} name="text" label="Why should it change?" multiline />
      <FormProblem control={control} />
    </Sheet>
  );
}

const APPEAL_NEWS = {
  waiting: { tone: 'action', title: 'Your appeal is waiting', usual: 'A moderator will answer it here.' },
  upheld: { tone: 'neutral', title: 'Your appeal was turned down', usual: 'The decision stands.' },
  overturned: { tone: 'success', title: 'Your appeal was granted', usual: 'The decision was reversed.' },
} as const;

/** The way to appeal a decision, or what came of its appeal. */
export function Appeal({ decision }: { decision: OwnDecision }) {
  const [writing, setWriting] = useState(false);
  if (decision.appeal) {
    const { tone, title, usual } = APPEAL_NEWS[decision.appeal.status];
    return <Callout tone={tone} title={title} message={decision.appeal.answer ?? usual} />;
  }
  if (!decision.canAppeal) return null;
  return (
    <>
      <Button variant="secondary" icon="arrow-undo-outline" label="Appeal" onPress={() => setWriting(true)} />
      {writing && <AppealSheet decision={decision} onClose={() => setWriting(false)} />}
    </>
  );
}
