import { api } from '@market/contract';
import { route, slowRoute } from '../../platform/http/route';
import { readPictures, savePictures } from '../drafts';
import { cancelAction, confirmAction } from './actions';
import { considerMessage, replyWith } from './chat';

export const routes = [
  slowRoute(
    api.askAssistant,
    async (work, { user, body }) =>
      body.photoKeys?.length ? readPictures(work, user, body.photoKeys) : considerMessage(work, user, body),
    (work, { user }, read) =>
      Array.isArray(read) ? savePictures(work, user, read) : replyWith(work, user, read),
  ),
  route(api.confirmAction, (work, { user, params }) => confirmAction(work, user, params.id)),
  route(api.cancelAction, (work, { user, params }) => cancelAction(work, user.id, params.id)),
];
