export const moderationApi = {};

export interface ModerationEvents {
  /** The account was suspended or restored. */
  'account.changed': Record<string, never>;
}
