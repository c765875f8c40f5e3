import { plainWords } from '@market/contract';

const FREE_OF =
  'pesticide|herbicide|chemical|spray|gmo|hormone|antibiotic|cage|cruelty|gluten|wheat|nut|peanut|dairy|lactose|egg|soy|sugar|fat|allergen|preservative|paraben|fragrance|lead|bpa';

const HOW_IT_WAS_RAISED = [
  'organic(?:ally)?|biodynamic|certified|all natural|100 (?:percent )?(?:pure|natural)|naturally (?:grown|raised)',
  'pesticides?|herbicides?|chemicals?|(?:un|never |not )sprayed|gmos?',
  'free range|pasture raised|pastured|grass fed|unpasteurized|raw (?:honey|milk)',
  `(?:${FREE_OF}) free|(?:no|without|free of|free from) (?:added )?(?:${FREE_OF})s?`,
  '(?:picked|harvested|baked|laid) (?:today|yesterday|this morning)',
];
const WHAT_IS_IN_IT = [
  'ingredients?|allergens?|allerg(?:y|ies)|hypoallergenic|contains?|(?:made|baked|sweetened) (?:with|from)',
  'vegan|keto|paleo|kosher|halal|non ?toxic|food safe|medicinal|cures|heals',
];
const WHAT_IT_WEIGHS = [
  'weighs?|weighing',
  '(?:\\d+|one|two|three|four|five|six|ten|half(?: a)?|quarter) ?(?:lbs?|pounds?|oz|ounces?|g|grams?|kg|kilos?)',
];
// A wrong name for one of these can poison someone.
const WILD_FOOD = [
  'edible|safe to eat|foraged|wild (?:mushroom|green|garlic|leek|onion|carrot|berrie|herb)s?',
  'morels?|chanterelles?|porcini|boletes?|shiitakes?|maitakes?|matsutakes?|enokis?|reishi|chaga|puffballs?',
  'cremini|crimini|portobell[oa]s?|portabellas?|lions mane|turkey tail|(?:hen|chicken) of the woods',
  '(?:oyster|button|trumpet|lobster|hedgehog|chestnut|beech|field|honey|wine cap) mushrooms?',
  'ramps|fiddleheads?|nettles?|purslane|pokeweed|elderberr(?:y|ies)|chickweed|lambs ?quarters',
];

const CLAIM = new RegExp(
  `\\b(?:${[...HOW_IT_WAS_RAISED, ...WHAT_IS_IN_IT, ...WHAT_IT_WEIGHS, ...WILD_FOOD].join('|')})\\b`,
);

/** Whether words that the seller did not write say something that a photo cannot show. */
export const makesClaim = (text: string) => CLAIM.test(plainWords(text).join(' '));
