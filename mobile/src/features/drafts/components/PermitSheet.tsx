import { Button, FormProblem, Sheet, useSchemaForm } from '@/ui';
import { BLANK_POST, PermitFields, PostRules } from '@/features/listings';
import { useKeptUri } from '@/features/outbox';
import type { LocalFile } from '@/api';
import { useBatchActions } from '../actions';
import type { DraftCard } from '../card';

interface Props {
  card: DraftCard;
  onClose: () => void;
}

/** The Post form's rules want a whole post, though only its permit fields are shown and kept. */
const ANY_REGULATED_POST = { ...BLANK_POST, type: 'free', title: 'Permit', categoryId: 'preserves' } as const;

function PermitForm({ card, onClose, kept }: Props & { kept: LocalFile | null }) {
  const { setPermits } = useBatchActions();
  const { permit, permitIds = [] } = card.edits;
  const { control, submit, formState } = useSchemaForm(PostRules, {
    ...ANY_REGULATED_POST,
    permitIds,
    permitFile: kept,
    permitExpiresOn: permit?.expiresOn ?? null,
  });

  const save = submit(async ({ permitIds: ids, permitFile: file, permitExpiresOn: expiresOn }) => {
    await setPermits(card.id, ids, file && { file, expiresOn });
    onClose();
  });

  return (
    <Sheet
      open
      title="Permit"
      onClose={onClose}
      dirty={formState.isDirty}
      footer={<Button label="Done" busy={formState.isSubmitting} onPress={save} />}
    >
      <PermitFields control={control} />
      <FormProblem control={control} />
    </Sheet>
  );
}

export function PermitSheet(props: Props) {
  const { permit } = props.card.edits;
  const uri = useKeptUri(permit?.file);
  const kept = permit && uri ? { uri, name: 'Your permit', type: permit.contentType } : null;
  return <PermitForm key={uri} kept={kept} {...props} />;
}
