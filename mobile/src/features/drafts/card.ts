import type { AIDraft, CatalogueEntry, CategoryId, ListingType } from '@market/contract';
import type { PermitAttachment, Post, PostContent } from '@/features/outbox';

/** What the seller says that a card is. */
export interface Naming {
  item?: Omit<CatalogueEntry, 'otherNames'>;
  title?: string;
  /** Whether the picture is a price list, and so stays off the listing. Defaults to how the server saw it. */
  fromPriceList?: boolean;
}

export type Step =
  | { kind: 'shrink' | 'upload' | 'draft' | 'read-list' | 'discard' | 'restore' }
  | { kind: 'name'; naming: Naming }
  | { kind: 'post'; content: Omit<PostContent, 'draftId'> };

/** The id is also the idempotency key. */
export type Task = Step & { id: string };

/** What the seller has set herself. It lies over the draft, so no reply can overwrite it. */
export interface Edits {
  type?: ListingType;
  title?: string;
  variety?: string;
  description?: string;
  categoryId?: CategoryId;
  /** As typed. */
  price?: string;
  unit?: string;
  /** As typed. */
  quantity?: string;
  ingredients?: string;
  allergens?: string;
  sameRecipe?: boolean;
  restock?: boolean;
  pickupSpotId?: string;
  /** A new permit on the device, and earlier ones. */
  permit?: PermitAttachment;
  permitIds?: string[];
  droppedPhotos?: string[];
  /** She agrees with an unsure draft. */
  confirmed?: boolean;
  /** She declined to merge it with like photos. */
  keptApart?: boolean;
}

export type TypedRow = Required<Pick<Edits, 'title' | 'price' | 'unit'>>;
export const BLANK_ROW: TypedRow = { title: '', price: '', unit: '' };
export const FIRST_ROWS = [BLANK_ROW, BLANK_ROW, BLANK_ROW];

/** One photo or product, from the moment it is picked until its listing is live. */
export interface DraftCard {
  id: string;
  order: number;
  /** The picture's name on the device. */
  file: string | null;
  shrunk: boolean;
  photoKey: string | null;
  /** Done one at a time, in order. */
  todo: Task[];
  /** Why the first task has to be tried again. */
  setback: string | null;
  /** Why it has stopped, until she taps Retry or "Write it myself". */
  failure: string | null;
  draft: AIDraft | null;
  seenAsList: boolean;
  /** Quick-entry rows, for a price list that could not be read. */
  rows: TypedRow[] | null;
  edits: Edits;
  ticked: boolean;
  /** Publish was tapped, so what is missing is pointed out. */
  checked: boolean;
  discarded: boolean;
  postId: string | null;
}

export const newCard = (start: Pick<DraftCard, 'id' | 'order'> & Partial<DraftCard>): DraftCard => ({
  file: null,
  shrunk: false,
  photoKey: null,
  todo: [],
  setback: null,
  failure: null,
  draft: null,
  seenAsList: false,
  rows: null,
  edits: {},
  ticked: false,
  checked: false,
  discarded: false,
  postId: null,
  ...start,
});

/** It takes the draft's id, so that two tabs make the same card. */
export const cardForDraft = (draft: AIDraft, order: number) => newCard({ id: draft.id, order, draft });

export const awaits = (card: DraftCard, ...kinds: Task['kind'][]) =>
  card.todo.some(({ kind }) => kinds.includes(kind));

/** Her latest naming that the server has yet to answer. */
export const pendingNaming = ({ todo }: DraftCard) =>
  todo.flatMap((task) => (task.kind === 'name' ? task.naming : [])).at(-1);

/** A photo that was discarded before it went up stays on the device. */
export function nextTask({ todo, failure, discarded, photoKey, draft }: DraftCard) {
  return failure || (discarded && !photoKey && !draft) ? undefined : todo[0];
}

export type Phase = 'working' | 'failed' | 'list' | 'open' | 'parked' | 'queued' | 'sent' | 'discarded';

export function phaseOf(card: DraftCard, post: Post | undefined): Phase {
  if (post?.state === 'sent') return 'sent';
  if (card.discarded) return 'discarded';
  if (post) return post.state;
  if (awaits(card, 'post')) return 'queued';
  if (card.failure) return 'failed';
  if (card.rows) return 'list';
  if (pendingNaming(card)) return 'open';
  if (awaits(card, 'draft', 'read-list')) return 'working';
  return card.draft ? 'open' : 'failed';
}

export const isEditable = (phase: Phase) => phase === 'open' || phase === 'parked';

/** Nothing more will happen to it, so it can be cleared away. */
export const isFinished = (card: DraftCard, phase: Phase) =>
  phase === 'sent' || (phase === 'discarded' && !nextTask(card));
