import { plainWords, showDollars, type PriceBasis } from '@market/contract';
import type { CatalogueItem } from './catalogue';

export interface Price {
  suggestedPriceCents: number | null;
  unit: string | null;
  priceBasis: PriceBasis;
}
export interface Ask {
  ownerId: string;
  priceCents: number;
  unit: string;
}

const FEWEST_SELLERS = 3;

const UNIT_SPELLINGS = new Map(
  Object.entries({
    lbs: 'lb',
    pound: 'lb',
    pounds: 'lb',
    ounce: 'oz',
    ounces: 'oz',
    ea: 'each',
    piece: 'each',
    apiece: 'each',
    doz: 'dozen',
    dz: 'dozen',
    pt: 'pint',
    qt: 'quart',
    loaves: 'loaf',
    bunches: 'bunch',
    boxes: 'box',
  }),
);

/** The same for "lb", "per pound" and "1 Lb.". */
export const unitKey = (unit: string) =>
  plainWords(unit)
    .join(' ')
    .replace(/^(?:per|a|1|one|by the) (?!\d)/, '')
    .split(' ')
    .map((word) => UNIT_SPELLINGS.get(word) ?? word.replace(/s$/, ''))
    .join(' ');

function median(amounts: number[]) {
  const sorted = amounts.toSorted((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  return Math.round(((sorted[Math.floor(middle)] ?? 0) + (sorted[Math.ceil(middle)] ?? 0)) / 2);
}

/** The median in the first of `units` that enough neighbors use. Each seller counts once, however much they list. */
export function neighborsPrice(asks: Ask[], units: string[]): Price | undefined {
  for (const unit of units) {
    const inUnit = asks.filter((ask) => unitKey(ask.unit) === unitKey(unit));
    const bySeller = [...new Set(inUnit.map(({ ownerId }) => ownerId))].map((seller) =>
      median(inUnit.filter(({ ownerId }) => ownerId === seller).map(({ priceCents }) => priceCents)),
    );
    if (bySeller.length < FEWEST_SELLERS) continue;
    const [low, high] = [Math.min(...bySeller), Math.max(...bySeller)];
    const range = showDollars(low) + (high > low ? `–${showDollars(high).slice(1)}` : '');
    return {
      suggestedPriceCents: median(bySeller),
      unit,
      priceBasis: { source: 'nearby', label: `${bySeller.length} neighbors ask ${range}` },
    };
  }
  return undefined;
}

export const guidePrice = ({ guidePrice: { cents, unit, source } }: CatalogueItem): Price => ({
  suggestedPriceCents: cents,
  unit,
  priceBasis: source
    ? { source: 'guide', label: `Guide price from ${source}` }
    : { source: 'estimate', label: 'An estimate, so check it' },
});

export const ownPrice = (cents: number, unit: string | null, label = 'Your last price'): Price => ({
  suggestedPriceCents: cents,
  unit,
  priceBasis: { source: 'own', label },
});

export const blankPrice = (unit: string | null, label = 'Set your own price'): Price => ({
  suggestedPriceCents: null,
  unit,
  priceBasis: { source: 'none', label },
});
