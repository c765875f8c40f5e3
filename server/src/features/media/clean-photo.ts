import { LONG_SCREENSHOT, UPLOAD_LIMITS } from '@market/contract';
import { encode } from 'blurhash';
import { fileTypeFromBuffer } from 'file-type';
import pLimit from 'p-limit';
import { Piscina } from 'piscina';
import sharp, { type Sharp } from 'sharp';
import { builtFile } from '../../../packaged-files';
import { Refused, tooMany } from '../../platform/http/refusals';
import { defineResource } from '../../platform/resources';
import type { Services } from '../../platform/work';
import type { DecodedHeic } from './heic.worker';

const PHOTO_TYPES = /^image\/(jpeg|a?png|webp|avif|gif|hei[cf])/;
const FEED_EDGE = 900;
const MOST_WAITING = 60;

// Uploads are seen once, so its cache would only hold memory.
sharp.cache(false);

// Two of the thread pool's four threads, so that file reads and password hashes never wait on pictures.
const imageQueue = defineResource(() => pLimit(2));
const heicQueue = defineResource(() => pLimit(1));
const heicDecoder = defineResource(
  () =>
    new Piscina<Uint8Array, DecodedHeic>({
      filename: builtFile('heic.worker.js'),
      minThreads: 0,
      maxThreads: 1,
      idleTimeout: 5000,
    }),
  (pool) => pool.destroy(),
);

export interface CleanPhoto {
  detail: Buffer;
  feed: Buffer;
  width: number;
  height: number;
  placeholder: string;
}

const within = (width: number, height = width) =>
  ({ width, height, fit: 'inside', withoutEnlargement: true }) as const;

function refuseAsDamaged(): never {
  throw new Refused(422, 'damaged_photo', 'That photo is damaged or incomplete. Try another.');
}

async function openHeic(services: Services, file: Buffer) {
  const { width, height, pixels } = await heicDecoder
    .of(services)
    .run(file, { signal: AbortSignal.timeout(60_000) });
  return () => sharp(new Uint8Array(pixels), { raw: { width, height, channels: 4 } });
}

/** Sharp writes no metadata unless asked. Each size streams from the source, so no full-size pixels wait for the collector. */
async function reencode(open: () => Sharp, isLong: boolean): Promise<CleanPhoto> {
  const jpeg = (size: ReturnType<typeof within>, quality: number) =>
    open().resize(size).flatten({ background: 'white' }).toColorspace('srgb').jpeg({ quality });
  const detailSize = isLong
    ? within(LONG_SCREENSHOT.width, LONG_SCREENSHOT.height)
    : within(UPLOAD_LIMITS.longestStoredEdge);
  const {
    data: detail,
    info: { width, height },
  } = await jpeg(detailSize, 85).toBuffer({ resolveWithObject: true });
  const feed = await jpeg(within(FEED_EDGE), 80).toBuffer();
  const tiny = await sharp(feed).resize(16, 16, { fit: 'fill' }).ensureAlpha().raw().toBuffer();
  return { detail, feed, width, height, placeholder: encode(new Uint8ClampedArray(tiny), 16, 16, 4, 3) };
}

/** By its bytes, never by its name. */
export const contentTypeOf = async (file: Buffer) =>
  (await fileTypeFromBuffer(file).catch(() => undefined))?.mime ?? '';

export async function cleanPhoto(services: Services, file: Buffer): Promise<CleanPhoto> {
  if (!PHOTO_TYPES.test(await contentTypeOf(file))) {
    throw new Refused(
      415,
      'not_a_photo',
      'That file is not a photo. Use a JPEG, PNG, HEIC, WebP or AVIF picture.',
    );
  }
  const { autoOrient, compression } = await sharp(file, { limitInputPixels: false })
    .metadata()
    .catch(refuseAsDamaged);
  const { width, height } = autoOrient;
  if (width * height > UPLOAD_LIMITS.megapixels * 1e6) {
    throw new Refused(
      413,
      'too_many_pixels',
      `That photo is over the limit of ${UPLOAD_LIMITS.megapixels} megapixels.`,
    );
  }
  const isHeic = compression === 'hevc';
  const queue = (isHeic ? heicQueue : imageQueue).of(services);
  if (queue.pendingCount >= MOST_WAITING)
    throw tooMany('The server is busy with photos. Try again in a moment.', 3);
  return queue(async () =>
    reencode(
      isHeic ? await openHeic(services, file) : () => sharp(file, { failOn: 'error' }).autoOrient(),
      height > width * LONG_SCREENSHOT.tallerThan,
    ),
  ).catch(refuseAsDamaged);
}
