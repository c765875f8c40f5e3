import { Id } from '@market/contract';
import { z } from 'zod';
import { CHANGE_KINDS } from './understanding/examples';

/**
 * A request that the assistant has asked about. The app holds it, so the server keeps no chat. It can only
 * ever lead to a proposal about the caller's own listings.
 */
const Pending = z.object({
  intent: z.enum([...CHANGE_KINDS, 'pricing']),
  wording: z.string(),
  /** Empty when any listing could be meant. */
  listingIds: z.array(Id),
  wantsFigure: z.boolean().optional(),
});
export type Pending = z.infer<typeof Pending>;

export const writePending = (pending: Pending) => JSON.stringify(pending);

/** One that cannot be read is forgotten, and the message stands alone. */
export function readPending(text: string | undefined): Pending | undefined {
  try {
    return Pending.parse(JSON.parse(text ?? ''));
  } catch {
    return undefined;
  }
}
