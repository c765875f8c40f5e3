import { UPLOAD_LIMITS } from '@market/contract';
import { getDocumentAsync } from 'expo-document-picker';
import { notifyProblem, type LocalFile } from '@/api';
import { cleanPhoto, photoFile } from '@/features/media';

const PDF = 'application/pdf';

async function pickDocument(): Promise<LocalFile | null> {
  const [asset] = (await getDocumentAsync({ type: [PDF, 'image/*'], base64: false })).assets ?? [];
  if (!asset) return null;
  const { uri, name, mimeType, size = 0 } = asset;
  if (mimeType !== PDF) return { ...photoFile(await cleanPhoto(uri)), name };
  if (size > UPLOAD_LIMITS.megabytes * 2 ** 20)
    throw new Error(`A permit can be ${UPLOAD_LIMITS.megabytes} MB at most.`);
  return { uri, name, type: PDF };
}

/** A PDF, or a photo without its metadata. Failures show as notices. */
export const pickPermit = () =>
  pickDocument().catch((error) => {
    notifyProblem(error);
    return null;
  });
