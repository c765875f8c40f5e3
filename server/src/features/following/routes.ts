import { api } from '@market/contract';
import { route } from '../../platform/http/route';
import { markSeen } from './follows';
import { listingsOfUpdate } from './market-updates';
import { askForRestockAlert, cancelRestockAlert, restockAlertOf } from './restock-alerts';
import { followedDrops, followedListings } from './view';

export const routes = [
  route(api.listFollowedListings, (work, { user, query }) => followedListings(work, user, query.cursor)),
  route(api.listFollowedDrops, (work, { user, query }) => followedDrops(work, user, query.cursor)),
  route(api.markFollowedSeen, (work, { user, body }) => markSeen(work, user.id, body)),
  route(api.listUpdateListings, (work, { user, params, query }) =>
    listingsOfUpdate(work, user, params.id, query.cursor),
  ),
  route(api.getRestockAlert, (work, { user, params }) => restockAlertOf(work, user, params.id)),
  route(api.askForRestockAlert, (work, { user, params }) => askForRestockAlert(work, user, params.id)),
  route(api.cancelRestockAlert, (work, { user, params }) => cancelRestockAlert(work, user, params.id)),
];
