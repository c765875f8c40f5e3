import {
  categoryOf,
  hasRecipe,
  ListingFields,
  DraftOverrides,
  missingForType,
  plainWords,
  titleWithVariety,
  type AIDraft,
} from '@market/contract';
import { dollarNotation, wholeNotation, type Notation } from '@/lib';
import { pendingNaming, type DraftCard, type Naming } from './card';
import type { Move } from './seller-moves';

type Proposal = Pick<
  AIDraft,
  'itemId' | 'title' | 'description' | 'categoryId' | 'unit' | 'units' | 'suggestedPriceCents'
> &
  Partial<AIDraft>;

/** What a naming says by itself, shown at once and until the server has priced it. */
function proposalFrom({ item, title = '' }: Naming, draft: AIDraft | null): Proposal {
  const { units = ['each'], guidePriceCents = null } = item ?? {};
  const words = {
    itemId: item?.id ?? null,
    title: item?.title ?? title,
    description: item?.description ?? '',
    categoryId: item?.categoryId ?? draft?.categoryId ?? 'other',
    units,
  };
  if (draft?.priceBasis.source === 'screenshot') {
    return {
      ...words,
      unit: draft.unit,
      suggestedPriceCents: draft.suggestedPriceCents,
      priceBasis: draft.priceBasis,
    };
  }
  const priceBasis = guidePriceCents
    ? ({ source: 'estimate', label: 'Estimated price' } as const)
    : undefined;
  return { ...words, unit: units[0] ?? 'each', suggestedPriceCents: guidePriceCents, priceBasis };
}

const sameWords = (a: string, b: string) => plainWords(a).join(' ') === plainWords(b).join(' ');

function pricingOf({ edits }: DraftCard, proposal: Proposal) {
  const variety = proposal.varieties?.find(
    ({ name, priceCents }) => priceCents && sameWords(name, edits.variety ?? ''),
  );
  const suggested = variety
    ? { cents: variety.priceCents, unit: variety.unit, source: `Your last price for ${variety.name}` }
    : { cents: proposal.suggestedPriceCents, unit: proposal.unit, source: proposal.priceBasis?.label ?? '' };
  const unit = edits.unit ?? suggested.unit ?? '';
  const shown = suggested.cents ? dollarNotation.show(suggested.cents) : '';
  const price = edits.price ?? shown;
  const otherUnit = shown && suggested.unit && unit !== suggested.unit;
  const priceNote = !shown
    ? price
      ? ''
      : suggested.source
    : price !== shown || otherUnit
      ? `Suggested: $${shown}${otherUnit ? ` / ${suggested.unit}` : ''} · ${suggested.source}`
      : suggested.source;
  return { price, unit, priceNote };
}

/** What a card shows, and so what Publish sends: her edits, over her naming, over the draft. */
export function shownOn(card: DraftCard) {
  const { draft, edits } = card;
  const naming = pendingNaming(card);
  const proposal = naming || !draft ? proposalFrom(naming ?? {}, draft) : (draft as Proposal);
  const { remembered = null } = proposal;
  const recipe = edits.sameRecipe ? remembered?.recipe : null;
  const categoryId = edits.categoryId ?? proposal.categoryId;
  const title = edits.title ?? proposal.title;
  const variety = edits.variety ?? proposal.variety ?? '';

  return {
    ...pricingOf(card, proposal),
    itemId: proposal.itemId,
    type: edits.type ?? 'sell',
    title,
    variety,
    fullTitle: titleWithVariety(title, variety.trim()),
    description: edits.description ?? proposal.description,
    categoryId,
    quantity: edits.quantity ?? '',
    ingredients: edits.ingredients ?? recipe?.ingredients ?? '',
    allergens: edits.allergens ?? recipe?.allergens ?? '',
    photos: draft?.photos.filter((key) => !edits.droppedPhotos?.includes(key)) ?? [],
    units: proposal.units,
    varieties: proposal.varieties ?? [],
    remembered,
    restock: Boolean(edits.restock && remembered?.canRestock),
    asksRestock: Boolean(remembered?.canRestock) && edits.restock === undefined,
    // A draft that is unsure only of its price asks nothing: the price is blank.
    unsure: Boolean(proposal.question) && !edits.confirmed && edits.title === undefined,
    asksSameRecipe:
      Boolean(remembered?.recipe) && (edits.sameRecipe ?? edits.ingredients ?? edits.allergens) === undefined,
    asksIngredients: hasRecipe(categoryId),
    labelWarning: Boolean(proposal.labelWarning),
    regulated:
      categoryOf(categoryId).regulated || Boolean(proposal.regulated && categoryId === proposal.categoryId),
  };
}
export type Shown = ReturnType<typeof shownOn>;

export type Problems = Partial<Record<keyof DraftOverrides, string>>;
const PostFields = DraftOverrides.extend(
  ListingFields.pick({ type: true, title: true, categoryId: true }).shape,
);

const readTyped = (notation: Notation<number>, typed: string): { value?: number; problem?: string } =>
  typed.trim() ? notation.read(typed) : {};

/** The post that this card makes, or what stands in its way, by field. */
export function postFrom(card: DraftCard): {
  problems: Problems;
  content?: Extract<Move, { kind: 'publish' }>['content'];
} {
  const shown = shownOn(card);
  const { type, title, description, categoryId, restock, photos } = shown;
  const { pickupSpotId, permitIds, permit = null, droppedPhotos } = card.edits;
  const price = readTyped(dollarNotation, type === 'sell' ? shown.price : '');
  const quantity = readTyped(wholeNotation, shown.quantity);
  const typed = {
    ...{ type, title, description, categoryId, restock, pickupSpotId, permitIds },
    itemId: shown.itemId ?? undefined,
    variety: shown.variety.trim() || null,
    priceCents: price.value ?? null,
    unit: shown.unit.trim() || null,
    quantity: quantity.value ?? null,
    ingredients: shown.ingredients.trim() || null,
    allergens: shown.allergens.trim() || null,
  };

  const { data: fields, error } = PostFields.safeParse(typed);
  const problems: Problems = {
    ...Object.fromEntries(error?.issues.map(({ path, message }) => [path[0], message]) ?? []),
    ...missingForType(typed),
    ...(price.problem && { priceCents: price.problem }),
    ...(quantity.problem && { quantity: quantity.problem }),
    ...(quantity.value === 0 && { quantity: 'Enter how many you have, or leave it blank' }),
    ...(restock && shown.asksSameRecipe && { ingredients: 'Say whether it is the same recipe as last time' }),
  };
  if (!fields || Object.keys(problems).length > 0) return { problems };
  const kept = droppedPhotos?.length ? photos.map((key) => ({ file: null, uploadedAs: key })) : null;
  return { problems, content: { fields, permit, photos: kept } };
}
