import { api } from '@market/contract';
import * as ImagePicker from 'expo-image-picker';
import { callApi, notifyProblem, useBearer, type LocalFile } from '@/api';
import { countOf, notify } from '@/lib';
import type { PhotoSize } from './photo-size';
import { reencode } from './reencode';

/** A temporary JPEG on the device, shrunk and free of metadata. */
export interface CleanPhoto extends PhotoSize {
  uri: string;
}

/** The key of an uploaded photo, or one still on the device. */
export type AnyPhoto = string | CleanPhoto;
export type PhotoSource = 'library' | 'camera';

/** Rejects when the photo cannot be rewritten. The original is never sent in its place. */
export const cleanPhoto = (uri: string): Promise<CleanPhoto> =>
  reencode(uri).catch(() => {
    throw new Error(
      "Couldn't remove this photo's location data, so it wasn't added. Try a JPEG or PNG copy.",
    );
  });

async function launch(source: PhotoSource, limit: number) {
  if (source === 'library') {
    return ImagePicker.launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
      orderedSelection: true,
    });
  }
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted)
    throw new Error("The camera is turned off for this app. You can allow it in your device's settings.");
  return ImagePicker.launchCameraAsync({ mediaTypes: 'images' });
}

/** The addresses of the originals, for `cleanPhoto`. Failures show as notices. */
export async function pickOriginals(source: PhotoSource, limit: number): Promise<string[]> {
  const assets = (await launch(source, limit).catch(notifyProblem))?.assets ?? [];
  // Browsers ignore the picker's limit.
  if (assets.length > limit) notify(`There was room for only ${countOf(limit, 'photo')}.`, { tone: 'info' });
  return assets.slice(0, limit).map(({ uri }) => uri);
}

/** Picks and cleans photos, one at a time to spare memory. Failures show as notices. */
export async function pickPhotos(source: PhotoSource, limit: number): Promise<CleanPhoto[]> {
  const photos: CleanPhoto[] = [];
  for (const uri of await pickOriginals(source, limit)) {
    await cleanPhoto(uri).then((photo) => photos.push(photo), notifyProblem);
  }
  return photos;
}

export const photoFile = ({ uri }: Pick<CleanPhoto, 'uri'>): LocalFile => ({
  uri,
  name: 'photo.jpg',
  type: 'image/jpeg',
});

interface Upload {
  done: Promise<string>;
  key?: string;
  stop: () => void;
}

/** By address, since forms copy their values. A key belongs to one account. */
const uploads = new Map<string, Upload>();
useBearer.subscribe(() => uploads.clear());

export const uploadedKeyOf = (photo: AnyPhoto) =>
  typeof photo === 'string' ? photo : uploads.get(photo.uri)?.key;

function uploadOnce(photo: CleanPhoto) {
  const stopper = new AbortController();
  const upload: Upload = uploads.get(photo.uri) ?? {
    stop: () => stopper.abort(),
    done: callApi(api.uploadPhoto, { file: photoFile(photo) }, { signal: stopper.signal }).then(
      ({ key }) => (upload.key = key),
      (problem) => {
        uploads.delete(photo.uri);
        throw problem;
      },
    ),
  };
  uploads.set(photo.uri, upload);
  return upload.done;
}

/** Gives each photo's key, in order. Trying again sends only those that failed. */
export const uploadPhotos = (photos: AnyPhoto[]) =>
  Promise.all(photos.map((photo) => (typeof photo === 'string' ? photo : uploadOnce(photo))));

/** Gives each photo as its key if it is up within `patienceMs`. Slower uploads are stopped, for the outbox to send. */
export async function finishUploads(photos: AnyPhoto[], patienceMs: number): Promise<AnyPhoto[]> {
  const running = photos.flatMap((photo) => (typeof photo !== 'string' && uploads.get(photo.uri)) || []);
  const timer = setTimeout(() => running.forEach(({ stop }) => stop()), patienceMs);
  await Promise.allSettled(running.map(({ done }) => done));
  clearTimeout(timer);
  return photos.map((photo) => uploadedKeyOf(photo) ?? photo);
}
