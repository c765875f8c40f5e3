import { api, type CaseFile } from '@market/contract';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useApiMutation } from '@/api';
import { Photo } from '@/features/media';
import { askToConfirm, Button, Callout, Icon, Sheet, Text, Touchable } from '@/ui';
import { STAFF_READS } from '../reads';

const BLUR_RADIUS = 24;

type Case = Pick<CaseFile, 'id' | 'sealedPhotos'>;

export function PhotoSheet({
  file,
  photo,
  title,
  onClose,
}: {
  file: Case;
  photo: string;
  title: string;
  onClose: () => void;
}) {
  const sealed = file.sealedPhotos.includes(photo);
  const height = useWindowDimensions().height * 0.6;
  const seal = useApiMutation(api.sealPhoto, {
    invalidates: STAFF_READS,
    success: sealed ? 'Picture unsealed' : 'Picture sealed',
  });

  async function toggleSeal() {
    const sure = await askToConfirm({
      title: sealed ? 'Unseal this picture?' : 'Seal this picture?',
      message: sealed
        ? 'It will show again wherever it was used.'
        : 'Seal only what is illegal to show. Nobody will be able to see it, staff included.',
      confirmLabel: sealed ? 'Unseal' : 'Seal',
      destructive: true,
    });
    if (sure) seal.mutate({ params: { id: file.id }, body: { key: photo, sealed: !sealed } });
  }

  return (
    <Sheet
      open
      title={title}
      onClose={onClose}
      footer={
        <Button
          variant="plain-danger"
          icon={sealed ? 'lock-open-outline' : 'lock-closed-outline'}
          label={sealed ? 'Unseal' : 'Seal as illegal'}
          busy={seal.isPending}
          onPress={toggleSeal}
        />
      }
    >
      {sealed ? (
        <>
          <Callout
            tone="warning"
            icon="lock-closed"
            title="Sealed"
            message="Tell the operator now, and make no copy. US law has apparent child sexual abuse material reported to NCMEC’s CyberTipline, and preserved."
          />
          <Text selectable variant="note" tone="second">{`File key: ${photo}`}</Text>
        </>
      ) : (
        <Photo
          photo={photo}
          label={title}
          size="detail"
          fit="contain"
          className="rounded-lg"
          style={{ height }}
        />
      )}
    </Sheet>
  );
}

interface Props {
  file: Case;
  photos: string[];
  small?: boolean;
  /** Blurs them until this is called by a tap. */
  onReveal?: () => void;
}

export function CasePhotos({ file, photos, small, onReveal }: Props) {
  const [opened, setOpened] = useState<string | null>(null);
  if (photos.length === 0) return null;
  const size = small
    ? 'h-24 w-24'
    : photos.length === 1
      ? 'aspect-[4/3] w-full max-w-96'
      : 'aspect-square w-[31%] max-w-44';

  return (
    <View className="flex-row flex-wrap gap-2">
      {photos.map((photo, at) => {
        const sealed = file.sealedPhotos.includes(photo);
        const veiled = onReveal !== undefined && !sealed;
        return (
          <Touchable
            key={photo}
            aria-label={`Photo ${at + 1}${sealed ? ', sealed' : veiled ? ', blurred' : ''}`}
            onPress={veiled ? onReveal : () => setOpened(photo)}
            className={`items-center justify-center overflow-hidden rounded-md bg-fill ${size}`}
          >
            {!sealed && (
              <Photo
                photo={photo}
                fit="contain"
                blur={veiled ? BLUR_RADIUS : 0}
                className="absolute inset-0"
              />
            )}
            {(sealed || veiled) && (
              <View className="h-10 w-10 items-center justify-center rounded-full bg-scrim">
                <Icon name={sealed ? 'lock-closed' : 'eye-outline'} size={20} tone="white" />
              </View>
            )}
          </Touchable>
        );
      })}
      {opened && (
        <PhotoSheet
          file={file}
          photo={opened}
          title={`Photo ${photos.indexOf(opened) + 1}`}
          onClose={() => setOpened(null)}
        />
      )}
    </View>
  );
}
