import { z } from 'zod';
import { endpoint, pageOf } from './endpoint';
import { Cents, Id, IdParam, Instant, MediaKey, PageQuery, typedLine } from './fields';
import { CategoryChoice, LISTING_LIMITS, LISTING_STATUSES, Listing, ListingFields } from './listings';

export const DRAFT_LIMITS = { batch: 20, merged: LISTING_LIMITS.photos, alternatives: 3 } as const;

/** The codes with which `POST /ai/drafts` refuses. */
export const DRAFT_REFUSALS = {
  /** 422. Keep the photo, and offer Retry and "Write it myself". */
  noGoods: 'no_goods',
  /** 422. It is a screenshot or a sign: send it to `readPriceList`. */
  priceList: 'price_list',
  /** 422. The model failed or timed out on this photo. Offer the same as for `noGoods`. */
  failed: 'draft_failed',
  /** 429. The queue is full: retry. */
  busy: 'drafting_busy',
  /** 503. The model is on its way: retry. */
  loading: 'ai_loading',
  /** 503. The server cannot get the model. */
  unavailable: 'ai_unavailable',
} as const;
export const UNREADABLE_PHOTO = "Couldn't read this photo — try again";

/** The catalogue item behind "Mixed box". */
export const MIXED_BOX_ITEM_ID = 'mixed-box';

const ItemId = z.string('Choose an item').regex(/^[a-z0-9-]{1,80}$/, 'Choose an item from the list');
const VarietyName = typedLine('The variety', 40);

/** Enough to find an item by a few letters, and to fill in a card with no connection. */
export const CatalogueEntry = z.object({
  id: z.string(),
  title: z.string(),
  otherNames: z.array(z.string()),
  categoryId: CategoryChoice,
  description: z.string(),
  /** The usual one first. */
  units: z.array(z.string()),
  /** For the first unit. */
  guidePriceCents: z.int().nullable(),
});
export type CatalogueEntry = z.infer<typeof CatalogueEntry>;

export const PriceBasis = z.object({
  /** `guide` is a published figure, `estimate` is the catalogue's own, and `none` leaves the price blank. */
  source: z.enum(['own', 'nearby', 'guide', 'estimate', 'screenshot', 'none']),
  /** Fit to show: "5 neighbors ask $3–4". */
  label: z.string(),
});
export type PriceBasis = z.infer<typeof PriceBasis>;

export const AIDraft = z.object({
  id: Id,
  ownerId: Id,
  origin: z.enum(['photo', 'screenshot', 'written']),
  /** The picture that was read. A screenshot is never among `photos`, and is never published. */
  sourcePhotoKey: MediaKey.nullable(),
  /** What the listing will show, after crops and merges. May be empty. */
  photos: z.array(MediaKey),
  /** Null when it is no catalogue item. */
  itemId: z.string().nullable(),
  /** Empty while the seller has yet to write one. */
  title: z.string(),
  description: z.string(),
  categoryId: CategoryChoice,
  unit: z.string().nullable(),
  /** The item's usual units, to offer as choices. */
  units: z.array(z.string()),
  suggestedPriceCents: z.int().nullable(),
  priceBasis: PriceBasis,
  confidence: z.enum(['sure', 'unsure']),
  /** What an unsure card asks: "Zucchini or cucumbers?" */
  question: z.string().nullable(),
  /** Likeliest first. */
  alternatives: z.array(z.object({ itemId: z.string(), title: z.string(), categoryId: CategoryChoice })),
  /** Offer "Mixed box" and "Add another item from this photo". */
  mixedHarvest: z.boolean(),
  /** Your other open drafts whose photos are much like this one: suggest a merge. */
  likeDraftIds: z.array(Id),
  variety: z.string().nullable(),
  /** Varieties of this item that you have published, latest first. */
  varieties: z.array(
    z.object({ name: z.string(), priceCents: z.int().nullable(), unit: z.string().nullable() }),
  ),
  /** Your earlier listing of the same thing, which can be restocked in place of a duplicate. */
  remembered: z
    .object({
      listingId: Id,
      title: z.string(),
      status: z.enum(LISTING_STATUSES),
      canRestock: z.boolean(),
      /** Ask "Same recipe as last time?", and send these with Publish on a yes. The server never copies them. */
      recipe: z.object({ ingredients: z.string().nullable(), allergens: z.string().nullable() }).nullable(),
    })
    .nullable(),
  /** Ask for ingredients and allergens. */
  asksIngredients: z.boolean(),
  /** A jar or package: remind the seller that its label may show her address. */
  labelWarning: z.boolean(),
  /** Say before Publish that it will be reviewed, and take a permit. */
  regulated: z.boolean(),
  status: z.enum(['open', 'published', 'discarded']),
  listingId: Id.nullable(),
  createdAt: Instant,
});
export type AIDraft = z.infer<typeof AIDraft>;

