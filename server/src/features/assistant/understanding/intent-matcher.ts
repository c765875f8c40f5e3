import { EXAMPLES, type Intent, INTENTS } from './examples';

export type IntentOdds = Record<Intent, number>;
/** Takes a message whose goods are masked as X. */
export type MatchIntent = (masked: string) => Promise<IntentOdds>;
/** A sentence's meaning as a unit vector. */
export type Embed = (sentence: string) => Promise<Float32Array>;

type Features = [name: string | number, value: number][];

const EPOCHS = 40;
const STEP = 0.5;
/** How much meaning counts beside the words themselves. */
const MEANING_WEIGHT = 1.5;

/** Every price reads "$5", and every other figure but zero "5". */
const withoutFigures = (masked: string) =>
  masked.replace(/\$?\d*\.\d+/g, '$$5').replace(/[\d,]*[1-9][\d,]*\b/g, '5');

/** Words, their openings (which stand in for stems) and pairs, as a unit vector. */
function wordFeatures(sentence: string): Features {
  const words = sentence.split(' ').filter((word) => /[\w%]/.test(word));
  const names = new Set(
    words.flatMap((word, at) => [word, `${word.slice(0, 4)}~`, `${words[at - 1] ?? '^'} ${word}`]),
  );
  return [...names].map((name) => [name, 1 / Math.sqrt(names.size)]);
}

function softmax(scores: Float64Array): Float64Array {
  const top = Math.max(...scores);
  const odds = scores.map((score) => Math.exp(score - top));
  const total = odds.reduce((sum, value) => sum + value);
  return odds.map((value) => value / total);
}

/** Fits a logistic regression to the examples: on their words alone, or with `embed` on their meaning too. */
export async function learnIntents(embed?: Embed): Promise<MatchIntent> {
  const weights = new Map<string | number, Float64Array>();

  async function featuresOf(masked: string): Promise<Features> {
    const sentence = withoutFigures(masked);
    const meaning = (await embed?.(sentence.replaceAll('X', 'items'))) ?? [];
    return [
      ...wordFeatures(sentence),
      ...Array.from(meaning, (value, at): Features[0] => [at, value * MEANING_WEIGHT]),
    ];
  }

  function oddsOf(features: Features): Float64Array {
    const scores = new Float64Array(INTENTS.length);
    for (const [name, value] of features) addScaled(scores, weights.get(name), value);
    return softmax(scores);
  }

  const lessons = [];
  for (const [label, intent] of INTENTS.entries()) {
    for (const [at, example] of EXAMPLES[intent].entries()) {
      lessons.push({ label, turn: at / EXAMPLES[intent].length, features: await featuresOf(example) });
    }
  }
  // Intents take turns, so that none is favored by coming last.
  lessons.sort((a, b) => a.turn - b.turn);

  for (let epoch = 0; epoch < EPOCHS; epoch++) {
    for (const { label, features } of lessons) {
      const errors = oddsOf(features).map((odds, at) => Number(at === label) - odds);
      for (const [name, value] of features) {
        const row = weights.get(name) ?? new Float64Array(INTENTS.length);
        weights.set(name, addScaled(row, errors, value * STEP));
      }
    }
  }

  return async (masked) => {
    const odds = oddsOf(await featuresOf(masked));
    return Object.fromEntries(INTENTS.map((intent, at) => [intent, odds[at]])) as IntentOdds;
  };
}

function addScaled(sum: Float64Array, addend: Float64Array | undefined, scale: number): Float64Array {
  for (let at = 0; addend && at < sum.length; at++) sum[at] = (sum[at] ?? 0) + (addend[at] ?? 0) * scale;
  return sum;
}
