import { z } from 'zod';
import { endpoint } from './endpoint';
import { MediaKey } from './fields';

export const UPLOAD_LIMITS = { megabytes: 25, megapixels: 65, longestStoredEdge: 2560 } as const;

/** A picture this much taller than it is wide keeps its length, so that a long shop page stays legible. */
export const LONG_SCREENSHOT = { tallerThan: 1.9, width: 1440, height: 12_000 } as const;

export const mediaApi = {
  uploadPhoto: endpoint({
    method: 'POST',
    path: '/media',
    summary: 'Store a photo, upright and without metadata',
    access: 'neighbor',
    rate: 'upload',
    form: z.object({}),
    reply: z.object({ key: MediaKey, width: z.int(), height: z.int(), placeholder: z.string() }),
  }),
  getPhoto: endpoint({
    method: 'GET',
    path: '/media/:key',
    summary: 'Fetch a stored photo, uncropped, as JPEG',
    access: 'account',
    rate: 'image',
    params: z.object({ key: MediaKey }),
    query: z.object({ size: z.enum(['feed', 'detail']).default('detail') }),
    download: true,
  }),
};
