import { api } from '@market/contract';
import { router, usePathname } from 'expo-router';
import { View } from 'react-native';
import { useApiMutation } from '@/api';
import { Button, FormProblem, Sheet, Text, TextField, useSchemaForm } from '@/ui';
import { caseHref, useShift } from '../console/shift';
import { takeFocus, useKeys } from '../keys/use-keys';
import { STAFF_READS } from '../reads';

export function ReverseSheet({
  decision,
  onClose,
}: {
  decision: { id: string; summary: string };
  onClose: () => void;
}) {
  const inCase = usePathname().startsWith('/staff/cases/');
  const reverse = useApiMutation(api.reverseDecision, {
    invalidates: STAFF_READS,
    success: 'Decision reversed',
  });
  const { control, submit, formState } = useSchemaForm(api.reverseDecision.body, {
    reason: 'This was decided by mistake.',
  });
  const save = submit(async (body) => {
    const { id, version } = await reverse.mutateAsync({ params: { id: decision.id }, body });
    useShift.setState({ lastDecision: null, ownStep: { id, version } });
    onClose();
    if (inCase) router.setParams({ id });
    else router.push(caseHref(id));
  });
  useKeys({ enter: save }, { inSheet: true });

  return (
    <Sheet
      open
      title="Reverse this decision"
      onClose={onClose}
      dirty={formState.isDirty}
      footer={<Button label="Reverse" busy={formState.isSubmitting} onPress={save} />}
    >
      <View ref={takeFocus} tabIndex={-1} className="gap-1 web:outline-none">
        <Text strong>{decision.summary}</Text>
        <Text variant="callout" tone="second">
          What it took is put back, and its case returns to the queue.
        </Text>
      </View>
      <TextField
        control={control}
        name="reason"
        label="Reason"
        hint="The owner reads this, if they were told of the decision."
        multiline
      />
      <FormProblem control={control} />
    </Sheet>
  );
}
