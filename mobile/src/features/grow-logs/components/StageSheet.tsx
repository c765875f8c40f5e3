import { api, GROW_ENTRY_PHOTOS, GROW_STAGES, NewGrowEntry, type GrowLogDetail } from '@market/contract';
import { useState } from 'react';
import { useApiMutation } from '@/api';
import { PhotoTiles, uploadPhotos, type AnyPhoto } from '@/features/media';
import { dayOf } from '@/lib';
import {
  Button,
  ChipsField,
  DateField,
  FieldFrame,
  FormProblem,
  Sheet,
  TextField,
  useSchemaForm,
} from '@/ui';
import { GROW_LOG_READS } from '../reads';
import { STAGE_WORDS } from '../wording';

const STAGES = GROW_STAGES.map((value) => ({ value, label: STAGE_WORDS[value] }));

export function StageSheet({ log, onClose }: { log: GrowLogDetail; onClose: () => void }) {
  const { control, submit, formState } = useSchemaForm(NewGrowEntry, {
    stage: log.latest?.stage ?? 'planted',
    crop: log.harvest.title,
    note: '',
    date: dayOf(),
  });
  const [photos, setPhotos] = useState<AnyPhoto[]>([]);
  const add = useApiMutation(api.addGrowEntry, { invalidates: GROW_LOG_READS });
  const save = submit(async (fields) => {
    await add.mutateAsync({
      params: { id: log.id },
      body: { ...fields, photos: await uploadPhotos(photos) },
    });
    onClose();
  });

  return (
    <Sheet
      open
      title="Log a stage"
      dirty={formState.isDirty || photos.length > 0}
      onClose={onClose}
      footer={
        <>
          <FormProblem control={control} />
          <Button label="Save" busy={formState.isSubmitting} onPress={save} />
        </>
      }
    >
      <ChipsField control={control} name="stage" label="Stage" options={STAGES} />
      <TextField control={control} name="crop" label="Crop" placeholder="Cherry tomatoes" />
      <FieldFrame label="Photos" hint="Only you and the plot's owner can see them.">
        <PhotoTiles photos={photos} onChange={setPhotos} max={GROW_ENTRY_PHOTOS} />
      </FieldFrame>
      <TextField control={control} name="note" label="Note" placeholder="Optional" multiline />
      <DateField control={control} name="date" label="Date" />
    </Sheet>
  );
}
