import { api } from '@market/contract';
import { route, slowRoute } from '../../platform/http/route';
import {
  awaitConfirmation,
  chooseAlerts,
  confirmEmail,
  mailConfirmation,
  settingsOf,
  unsubscribe,
} from './alert-settings';
import { inboxPage, markRead, unreadUpdates } from './inbox';

export const routes = [
  route(api.listUpdates, (work, { user, query }) => inboxPage(work, user, query.cursor)),
  route(api.getUnreadUpdates, (work, { user }) => unreadUpdates(work, user)),
  route(api.markUpdatesRead, (work, { user, body }) => markRead(work, user, body.ids)),
  route(api.getAlertSettings, (work, { user }) => settingsOf(work, user.id)),
  route(api.updateAlertSettings, (work, { user, body }) => chooseAlerts(work, user.id, body)),
  slowRoute(
    api.requestEmailConfirmation,
    (work, { user }) => mailConfirmation(work, user.id),
    (work, { user }, token) => awaitConfirmation(work, user.id, token),
  ),
  route(api.confirmEmail, (work, { params }) => confirmEmail(work, params.token)),
  route(api.unsubscribeFromEmail, (work, { params }) => unsubscribe(work, params.token)),
];
