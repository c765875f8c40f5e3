import type { StockReason } from '@market/contract';
import { and, eq } from 'drizzle-orm';
import { onlyRow } from '../../platform/db/database';
import { conflict, found, invalid } from '../../platform/http/refusals';
import type { Work } from '../../platform/work';
import { users } from '../accounts';
import { presentPerson } from './people';
import { moderators, stockReasons } from './tables';

const MOST_STOCK_REASONS = 200;
type Wording = Omit<StockReason, 'id'>;

export async function staffProfile(work: Work, moderatorId: string) {
  const [named] = await work.db
    .select({ user: users })
    .from(moderators)
    .innerJoin(users, eq(users.id, moderators.personalUserId))
    .where(eq(moderators.userId, moderatorId));
  return { personalAccount: named ? presentPerson(named.user, work.now) : null };
}

export async function namePersonalAccount(work: Work, moderatorId: string, email: string) {
  const [personal] = await work.db
    .select({ personalUserId: users.id })
    .from(users)
    .where(and(eq(users.email, email), eq(users.role, 'neighbor')));
  if (!personal) throw invalid({ personalEmail: 'No neighbor’s account has that email address' });
  await work.db.update(moderators).set(personal).where(eq(moderators.userId, moderatorId));
  return staffProfile(work, moderatorId);
}

export const listStockReasons = ({ db }: Work) =>
  db.select().from(stockReasons).orderBy(stockReasons.position);

export async function addStockReason({ db }: Work, wording: Wording) {
  if ((await db.$count(stockReasons)) >= MOST_STOCK_REASONS)
    throw conflict('too_many_reasons', `There can be ${MOST_STOCK_REASONS} stock reasons. Delete one first.`);
  return onlyRow(await db.insert(stockReasons).values(wording).returning());
}

export async function updateStockReason({ db }: Work, id: string, wording: Wording) {
  const [reason] = await db.update(stockReasons).set(wording).where(eq(stockReasons.id, id)).returning();
  return found(reason, 'reason');
}

export const deleteStockReason = ({ db }: Work, id: string) =>
  db.delete(stockReasons).where(eq(stockReasons.id, id));
