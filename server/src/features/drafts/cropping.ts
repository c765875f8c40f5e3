import type { CropBox } from '@market/contract';
import sharp from 'sharp';
import { invalid } from '../../platform/http/refusals';
import type { Work } from '../../platform/work';
import { keepFile, readStoredFile, requireOwnPhotos, stagePhoto, type StagedFile } from '../media';
import { lockDraft, ownDraft, requireOpen, updateDraft } from './store';
import type { DraftRow } from './tables';

const MOST_OF_A_SCREENSHOT = 0.8;

/** Stores part of a picture as a photo of its own. `keepFile` must follow. */
export async function stagePart(work: Work, picture: Buffer, box: CropBox) {
  const { width, height } = await sharp(picture).metadata();
  const span = (start: number, share: number, whole: number) => {
    const from = Math.min(Math.round(start * whole), whole - 1);
    return [from, Math.max(1, Math.min(Math.round(share * whole), whole - from))] as const;
  };
  const [[left, across], [top, down]] = [span(box.left, box.width, width), span(box.top, box.height, height)];
  return stagePhoto(
    work,
    await sharp(picture).extract({ left, top, width: across, height: down }).jpeg({ quality: 95 }).toBuffer(),
  );
}

/** Where the crop of this photo goes among the draft's photos. */
function placeOf(draft: DraftRow, photoKey: string) {
  if (draft.photos.includes(photoKey)) return draft.photos.indexOf(photoKey);
  if (photoKey === draft.sourcePhotoKey) return 0;
  throw invalid({ photoKey: 'That photo is not on this draft' });
}

export async function stageCrop(
  work: Work,
  ownerId: string,
  id: string,
  { photoKey, box }: { photoKey: string; box: CropBox },
) {
  const draft = requireOpen(await ownDraft(work, ownerId, id));
  placeOf(draft, photoKey);
  if (
    draft.origin === 'screenshot' &&
    photoKey === draft.sourcePhotoKey &&
    box.width * box.height > MOST_OF_A_SCREENSHOT
  ) {
    throw invalid({ box: 'Crop closer to the product. A whole screenshot is never published' });
  }
  await requireOwnPhotos(work, ownerId, [photoKey], 'photoKey');
  return stagePart(work, await readStoredFile(work, photoKey, 'detail'), box);
}

export async function keepCrop(
  work: Work,
  ownerId: string,
  id: string,
  photoKey: string,
  staged: StagedFile,
) {
  const draft = requireOpen(await lockDraft(work, ownerId, id));
  const { key } = await keepFile(work, ownerId, staged);
  return updateDraft(work, id, { photos: draft.photos.toSpliced(placeOf(draft, photoKey), 1, key) });
}
