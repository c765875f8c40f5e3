import { api } from '@market/contract';
import { route, slowRoute } from '../../platform/http/route';
import { keepFile, readStoredFile, stagePhoto } from './storage';
import { visibleMedia } from './uses';

export const routes = [
  slowRoute(
    api.uploadPhoto,
    (work, { file }) => stagePhoto(work, file),
    (work, { user }, staged) => keepFile(work, user.id, staged),
  ),

  route(api.getPhoto, async (work, { user, params, query }) => {
    const { key, contentType } = await visibleMedia(work, user, params.key);
    const isPdf = contentType === 'application/pdf';
    return {
      contentType,
      content: await readStoredFile(work, key, isPdf ? 'detail' : query.size),
      headers: {
        // Per token and short, so that a block, a seal or a change of account soon holds for cached pictures too.
        'cache-control': 'private, max-age=3600',
        vary: 'authorization',
        ...(isPdf && { 'content-disposition': 'attachment; filename="permit.pdf"' }),
      },
    };
  }),
];