/** What came of a screenshot or price list. */
export const PriceListReading = z.object({
  drafts: z.array(AIDraft),
  /** Its writing could not be read: open quick-entry rows beside the picture, and send each to `writeDraft`. */
  unreadable: z.boolean(),
});
export type PriceListReading = z.infer<typeof PriceListReading>;

const Fraction = z.number().min(0).max(1);
/** Part of a picture, in fractions of its width and height. */
export const CropBox = z
  .object({ left: Fraction, top: Fraction, width: Fraction, height: Fraction })
  .refine(({ width, height }) => width >= 0.02 && height >= 0.02, 'That crop is too small')
  .refine(
    ({ left, top, width, height }) => left + width <= 1.001 && top + height <= 1.001,
    'That crop runs off the photo',
  );
export type CropBox = z.infer<typeof CropBox>;

/** Any of these replaces the draft's own value. `type` defaults to `sell`. */
export const DraftOverrides = ListingFields.partial().extend({
  /** The item that the seller chose, if `reviseDraft` could not be reached. */
  itemId: ItemId.optional(),
  /** Goes in front of the title, unless the title holds it, and is remembered with its price. */
  variety: VarietyName.nullish(),
  /** Put the remembered listing back on offer, in place of a new one. */
  restock: z.boolean().optional(),
});
export type DraftOverrides = z.infer<typeof DraftOverrides>;

const onDraft = { method: 'POST', access: 'neighbor', params: IdParam, reply: AIDraft } as const;

export const draftsApi = {
  draftFromPhoto: endpoint({
    method: 'POST',
    path: '/ai/drafts',
    summary: 'Draft a listing from one photo',
    access: 'neighbor',
    body: z.object({ photoKey: MediaKey }),
    reply: AIDraft,
  }),
  writeDraft: endpoint({
    method: 'POST',
    path: '/ai/drafts/written',
    summary: 'Start a draft without the model: blank, as a catalogue item, or from a typed title and price',
    access: 'neighbor',
    body: z.object({
      photoKey: MediaKey.optional(),
      /** The picture is a price list, so it stays off the listing. */
      fromPriceList: z.boolean().optional(),
      itemId: ItemId.optional(),
      title: ListingFields.shape.title.optional(),
      priceCents: Cents.nullish(),
      unit: ListingFields.shape.unit,
    }),
    reply: AIDraft,
  }),
  readPriceList: endpoint({
    method: 'POST',
    path: '/ai/price-lists',
    summary: 'Read a picture as a price list, with one draft for each product',
    access: 'neighbor',
    body: z.object({
      photoKey: MediaKey,
      /** The card that was switched to "This is a price list". It is discarded. */
      replacesDraftId: Id.optional(),
    }),
    reply: PriceListReading,
  }),
  listDrafts: endpoint({
    method: 'GET',
    path: '/ai/drafts',
    summary: 'List your open drafts, newest first',
    access: 'neighbor',
    query: PageQuery,
    reply: pageOf(AIDraft),
  }),
  getDraft: endpoint({ ...onDraft, method: 'GET', path: '/ai/drafts/:id', summary: 'Read a draft' }),
  reviseDraft: endpoint({
    ...onDraft,
    path: '/ai/drafts/:id/revise',
    summary: 'Rewrite a draft as a catalogue item or as a typed title, or set its variety',
    body: z.object({
      itemId: ItemId.optional(),
      title: ListingFields.shape.title.optional(),
      variety: VarietyName.nullish(),
    }),
  }),
  cropDraft: endpoint({
    ...onDraft,
    path: '/ai/drafts/:id/crop',
    summary: 'Replace one of its photos by a part of it. Cropping the source replaces the first photo',
    body: z.object({ photoKey: MediaKey, box: CropBox }),
  }),
  mergeDrafts: endpoint({
    ...onDraft,
    path: '/ai/drafts/:id/merge',
    summary: "Add other drafts' photos to this one, and discard those drafts",
    body: z.object({
      draftIds: z
        .array(Id)
        .min(1, 'Choose another card to merge')
        .max(DRAFT_LIMITS.merged - 1, 'Up to 8 cards merge into one listing'),
    }),
  }),
  discardDraft: endpoint({ ...onDraft, path: '/ai/drafts/:id/discard', summary: 'Discard a draft' }),
  restoreDraft: endpoint({ ...onDraft, path: '/ai/drafts/:id/restore', summary: 'Undo a discard' }),
  publishDraft: endpoint({
    ...onDraft,
    path: '/ai/drafts/:id/publish',
    summary: 'Publish a draft. Publishing it again replies with the same listing',
    body: DraftOverrides.nullish(),
    reply: Listing,
  }),
  listCatalogue: endpoint({
    method: 'GET',
    path: '/ai/catalogue',
    summary: 'List every item that a draft can name, in one page',
    access: 'neighbor',
    reply: pageOf(CatalogueEntry),
  }),
};
