import { z } from 'zod';
import { Neighbor } from './accounts';
import { CATEGORY_IDS } from './categories';
import { endpoint, pageOf } from './endpoint';
import { Cents, Day, Id, IdParam, Instant, MediaKey, PageQuery, typedLine, typedText } from './fields';

export const LISTING_TYPES = ['sell', 'free', 'trade', 'wanted', 'plot'] as const;
export type ListingType = (typeof LISTING_TYPES)[number];
export const LISTING_STATUSES = [
  'draft',
  'pending_review',
  'active',
  'sold_out',
  'expired',
  'rejected',
  'removed',
] as const;
export type ListingStatus = (typeof LISTING_STATUSES)[number];

export const LISTING_LIMITS = { photos: 8, lifeDays: 30, expiringSoonDays: 3, perAccount: 10_000 } as const;
export const RADIUS_STEPS_MI = [1, 5, 10, 25, 50, 100] as const;

export const CategoryChoice = z.enum(CATEGORY_IDS, 'Choose a category');

export const Listing = z.object({
  id: Id,
  ownerId: Id,
  owner: Neighbor,
  marketId: Id,
  marketName: z.string(),
  type: z.enum(LISTING_TYPES),
  title: z.string(),
  description: z.string(),
  categoryId: CategoryChoice,
  priceCents: z.int().nullable(),
  unit: z.string().nullable(),
  /** Null when stock is not tracked. */
  quantity: z.int().nullable(),
  photos: z.array(MediaKey),
  /** A BlurHash of the first photo. */
  placeholder: z.string().nullable(),
  ingredients: z.string().nullable(),
  allergens: z.string().nullable(),
  plotSizeSqft: z.int().nullable(),
  availableFrom: z.string().nullable(),
  availableUntil: z.string().nullable(),
  plotTerms: z.string().nullable(),
  pickupSpotId: Id,
  area: z.string(),
  approxLat: z.number(),
  approxLng: z.number(),
  /** Null when the viewer shares no location. */
  distanceMi: z.number().nullable(),
  status: z.enum(LISTING_STATUSES),
  /** Why it waits, or was rejected or removed. Null for all but its owner and staff. */
  statusReason: z.string().nullable(),
  /** Empty for all but its owner and staff. */
  permitIds: z.array(Id),
  /** Rises with every change. */
  version: z.int(),
  publishedAt: Instant.nullable(),
  expiresAt: Instant.nullable(),
  createdAt: Instant,
});
export type Listing = z.infer<typeof Listing>;

const Quantity = z
  .int('Enter a whole number')
  .min(0, 'Quantity cannot be negative')
  .max(100_000, 'Quantity can be 100,000 at most');

/** Each field's own rules. `missingForType` adds those that depend on the type. */
export const ListingFields = z.object({
  type: z.enum(LISTING_TYPES, 'Choose a type'),
  title: typedLine('The title', 80, 3),
  description: typedText('The description', 2000).optional(),
  categoryId: CategoryChoice,
  priceCents: Cents.nullish(),
  unit: typedLine('The unit', 30).nullish(),
  quantity: Quantity.nullish(),
  photos: z.array(MediaKey).max(LISTING_LIMITS.photos, 'A listing can have 8 photos at most').optional(),
  ingredients: typedText('Ingredients', 1000).nullish(),
  allergens: typedLine('Allergens', 300).nullish(),
  plotSizeSqft: z
    .int('Enter whole square feet')
    .min(1, 'Enter the size')
    .max(10_000_000, 'That plot is too large')
    .nullish(),
  availableFrom: Day.nullish(),
  availableUntil: Day.nullish(),
  plotTerms: typedText('The terms', 1000).nullish(),
  /** Defaults to your first spot. */
  pickupSpotId: Id.optional(),
  permitIds: z.array(Id).max(5, 'A listing can have 5 permits at most').optional(),
});
export type ListingFields = z.infer<typeof ListingFields>;

/** What a listing of this type still needs, as a message by field. */
export function missingForType(fields: Partial<ListingFields>): Partial<Record<keyof ListingFields, string>> {
  const { type, priceCents, unit, plotSizeSqft, availableFrom, availableUntil, plotTerms } = fields;
  if (type === 'sell') {
    return {
      ...(!priceCents && {
        priceCents: priceCents === 0 ? 'Enter a price, or share it free' : 'Enter a price',
      }),
      ...(!unit && { unit: 'Enter a unit, such as lb or dozen' }),
    };
  }
  if (type !== 'plot') return {};
  const endsFirst = availableFrom && availableUntil && availableUntil < availableFrom;
  return {
    ...(!plotSizeSqft && { plotSizeSqft: 'Enter the size in square feet' }),
    ...(!availableFrom && { availableFrom: 'Choose the first day' }),
    ...(!availableUntil && { availableUntil: 'Choose the last day' }),
    ...(endsFirst && { availableUntil: 'The last day cannot come before the first' }),
    ...(!plotTerms && { plotTerms: 'Describe the terms' }),
  };
}

export const NewListing = ListingFields.superRefine((fields, context) => {
  for (const [field, message] of Object.entries(missingForType(fields))) {
    context.addIssue({ code: 'custom', path: [field], message });
  }
});

