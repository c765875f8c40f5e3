import { api, categoryOf, type Permit } from '@market/contract';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { useApiQuery } from '@/api';
import { dayOf, showDay } from '@/lib';
import { photoFile, pickPhotos } from '@/features/media';
import { Button, Checkbox, DateField, FieldNote, Icon, IconButton, Text } from '@/ui';
import { pickPermit } from './pick-permit';
import type { PostValues } from './post-values';

export type PostControl = Control<PostValues, unknown, PostValues>;

const detailOf = ({ createdAt, expiresOn }: Permit) =>
  `Added ${showDay(createdAt)}${expiresOn ? `, expires ${showDay(expiresOn)}` : ''}`;

export function PermitFields({ control }: { control: PostControl }) {
  const { field: chosen, fieldState } = useController({ control, name: 'permitIds' });
  const { field: file } = useController({ control, name: 'permitFile' });
  const ids = chosen.value ?? [];
  const permits = useApiQuery(api.listPermits).data?.items ?? [];
  const usable = permits.filter(
    ({ id, expiresOn }) => ids.includes(id) || !expiresOn || expiresOn >= dayOf(),
  );

  async function photograph() {
    const [photo] = await pickPhotos('camera', 1);
    if (photo) file.onChange(photoFile(photo));
  }

  return (
    <>
      <Text variant="label" tone="second">
        A moderator reviews this category before it goes live. Add a permit if your state asks for one. Only
        you and the moderators can see it.
      </Text>
      {usable.map((permit) => (
        <Checkbox
          key={permit.id}
          label={`${categoryOf(permit.categoryId).name} permit`}
          detail={detailOf(permit)}
          value={ids.includes(permit.id)}
          onChange={(on) => chosen.onChange(on ? [...ids, permit.id] : ids.filter((id) => id !== permit.id))}
        />
      ))}
      {file.value ? (
        <>
          <View className="flex-row items-center gap-2 rounded-lg bg-recessed pl-3">
            <Icon name="document-text-outline" tone="action" />
            <Text numberOfLines={1} className="flex-1">
              {file.value.name}
            </Text>
            <IconButton
              icon="close"
              label="Remove permit"
              tone="second"
              onPress={() => file.onChange(null)}
            />
          </View>
          <DateField control={control} name="permitExpiresOn" label="Permit expires (optional)" />
        </>
      ) : (
        <View className="flex-row flex-wrap gap-2">
          <Button
            small
            variant="tinted"
            icon="document-attach-outline"
            label="Upload a permit"
            className="grow"
            onPress={async () => file.onChange(await pickPermit())}
          />
          <Button
            small
            variant="tinted"
            icon="camera-outline"
            label="Photograph it"
            className="grow"
            onPress={photograph}
          />
        </View>
      )}
      {fieldState.error && <FieldNote error={fieldState.error.message} />}
    </>
  );
}
