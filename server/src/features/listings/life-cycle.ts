import { LISTING_LIMITS, type ListingStatus } from '@market/contract';
import { addHours } from 'date-fns';
import { conflict } from '../../platform/http/refusals';
import type { ListingRow } from './row';

export type LifeState = Pick<
  ListingRow,
  'status' | 'statusReason' | 'soldOut' | 'needsApproval' | 'quantity' | 'publishedAt' | 'expiresAt'
>;

export type LifeStep =
  /** Posted or reworded. `flag` is why screening holds it, if it does. */
  | { kind: 'submit'; flag: string | undefined }
  | { kind: 'count'; quantity: number | null }
  /** An order took stock, or gave it back. */
  | { kind: 'adjust'; by: number }
  | { kind: 'sell_out' }
  | { kind: 'restock'; quantity?: number | null }
  | { kind: 'renew' }
  | { kind: 'expire' }
  /** Also undoes a rejection or a removal. */
  | { kind: 'approve' }
  | { kind: 'reject' | 'remove'; reason: string }
  /** Back to review, as when its permit expires or a decision is reversed. */
  | { kind: 'recall'; reason: string };

const HELD = ['pending_review', 'rejected', 'removed'] as const;
export const isHeld = (status: ListingStatus) => HELD.some((held) => held === status);

/** A listing is expired from the moment it runs out, whether or not a sweep has stored that. */
export function statusAt(
  { status, soldOut, expiresAt }: Pick<LifeState, 'status' | 'soldOut' | 'expiresAt'>,
  now: Date,
): ListingStatus {
  if (isHeld(status)) return status;
  if (expiresAt && expiresAt <= now) return 'expired';
  return soldOut ? 'sold_out' : 'active';
}

const fullLife = (now: Date) => addHours(now, LISTING_LIMITS.lifeDays * 24);
const stock = (quantity: number | null) => ({ quantity, soldOut: quantity === 0 });

function goLive({ publishedAt, expiresAt }: LifeState, now: Date): Partial<LifeState> {
  const life = expiresAt && expiresAt > now ? expiresAt : fullLife(now);
  return {
    status: 'active',
    statusReason: null,
    needsApproval: false,
    publishedAt: publishedAt ?? now,
    expiresAt: life,
  };
}

function requireNotHeld({ status }: LifeState) {
  if (status === 'pending_review') throw conflict('in_review', 'This listing is waiting for review.');
  if (isHeld(status)) throw conflict('taken_down', `This listing was ${status} by a moderator.`);
}

function changesFor(state: LifeState, step: LifeStep, now: Date): Partial<LifeState> {
  switch (step.kind) {
    case 'submit':
      if (state.status === 'removed') requireNotHeld(state);
      if (step.flag || state.needsApproval)
        return { status: 'pending_review', statusReason: step.flag ?? 'It was changed after a review.' };
      return state.status === 'draft' || state.status === 'pending_review' ? goLive(state, now) : {};
    case 'count':
      return step.quantity === state.quantity ? {} : stock(step.quantity);
    case 'adjust':
      if (state.quantity === null) return {};
      if (state.quantity + step.by < 0) throw conflict('not_enough', `Only ${state.quantity} left.`);
      return stock(state.quantity + step.by);
    case 'sell_out':
      requireNotHeld(state);
      return { soldOut: true, quantity: state.quantity === null ? null : 0 };
    case 'restock':
      requireNotHeld(state);
      return {
        ...goLive(state, now),
        ...stock(step.quantity === undefined ? state.quantity || null : step.quantity),
      };
    case 'renew':
      requireNotHeld(state);
      return { expiresAt: fullLife(now) };
    case 'expire':
      return {};
    case 'approve':
      // Undoing a removal restores the old expiry; only a review's wait earns a new 30 days.
      return {
        ...goLive(state, now),
        ...(state.status === 'removed' && state.expiresAt && { expiresAt: state.expiresAt }),
      };
    case 'reject':
      return { status: 'rejected', statusReason: step.reason, needsApproval: true };
    case 'remove':
      return { status: 'removed', statusReason: step.reason, needsApproval: true };
    case 'recall':
      return { status: 'pending_review', statusReason: step.reason, needsApproval: true };
  }
}

/** The one place where a listing's status is decided. */
export function afterStep<State extends LifeState>(state: State, step: LifeStep, now: Date): State {
  const next = { ...state, ...changesFor(state, step, now) };
  return { ...next, status: statusAt(next, now) };
}
