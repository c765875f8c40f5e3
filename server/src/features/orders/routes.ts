import { api } from '@market/contract';
import { route } from '../../platform/http/route';
import { incomingOrders, orderSeenBy, sentOrders } from './reading';
import { sendOrder } from './sending';
import { acceptOrder, cancelOrder, completeOrder, declineOrder } from './steps';

export const routes = [
  route(api.createOrder, (work, { user, body }) => sendOrder(work, user, body)),
  route(api.listOrders, (work, { user, query }) => sentOrders(work, user.id, query.cursor)),
  route(api.listIncomingOrders, (work, { user, query }) =>
    incomingOrders(work, user.id, query.tray, query.cursor),
  ),
  route(api.getOrder, (work, { user, params }) => orderSeenBy(work, user.id, params.id)),
  route(api.acceptOrder, (work, { user, params }) => acceptOrder(work, user, params.id)),
  route(api.declineOrder, (work, { user, params }) => declineOrder(work, user, params.id)),
  route(api.completeOrder, (work, { user, params }) => completeOrder(work, user, params.id)),
  route(api.cancelOrder, (work, { user, params }) => cancelOrder(work, user, params.id)),
];
