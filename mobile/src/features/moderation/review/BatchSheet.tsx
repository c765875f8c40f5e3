import { api, BatchVerdict, type CaseFile } from '@market/contract';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useApiMutation } from '@/api';
import { countOf } from '@/lib';
import { Button, Checkbox, FormProblem, Segments, Sheet, Text, useSchemaForm } from '@/ui';
import { KeyCap } from '../keys/KeyCap';
import { takeFocus, useKeys } from '../keys/use-keys';
import { STAFF_READS } from '../reads';
import { OUTCOME_WORDS } from '../wording';
import { CasePhotos } from './CasePhotos';
import { fieldsOf } from './evidence-fields';
import { ReasonPicker } from './ReasonPicker';

const CHOICES = (['approve', 'reject'] as const).map((value) => ({
  value,
  label: OUTCOME_WORDS[value].label,
}));

interface Props {
  file: CaseFile;
  /** The version of `file` that the moderator has seen. */
  version: number;
  onDecided: () => void;
  onClose: () => void;
}

/** This listing and the seller's other waiting ones, each shown in full, under one decision. */
export function BatchSheet({ file, version, onDecided, onClose }: Props) {
  // As they were when the sheet opened, so that nothing that arrives later is decided unseen.
  const [waiting] = useState(() => [
    { id: file.id, version, flag: file.screening?.flag, content: file.current },
    ...file.batch,
  ]);
  const decide = useApiMutation(api.decideBatch, { invalidates: STAFF_READS });
  const { control, submit, setValue, formState } = useSchemaForm(BatchVerdict, {
    cases: waiting.map((row) => ({ id: row.id, version: row.version })),
    outcome: 'approve',
    reason: '',
  });
  const [chosen, outcome, reason] = useWatch({ control, name: ['cases', 'outcome', 'reason'] });
  const choose = (value: typeof outcome) => setValue('outcome', value);
  const save = submit(async (body) => {
    await decide.mutateAsync({ body: { ...body, reason: outcome === 'reject' ? body.reason : '' } });
    onDecided();
  });
  useKeys({ enter: save, a: () => choose('approve'), r: () => choose('reject') }, { inSheet: true });

  return (
    <Sheet
      open
      title={`${file.owner?.displayName}’s waiting listings`}
      onClose={onClose}
      footer={
        <>
          <FormProblem control={control} />
          <View className="justify-center">
            <Button
              label={`${OUTCOME_WORDS[outcome].label} ${countOf(chosen.length, 'listing')}`}
              variant={outcome === 'reject' ? 'danger' : 'primary'}
              disabled={chosen.length === 0}
              busy={formState.isSubmitting}
              onPress={save}
            />
            <KeyCap name="Enter" className="absolute right-3" />
          </View>
        </>
      }
    >
      <View ref={takeFocus} tabIndex={-1} className="web:outline-none">
        <Segments label="Outcome" options={CHOICES} value={outcome} onChange={choose} />
      </View>
      {outcome === 'reject' && (
        <ReasonPicker
          outcome="reject"
          hint="The seller reads this on each listing."
          value={reason ?? ''}
          error={formState.errors.reason?.message}
          onChange={(text) => setValue('reason', text, { shouldValidate: true })}
        />
      )}
      {waiting.map(({ content, flag, ...row }) => {
        if (content?.kind !== 'listing') return null;
        const others = chosen.filter(({ id }) => id !== row.id);
        return (
          <View key={row.id} className="gap-2 rounded-lg border border-line px-3 pb-3">
            <Checkbox
              label={content.title}
              detail={flag}
              value={others.length < chosen.length}
              onChange={(on) => setValue('cases', on ? [...others, row] : others)}
            />
            <CasePhotos small file={file} photos={content.photos} />
            <Text variant="note" tone="second">
              {Object.entries(fieldsOf(content))
                .filter(([label, value]) => value && label !== 'Title')
                .map(([label, value]) => `${label}: ${value}`)
                .join('\n')}
            </Text>
          </View>
        );
      })}
    </Sheet>
  );
}
