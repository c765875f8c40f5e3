import { defineSignal } from '../../platform/signals';

export interface DigestLine {
  text: string;
  /** The app's route that it opens. */
  link: string;
}

/** Asks for a line about each conversation with messages, sent in (after, through], that this user has not read. */
export const unreadMessagesWanted = defineSignal<
  { userId: string; after: Date; through: Date },
  DigestLine[]
>();
