const category = <const Id extends string>(id: Id, name: string, synonyms: string, regulated = false) => ({
  id,
  name,
  synonyms: synonyms.split(', '),
  regulated,
});
const REGULATED = true;

/** Ids are stored with listings, so they never change. */
export const MARKET_CATEGORIES = [
  category('vegetables', 'Vegetables', 'veggies, veg, produce'),
  category('fruit', 'Fruit', 'orchard, produce'),
  category('herbs', 'Herbs', 'seasoning, spices'),
  category('nuts', 'Nuts & Grains', 'kernels'),
  category('eggs', 'Eggs', 'coop, layers', REGULATED),
  category('honey', 'Honey & Syrup', 'apiary, sweetener', REGULATED),
  category('preserves', 'Preserves', 'canned, canning, jarred, pantry', REGULATED),
  category('baked-goods', 'Baked Goods', 'bakery, baking, dessert, treats', REGULATED),
  category('dairy', 'Dairy', 'creamery', REGULATED),
  category('meat', 'Meat', 'butcher', REGULATED),
  category('mushrooms', 'Mushrooms', 'fungi, shrooms', REGULATED),
  category('prepared-food', 'Prepared Food & Drink', 'meals, snacks, beverages', REGULATED),
  category('flowers', 'Flowers', 'blooms, bouquets, floral'),
  category('seedlings', 'Seedlings & Garden Plants', 'starts, transplants, nursery'),
  category('houseplants', 'Houseplants', 'indoor plants, potted'),
  category('seeds', 'Seeds & Bulbs', 'sowing'),
  category('body-care', 'Soap & Body Care', 'bath, skincare, cosmetics', REGULATED),
  category('candles', 'Candles', 'wax'),
  category('fiber', 'Yarn & Textiles', 'fiber, fibre, needlework'),
  category('woodwork', 'Woodwork', 'woodworking, carpentry, wooden'),
  category('pottery', 'Pottery', 'ceramics, clay'),
  category('crafts', 'Crafts', 'handmade, handcrafted, art, gifts'),
  category('firewood', 'Firewood', 'cordwood, logs'),
  category('garden-supplies', 'Compost & Garden Supplies', 'fertilizer, gardening'),
  category('garden-space', 'Garden Space', 'plot, allotment, land'),
  category('other', 'Other', 'misc'),
];

export type CategoryId = (typeof MARKET_CATEGORIES)[number]['id'];
export const CATEGORY_IDS = MARKET_CATEGORIES.map(({ id }) => id);

const byId = Object.fromEntries(MARKET_CATEGORIES.map((entry) => [entry.id, entry])) as Record<
  CategoryId,
  (typeof MARKET_CATEGORIES)[number]
>;
export const categoryOf = (id: CategoryId) => byId[id];