/** An approval covers these fields, so changing one is screened again. */
export const REVIEWED_FIELDS = [
  'title',
  'description',
  'ingredients',
  'allergens',
  'plotTerms',
  'unit',
  'photos',
  'categoryId',
  'permitIds',
] as const;

export const Permit = z.object({
  id: Id,
  ownerId: Id,
  fileKey: MediaKey,
  contentType: z.enum(['image/jpeg', 'application/pdf']),
  categoryId: CategoryChoice,
  expiresOn: z.string().nullable(),
  createdAt: Instant,
});
export type Permit = z.infer<typeof Permit>;

export const FeedFilters = z.object({
  q: typedLine('The search', 200).optional(),
  type: z.enum(LISTING_TYPES).optional(),
  categoryId: CategoryChoice.optional(),
  /** None means nationwide. */
  radiusMi: z.coerce.number<number>().positive().max(12_500).optional(),
});
export type FeedFilters = z.infer<typeof FeedFilters>;

const degrees = (limit: number) => z.coerce.number<number>().min(-limit).max(limit);
const Bounds = z.object({ south: degrees(90), north: degrees(90), west: degrees(180), east: degrees(180) });

export const MOST_COUNTED_IN_PIN = 100;

/** One spot, or several that are too close to tell apart at this zoom. */
export const MapPin = z.object({
  lat: z.number(),
  lng: z.number(),
  /** Stops at MOST_COUNTED_IN_PIN. */
  count: z.int(),
  /** The commonest type here, for the color. */
  type: z.enum(LISTING_TYPES),
  /** Set when all are at one spot: list them with `GET /listings?spotId=`. Otherwise zoom to `bounds`, or list by them. */
  spotId: Id.nullable(),
  bounds: z.object({ south: z.number(), west: z.number(), north: z.number(), east: z.number() }),
});
export type MapPin = z.infer<typeof MapPin>;

export const SHELVES = ['all', 'active', 'expiring', 'sold_out', 'expired', 'review'] as const;

const onListing = { access: 'neighbor', params: IdParam, reply: Listing } as const;

export const listingsApi = {
  listCategories: endpoint({
    method: 'GET',
    path: '/categories',
    summary: 'List the categories',
    access: 'public',
    reply: pageOf(
      z.object({
        id: CategoryChoice,
        name: z.string(),
        synonyms: z.array(z.string()),
        regulated: z.boolean(),
      }),
    ),
  }),
  browseListings: endpoint({
    method: 'GET',
    path: '/listings',
    summary: 'Browse listings on offer: nearest first, or newest first without a location',
    access: 'viewer',
    query: FeedFilters.extend({
      ...PageQuery.shape,
      ...Bounds.partial().shape,
      spotId: Id.optional(),
      marketId: Id.optional(),
    }),
    reply: pageOf(Listing),
  }),
  mapListings: endpoint({
    method: 'GET',
    path: '/map',
    summary: 'Pins for the listings in view, at most 200',
    access: 'viewer',
    query: FeedFilters.extend(Bounds.shape),
    reply: pageOf(MapPin),
  }),
  listOwnListings: endpoint({
    method: 'GET',
    path: '/me/listings',
    summary: 'List your own listings, newest first. `review` holds the waiting, rejected and removed',
    access: 'neighbor',
    query: PageQuery.extend({ shelf: z.enum(SHELVES).default('all') }),
    reply: pageOf(Listing),
  }),
  createListing: endpoint({
    method: 'POST',
    path: '/listings',
    summary: 'Publish a listing, or send it to review',
    access: 'neighbor',
    body: NewListing,
    reply: Listing,
  }),
  getListing: endpoint({
    ...onListing,
    method: 'GET',
    path: '/listings/:id',
    summary: 'Read a listing',
    access: 'viewer',
  }),
  updateListing: endpoint({
    ...onListing,
    method: 'PATCH',
    path: '/listings/:id',
    summary: 'Edit a listing. `status` marks it sold out or restocks it; editing a rejected one resubmits it',
    body: ListingFields.partial().extend({ status: z.enum(['active', 'sold_out']).optional() }),
  }),
  renewListing: endpoint({
    ...onListing,
    method: 'POST',
    path: '/listings/:id/renew',
    summary: 'Give a listing 30 days from now',
  }),
  deleteListing: endpoint({
    method: 'DELETE',
    path: '/listings/:id',
    summary: 'Delete a listing',
    access: 'neighbor',
    params: IdParam,
  }),
  uploadPermit: endpoint({
    method: 'POST',
    path: '/permits',
    summary: 'Store a permit, as a photo or PDF',
    access: 'neighbor',
    rate: 'upload',
    form: z.object({ categoryId: CategoryChoice, expiresOn: z.union([Day, z.literal('')]).optional() }),
    reply: Permit,
  }),
  listPermits: endpoint({
    method: 'GET',
    path: '/permits',
    summary: 'List your permits',
    access: 'neighbor',
    reply: pageOf(Permit),
  }),
};

export interface ListingEvents {
  'listing.status': { id: string; status: ListingStatus };
}
