import { CHAT_LIMITS } from '@market/contract';
import { subHours } from 'date-fns';
import { and, eq, gt, lte } from 'drizzle-orm';
import { onlyRow } from '../../platform/db/database';
import { conflict, found } from '../../platform/http/refusals';
import { HOURLY, type Sweep } from '../../platform/sweeps';
import type { Trader, Work } from '../../platform/work';
import { editListing, lockListing, stepListing } from '../listings';
import type { Step } from './steps';
import { assistantActions as actions } from './tables';

const oldestKept = ({ now }: Work) => subHours(now, CHAT_LIMITS.actionLifeHours);

export const saveProposal = async (
  work: Work,
  ownerId: string,
  proposal: { steps: Step[]; summary: string },
) =>
  onlyRow(
    await work.db
      .insert(actions)
      .values({ ...proposal, ownerId, status: 'proposed', createdAt: work.now })
      .returning(),
  );

/** Its row lock lets only one answer through, however many arrive at once. */
async function answerOnce(work: Work, ownerId: string, id: string, status: 'confirmed' | 'cancelled') {
  const [row] = await work.db
    .select()
    .from(actions)
    .where(and(eq(actions.id, id), eq(actions.ownerId, ownerId), gt(actions.createdAt, oldestKept(work))))
    .for('update');
  const action = found(row, 'proposal');
  if (action.status !== 'proposed') {
    throw conflict(
      'already_answered',
      `This change was already ${action.status === 'confirmed' ? 'made' : 'canceled'}.`,
    );
  }
  await work.db.update(actions).set({ status }).where(eq(actions.id, id));
  return { ...action, status };
}

async function apply(work: Work, seller: Trader, step: Step) {
  const { id, version, title } = await lockListing(work, step.listingId, seller.id);
  if (version !== step.version) {
    throw conflict(
      'listing_changed',
      `${title} has changed since I proposed this, so I did nothing. Ask me again.`,
    );
  }
  if (step.kind === 'set_price') return editListing(work, seller, id, { priceCents: step.priceCents });
  if (step.kind === 'restock') return stepListing(work, id, { kind: 'restock', quantity: step.quantity });
  return stepListing(work, id, { kind: step.kind === 'renew' ? 'renew' : 'sell_out' });
}

export async function confirmAction(work: Work, seller: Trader, id: string) {
  const action = await answerOnce(work, seller.id, id, 'confirmed');
  for (const step of action.steps.toSorted((a, b) => (a.listingId < b.listingId ? -1 : 1)))
    await apply(work, seller, step);
  return action;
}

export const cancelAction = (work: Work, ownerId: string, id: string) =>
  answerOnce(work, ownerId, id, 'cancelled');

export const forgetOldActions: Sweep = {
  name: 'old proposals',
  schedule: HOURLY,
  run: (work) => work.db.delete(actions).where(lte(actions.createdAt, oldestKept(work))),
};
