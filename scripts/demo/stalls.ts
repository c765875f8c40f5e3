import type { CategoryId, ListingFields } from '@market/contract';
import type { Shape } from './pictures';

export interface Good {
  fields: ListingFields;
  shape: Shape;
  color: string;
}

const offer =
  (type: ListingFields['type']) =>
  (
    title: string,
    categoryId: CategoryId,
    shape: Shape,
    color: string,
    more: Partial<ListingFields> = {},
  ): Good => ({
    fields: {
      type,
      title,
      categoryId,
      description: 'A sample listing. Nothing here is really on offer.',
      ...more,
    },
    shape,
    color,
  });
const [sell, free, trade, wanted, plot] = [
  offer('sell'),
  offer('free'),
  offer('trade'),
  offer('wanted'),
  offer('plot'),
];
const at = (priceCents: number, unit: string) => ({ priceCents, unit, quantity: 12 });
const year = new Date().getFullYear();

/** The sample town's Markets, in Madison, Wisconsin. */
export const STALLS = {
  garden: {
    name: 'Sample Garden',
    pin: { zip: '53703', lat: 43.08, lng: -89.37 },
    goods: [
      free('Zucchini', 'vegetables', 'long', '#2f6b2f'),
      sell('Kale', 'vegetables', 'leaf', '#2e7d4f', at(300, 'bunch')),
      sell('Carrots', 'vegetables', 'long', '#ee7d1b', at(350, 'bunch')),
      sell('Heirloom tomatoes', 'vegetables', 'round', '#dc3b2a', at(400, 'lb')),
      plot('Sunny raised bed', 'garden-space', 'leaf', '#7a5c3a', {
        plotSizeSqft: 120,
        availableFrom: `${year}-04-15`,
        availableUntil: `${year + 1}-10-31`,
        plotTerms: 'Water is included. Leave the bed clear in the fall.',
      }),
    ],
  },
  orchard: {
    name: 'Sample Orchard',
    pin: { zip: '53711', lat: 43.04, lng: -89.45 },
    goods: [
      sell('Apples', 'fruit', 'round', '#b5252c', at(250, 'lb')),
      sell('Peaches', 'fruit', 'round', '#f59a5b', at(400, 'lb')),
      sell('Sunflowers', 'flowers', 'flower', '#f2b705', at(800, 'bunch')),
      trade('Plums', 'fruit', 'round', '#5e2a6b'),
      wanted('Basil seedlings', 'seedlings', 'leaf', '#4c9a3f'),
    ],
  },
  kitchen: {
    name: 'Sample Kitchen',
    pin: { zip: '53704', lat: 43.11, lng: -89.34 },
    goods: [
      sell('Sourdough loaf', 'baked-goods', 'loaf', '#b9772f', {
        ...at(900, 'loaf'),
        ingredients: 'Wheat flour, water, salt',
        allergens: 'Wheat',
      }),
      sell('Eggs', 'eggs', 'egg', '#d9a877', at(500, 'dozen')),
      sell('Honey', 'honey', 'jar', '#e0a012', at(1200, 'jar')),
      sell('Strawberry jam', 'preserves', 'jar', '#b3202f', at(700, 'jar')),
    ],
  },
};
