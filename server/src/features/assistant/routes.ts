import { api } from '@market/contract';
import { route, slowRoute } from '../../platform/http/route';
import { cancelAction, confirmAction } from './actions';
import { considerMessage, replyWith } from './chat';

export const routes = [
  slowRoute(
    api.askAssistant,
    (work, { user, body }) => considerMessage(work, user, body),
    (work, { user }, outcome) => replyWith(work, user, outcome),
  ),
  route(api.confirmAction, (work, { user, params }) => confirmAction(work, user, params.id)),
  route(api.cancelAction, (work, { user, params }) => cancelAction(work, user.id, params.id)),
];
