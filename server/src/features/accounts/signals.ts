import { defineSignal } from '../../platform/signals';
import type { users } from './tables';

export type User = typeof users.$inferSelect;

/** A listener may refuse it by throwing. */
export const accountCreated = defineSignal<User>();

/** One user blocked another. Listeners end what the two share. */
export const userBlocked = defineSignal<{ blockerId: string; blockedId: string }>();

/** Asked before a block. Each listener answers with a line for each thing that it would end. */
export const blockWouldEnd = defineSignal<{ blockerId: string; blockedId: string }, string[]>();

export const accountSuspended = defineSignal<{ userId: string }>();

/** Raised just before the user's row goes. Listeners do what foreign keys cannot: cancel, redact and tell others. */
export const accountLeaving = defineSignal<User>();
