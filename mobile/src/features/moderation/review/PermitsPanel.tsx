import { api, categoryOf, type CaseFile } from '@market/contract';
import { useState } from 'react';
import { View } from 'react-native';
import { fetchFile, notifyProblem } from '@/api';
import { showDay } from '@/lib';
import { saveFile } from '@/lib/save-file';
import { Button, Tag, Text } from '@/ui';
import { KeyButton } from '../keys/KeyCap';
import { useKeys } from '../keys/use-keys';
import { PhotoSheet } from './CasePhotos';
import { Panel } from './Panel';

type Permit = CaseFile['permits'][number];

const savePdf = async ({ fileKey, contentType }: Permit) =>
  saveFile('permit.pdf', contentType, await fetchFile(api.getPhoto, { key: fileKey }));

export function PermitsPanel({ file }: { file: CaseFile }) {
  const [opened, setOpened] = useState<string | null>(null);
  const open = (permit: Permit) =>
    permit.contentType === 'application/pdf'
      ? savePdf(permit).catch(notifyProblem)
      : setOpened(permit.fileKey);
  const [first] = file.permits;
  useKeys({ p: first && (() => open(first)) });

  if (file.targetType !== 'listing' || (!first && !file.screening)) return null;
  return (
    <Panel title="Permit" note={`The seller is in ${file.people[0]?.area ?? 'an unknown place'}`}>
      {!first && (
        <Text variant="callout" tone="second">
          None attached. A permit is optional, since many states ask for none.
        </Text>
      )}
      {file.permits.map((permit) => {
        const { id, categoryId, expiresOn, expired, contentType } = permit;
        const button = {
          small: true,
          variant: 'secondary',
          label: contentType === 'application/pdf' ? 'Open PDF' : 'View photo',
          onPress: () => open(permit),
        } as const;
        return (
          <View key={id} className="flex-row items-center gap-3">
            <View className="flex-1 gap-1">
              <Text variant="callout">{categoryOf(categoryId).name}</Text>
              <Tag
                tone={expired ? 'danger' : expiresOn ? 'success' : 'neutral'}
                label={
                  expiresOn ? `${expired ? 'Expired' : 'Expires'} ${showDay(expiresOn)}` : 'No expiry given'
                }
              />
            </View>
            {permit === first ? <KeyButton shortcut="p" {...button} /> : <Button {...button} />}
          </View>
        );
      })}
      {opened && <PhotoSheet file={file} photo={opened} title="Permit" onClose={() => setOpened(null)} />}
    </Panel>
  );
}
