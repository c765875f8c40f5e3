import { api, type Order } from '@market/contract';
import { setCached } from '@/api';

export const ORDER_READS = [api.getOrder, api.listOrders, api.listIncomingOrders];

export const cacheOrder = (order: Order) => setCached(api.getOrder, { params: { id: order.id } }, order);
