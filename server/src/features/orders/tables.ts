import { CANCEL_CAUSES, ORDER_MODES, ORDER_STATUSES, type OrderLine } from '@market/contract';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { createdAt, instant, primaryId } from '../../platform/db/columns';
import { mentionsUser } from '../accounts/tables';
import { markets } from '../markets/tables';

/** An order outlives either party. The buyer's pin is never stored. */
export const orders = pgTable(
  'orders',
  {
    id: primaryId(),
    marketId: uuid().references(() => markets.id, { onDelete: 'set null' }),
    marketName: text().notNull(),
    sellerId: mentionsUser(),
    buyerId: mentionsUser(),
    lines: jsonb().$type<OrderLine[]>().notNull(),
    mode: text({ enum: ORDER_MODES }).notNull(),
    spotId: uuid(),
    spotLabel: text().notNull(),
    timeZone: text().notNull(),
    pickupWindowStart: instant(),
    pickupWindowEnd: instant(),
    /** Set when the window is a Drop's, and outside the spot's hours. */
    dropId: uuid(),
    deliveryAddress: text(),
    deliveryZip: text(),
    deliveryDistanceMi: integer(),
    deliveryFeeCents: integer().notNull(),
    totalCents: integer().notNull(),
    status: text({ enum: ORDER_STATUSES }).notNull(),
    cancelCause: text({ enum: CANCEL_CAUSES }),
    /** From a new account, to a seller who holds those back. It raises no alert until she accepts it. */
    held: boolean().notNull(),
    threadId: uuid(),
    createdAt: createdAt(),
  },
  (table) => [
    index().on(table.marketId),
    index().on(table.buyerId, table.createdAt, table.id),
    index().on(table.sellerId, table.createdAt, table.id),
    index('orders_open')
      .on(table.sellerId, table.createdAt, table.id)
      .where(sql`status in ('requested', 'accepted')`),
    index('orders_lapsing')
      .on(table.pickupWindowEnd)
      .where(sql`status = 'requested'`),
  ],
);

export type OrderRow = typeof orders.$inferSelect;

/** The units of each listing that an order needs, with Baskets unpacked. */
export const orderGoods = pgTable(
  'order_goods',
  {
    orderId: uuid()
      .notNull()
      .references(() => orders.id, { onDelete: 'cascade' }),
    /** No foreign key: those who bought a listing can be warned about it after it is deleted. */
    listingId: uuid().notNull(),
    units: integer().notNull(),
    /** Whether acceptance took them. It takes nothing from a listing whose stock is not tracked. */
    taken: boolean().notNull().default(false),
  },
  (table) => [primaryKey({ columns: [table.orderId, table.listingId] }), index().on(table.listingId)],
);
