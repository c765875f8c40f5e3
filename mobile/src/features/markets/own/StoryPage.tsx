import { api, MarketFields, type OwnMarket } from '@market/contract';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useApiQuery } from '@/api';
import { PhotoTiles, uploadPhotos, type AnyPhoto } from '@/features/media';
import { goBack, notify } from '@/lib';
import { Button, Card, FormProblem, Screen, Text, TextField, useLeaveGuard, useSchemaForm } from '@/ui';
import { EditorGate } from '../components/EditorGate';
import { PublicTextWarning } from '../components/PublicTextWarning';
import { useMarketEdit } from '../reads';
import { ReviewNote } from './ReviewNote';

const TITLE = 'Name, cover and story';
const Words = MarketFields.pick({ name: true, story: true });

function StoryForm({ market }: { market: OwnMarket }) {
  const ownersName = `${market.owner.displayName}’s Market`;
  const { name, story, coverKey } = market.review ?? market;
  const [photos, setPhotos] = useState<AnyPhoto[]>(coverKey ? [coverKey] : []);
  // Left blank, the name goes on following its owner's.
  const { control, submit, formState } = useSchemaForm(Words, {
    name: name === ownersName ? '' : name,
    story,
  });
  const typed = useWatch({ control, name: ['name', 'story'] });
  const allowLeave = useLeaveGuard(formState.isDirty || (photos[0] ?? null) !== coverKey);
  const edit = useMarketEdit();

  const save = submit(async (words) => {
    const [key = null] = await uploadPhotos(photos);
    const { review } = await edit.mutateAsync({ body: { ...words, coverKey: key } });
    if (review?.status === 'pending') notify('Sent for review', { tone: 'info', detail: review.reason });
    else notify('Saved');
    allowLeave();
    goBack('/market');
  });

  return (
    <Screen
      title={TITLE}
      back="/market"
      footer={
        <>
          <FormProblem control={control} />
          <Button label="Save" busy={formState.isSubmitting} onPress={save} />
        </>
      }
    >
      <ReviewNote market={market} />
      <Card className="gap-1">
        <TextField control={control} name="name" label="Market name" placeholder={ownersName} />
        <TextField
          multiline
          numberOfLines={8}
          control={control}
          name="story"
          label="Your story"
          placeholder="What you grow or make, and how"
          hint={`${typed[1]?.length ?? 0} of 2,000 characters`}
        />
        <PublicTextWarning texts={typed} />
      </Card>
      <Card className="gap-2">
        <Text strong variant="label">
          Cover photo
        </Text>
        <PhotoTiles photos={photos} onChange={setPhotos} max={1} />
        <Text variant="note" tone="second">
          Its location data is removed. Leave house numbers and license plates out of it.
        </Text>
      </Card>
    </Screen>
  );
}

export function StoryPage() {
  const market = useApiQuery(api.getOwnMarket);
  return (
    <EditorGate title={TITLE} back="/market" query={market} pick={(data) => data}>
      {(loaded) => <StoryForm market={loaded} />}
    </EditorGate>
  );
}
