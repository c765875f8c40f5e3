import {
  categoryOf,
  Day,
  ListingFields,
  missingForType,
  REVIEWED_FIELDS,
  type Listing,
  type ListingType,
} from '@market/contract';
import { z } from 'zod';
import type { LocalFile } from '@/api';
import type { AnyPhoto } from '@/features/media';

const Fields = ListingFields.extend({
  photos: z.custom<AnyPhoto[]>(),
  permitFile: z.custom<LocalFile | null>(),
  permitExpiresOn: Day.nullish(),
});
export type PostValues = z.infer<typeof Fields>;

export interface ComposedPost {
  fields: Omit<ListingFields, 'photos'>;
  photos: AnyPhoto[];
  permit?: { file: LocalFile; expiresOn?: string | null } | null;
}

export const BLANK_POST = {
  title: '',
  description: '',
  photos: [],
  priceCents: null,
  unit: '',
  quantity: null,
  ingredients: '',
  allergens: '',
  plotSizeSqft: null,
  availableFrom: null,
  availableUntil: null,
  plotTerms: '',
  permitIds: [],
  permitFile: null,
  permitExpiresOn: null,
} satisfies Partial<PostValues>;

export const takesPermit = ({ type, categoryId }: Partial<PostValues>) =>
  Boolean(categoryId && categoryOf(categoryId).regulated) && type !== 'wanted';

/** What was typed for another type stays in the form, but is neither checked nor sent. */
function shownValues(values: PostValues): PostValues {
  return {
    ...values,
    ...(values.type !== 'sell' && { priceCents: null }),
    ...(values.type === 'plot'
      ? { quantity: null, unit: null }
      : { plotSizeSqft: null, availableFrom: null, availableUntil: null, plotTerms: null }),
    ...(!takesPermit(values) && { permitFile: null }),
    ...(!(takesPermit(values) && values.permitFile) && { permitExpiresOn: null }),
  };
}

/** The contract's rules. Those of the type run even when a field has failed, so that every error shows at once. */
export const PostRules = z.custom<PostValues>().transform((typed, context) => {
  const values = shownValues(typed);
  const { data, error } = Fields.safeParse(values);
  for (const { path, message } of error?.issues ?? []) context.addIssue({ code: 'custom', path, message });
  for (const [field, message] of Object.entries(missingForType({ ...(data ?? values), photos: [] }))) {
    context.addIssue({ code: 'custom', path: [field], message });
  }
  return data ?? z.NEVER;
});

export const composedOf = ({ photos, permitFile, permitExpiresOn, ...fields }: PostValues): ComposedPost => ({
  fields,
  photos,
  permit: permitFile && { file: permitFile, expiresOn: permitExpiresOn },
});

export const valuesOfComposed = ({ fields, photos, permit }: ComposedPost): PostValues => ({
  ...BLANK_POST,
  ...fields,
  photos,
  permitFile: permit?.file ?? null,
  permitExpiresOn: permit?.expiresOn ?? null,
});

export const valuesOfListing = (listing: Listing): PostValues => ({
  ...BLANK_POST,
  ...Object.fromEntries(
    Object.entries(listing).filter(([name, value]) => name in Fields.shape && value !== null),
  ),
  type: listing.type,
  categoryId: listing.categoryId,
});

/** The fields that a link may fill in. Any that makes no sense is left out. */
export function valuesOfLink({
  type,
  title,
  description,
  categoryId,
  photos,
}: Record<string, string | string[] | undefined>): Partial<PostValues> {
  const { shape } = ListingFields;
  const given = {
    type: shape.type.safeParse(type).data,
    title: z.string().safeParse(title).data,
    description: z.string().safeParse(description).data,
    categoryId: shape.categoryId.safeParse(categoryId).data,
    photos: shape.photos.safeParse(photos && String(photos).split(',')).data,
  };
  return Object.fromEntries(Object.entries(given).filter(([, value]) => value !== undefined));
}

const comparable = (value: unknown) => JSON.stringify(value === '' ? null : (value ?? null));

/** Only what differs is sent, so that an edit never undoes stock that an order took meanwhile. */
export const changesTo = <Values extends object>(listing: Listing, values: Values) =>
  Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) => comparable(value) !== comparable(listing[name as keyof Listing]),
    ),
  ) as Partial<Values>;

export function returnsToReview(listing: Listing, values: PostValues) {
  const changes = changesTo(listing, values);
  const reviewed = Boolean(values.permitFile) || REVIEWED_FIELDS.some((field) => field in changes);
  return listing.status !== 'pending_review' && reviewed && categoryOf(values.categoryId).regulated;
}

export const TITLE_EXAMPLES: Record<ListingType, string> = {
  sell: 'Heirloom tomatoes',
  free: 'Extra zucchini',
  trade: 'Basil for your herbs',
  wanted: 'Rhubarb crowns',
  plot: 'Sunny raised bed',
};
