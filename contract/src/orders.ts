import { z } from 'zod';
import { endpoint, pageOf } from './endpoint';
import { Id, IdParam, Instant, InstantInput, Latitude, Longitude, PageQuery, typedLine, Zip } from './fields';

export const ORDER_STATUSES = ['requested', 'accepted', 'declined', 'completed', 'cancelled'] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

export const ORDER_MODES = ['pickup', 'delivery'] as const;
export type OrderMode = (typeof ORDER_MODES)[number];

/** Who or what cancelled an order. A block reads as the blocker's side, so that it gives nothing away. */
export const CANCEL_CAUSES = [
  'buyer',
  'seller',
  'window_passed',
  'listing_ended',
  'drop_changed',
  'account_closed',
] as const;
export type CancelCause = (typeof CANCEL_CAUSES)[number];

export const ORDER_TRAYS = ['waiting', 'accepted', 'past'] as const;
export type OrderTray = (typeof ORDER_TRAYS)[number];

export const ORDER_LIMITS = { lines: 50, qty: 999, waitingPerMarket: 50, daysAhead: 366 } as const;

/** As it was when the order was sent. */
export const OrderLine = z.object({
  listingId: Id.optional(),
  basketId: Id.optional(),
  qty: z.int(),
  title: z.string(),
  unit: z.string().nullable(),
  priceCents: z.int(),
  /** The titles in a Basket. */
  contents: z.array(z.string()),
});
export type OrderLine = z.infer<typeof OrderLine>;

/** The id is null once the account is deleted. */
const Party = z.object({ id: Id.nullable(), displayName: z.string() });

export const Order = z.object({
  id: Id,
  /** The caller's side. */
  role: z.enum(['buyer', 'seller']),
  marketId: Id.nullable(),
  marketName: z.string(),
  seller: Party,
  buyerId: Id.nullable(),
  buyer: Party.extend({ joinedAt: Instant.nullable() }),
  lines: z.array(OrderLine),
  mode: z.enum(ORDER_MODES),
  spotLabel: z.string(),
  /** The spot's zone, in which the window is shown. */
  timeZone: z.string(),
  /** Null for a delivery, and at a spot with no hours, where the two agree on a time in the thread. */
  pickupWindowStart: Instant.nullable(),
  pickupWindowEnd: Instant.nullable(),
  /** Only for the buyer, and only while the order is open. */
  deliveryAddress: z.string().optional(),
  deliveryZip: z.string().nullable(),
  /** Whole miles between public points. */
  deliveryDistanceMi: z.int().nullable(),
  deliveryFeeCents: z.int(),
  totalCents: z.int(),
  status: z.enum(ORDER_STATUSES),
  cancelCause: z.enum(CANCEL_CAUSES).nullable(),
  threadId: Id.nullable(),
  createdAt: Instant,
});
export type Order = z.infer<typeof Order>;

const WantedLine = z
  .object({
    listingId: Id.nullish(),
    basketId: Id.nullish(),
    qty: z
      .int('A quantity must be a whole number')
      .min(1, 'A quantity must be at least 1')
      .max(ORDER_LIMITS.qty, 'A quantity can be 999 at most'),
  })
  .refine((line) => !line.listingId !== !line.basketId, 'Each line names one listing or one Basket');

export const DeliveryFields = z.object({
  address: typedLine('The address', 200, 1),
  zip: Zip,
  lat: Latitude.optional(),
  lng: Longitude.optional(),
});
export type DeliveryFields = z.infer<typeof DeliveryFields>;

export const addressWithZip = (address: string, zip: string) =>
  address.endsWith(zip) ? address : `${address}, ${zip}`;

export const OrderFields = z.object({
  marketId: Id,
  lines: z
    .array(WantedLine)
    .min(1, 'Choose at least one item')
    .max(ORDER_LIMITS.lines, 'An order can have 50 different items at most'),
  mode: z.enum(ORDER_MODES, 'Choose pickup or delivery'),
  pickupWindowStart: InstantInput.nullish(),
  pickupWindowEnd: InstantInput.nullish(),
  delivery: DeliveryFields.nullish(),
  /** The total that the buyer saw. If the server's differs, the order is refused. */
  expectedTotalCents: z.int().optional(),
});
export type OrderFields = z.infer<typeof OrderFields>;

const onOrder = { method: 'POST', access: 'neighbor', params: IdParam, reply: Order } as const;
const orderList = { method: 'GET', access: 'neighbor', reply: pageOf(Order) } as const;

export const ordersApi = {
  createOrder: endpoint({
    method: 'POST',
    path: '/orders',
    summary: 'Order from a Market. Nothing is reserved until the seller accepts',
    access: 'neighbor',
    rate: 'outreach',
    body: OrderFields,
    reply: Order,
  }),
  listOrders: endpoint({
    ...orderList,
    path: '/orders',
    summary: 'List the orders that you sent, newest first',
    query: PageQuery,
  }),
  listIncomingOrders: endpoint({
    ...orderList,
    path: '/me/market/orders',
    summary: "List your Market's orders, newest first",
    query: PageQuery.extend({ tray: z.enum(ORDER_TRAYS).default('waiting') }),
  }),
  getOrder: endpoint({ ...onOrder, method: 'GET', path: '/orders/:id', summary: 'Read an order' }),
  acceptOrder: endpoint({
    ...onOrder,
    path: '/orders/:id/accept',
    summary: 'Accept an order, which takes the stock and opens a conversation',
  }),
  declineOrder: endpoint({ ...onOrder, path: '/orders/:id/decline', summary: 'Decline an order' }),
  completeOrder: endpoint({
    ...onOrder,
    path: '/orders/:id/complete',
    summary: 'Complete an accepted order, which enters the sale in your Notebook',
  }),
  cancelOrder: endpoint({
    ...onOrder,
    path: '/orders/:id/cancel',
    summary: 'Cancel an open order from either side, which returns its stock',
  }),
};

export interface OrderEvents {
  'order.updated': { id: string; status: OrderStatus; threadId: string | null };
}
