export const ordersApi = {};

export interface OrderEvents {
  'order.updated': { id: string; status: string };
}
