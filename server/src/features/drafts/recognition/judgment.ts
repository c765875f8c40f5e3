import { DRAFT_LIMITS } from '@market/contract';
import type { CatalogueItem } from '../catalogue';
import { familyOf } from '../goods';
import type { Label } from './labels';

/** What the models make of a photo. `certainty` is the chance that this is right. */
export type Judgment = { certainty: number } & ({ kind: 'other' | 'writing' } | GoodsSeen);

export interface GoodsSeen {
  kind: 'goods';
  item: CatalogueItem;
  alternatives: CatalogueItem[];
  mixedHarvest: boolean;
  /** A shop's page that is full of one kind of goods passes for those goods, with only a trace of doubt. */
  mayBeWriting: boolean;
}

const CALIBRATION = {
  /** Turns cosines into log odds. */
  scale: 110,
  /** The large model's part of the two opinions. */
  largeShare: 0.6,
  /** What a rare item is held back by, in log odds, so that it does not beat a common look-alike by a hair. */
  rarePenalty: 1.5,
  /** A variety is named, in place of its parent, when it holds this much of their joint chance. */
  varietyShare: 0.8,
  /** Below this certainty the large model is asked too. */
  secondOpinionBelow: 0.85,
  sureFrom: 0.8,
  mixedHarvestFrom: 0.1,
  mayBeWritingFrom: 0.005,
};

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

function chancesOf(labels: Label[], base: number[], large = base) {
  const { scale, largeShare, rarePenalty } = CALIBRATION;
  const logOdds = labels.map((label, index) => {
    const cosine = (1 - largeShare) * (base[index] ?? 0) + largeShare * (large[index] ?? 0);
    return scale * cosine - (label.kind === 'goods' && !label.item.common ? rarePenalty : 0);
  });
  const highest = Math.max(...logOdds);
  const odds = logOdds.map((value) => Math.exp(value - highest));
  const total = sum(odds);
  return labels.map((label, index) => ({ label, chance: (odds[index] ?? 0) / total }));
}

interface Candidate {
  item: CatalogueItem;
  chance: number;
}
const likeliestFirst = (a: Candidate, b: Candidate) => b.chance - a.chance;

/** One candidate for each item together with its varieties, so that they do not split their vote. */
function byFamily(candidates: Candidate[]): Candidate[] {
  const families = new Map<string, Candidate[]>();
  for (const candidate of candidates) {
    families.set(familyOf(candidate.item), [...(families.get(familyOf(candidate.item)) ?? []), candidate]);
  }
  return [...families.values()].flatMap((members) => {
    const chance = sum(members.map((member) => member.chance));
    const named =
      members.find((member) => member.chance >= CALIBRATION.varietyShare * chance) ??
      members.find(({ item }) => !item.parentId) ??
      members[0];
    return named ? { item: named.item, chance } : [];
  });
}

/** Weighs each label's cosine with the photo: the base model's, and the large one's when it was asked. */
export function judge(labels: Label[], base: number[], large?: number[]): Judgment {
  const chances = chancesOf(labels, base, large);
  const chanceOf = (kind: Label['kind']) =>
    sum(chances.map(({ label, chance }) => (label.kind === kind ? chance : 0)));
  const candidates = chances.flatMap(({ label, chance }) =>
    label.kind === 'goods' ? { item: label.item, chance } : [],
  );
  const [first, ...rivals] = byFamily(candidates).sort(likeliestFirst);
  const goods = chanceOf('goods');
  if (!first || goods < 0.5)
    return { kind: chanceOf('writing') > chanceOf('other') ? 'writing' : 'other', certainty: 1 - goods };

  const relatives = candidates.filter(
    ({ item }) => item !== first.item && familyOf(item) === familyOf(first.item),
  );
  // A wrong item costs the seller more than a missed variety, so relatives give way to rivals.
  const others = [...rivals, ...relatives.map(({ item, chance }) => ({ item, chance: chance / 20 }))].sort(
    likeliestFirst,
  );
  return {
    kind: 'goods',
    certainty: first.chance,
    mayBeWriting: chanceOf('writing') >= CALIBRATION.mayBeWritingFrom,
    item: first.item,
    alternatives: others.slice(0, DRAFT_LIMITS.alternatives).map(({ item }) => item),
    mixedHarvest: candidates.some(
      ({ item, chance }) => isMixedHarvest(item) && chance >= CALIBRATION.mixedHarvestFrom,
    ),
  };
}

const isMixedHarvest = ({ id, categoryId }: CatalogueItem) =>
  id.startsWith('mixed-') && ['vegetables', 'fruit', 'herbs'].includes(categoryId);

export const needsSecondOpinion = ({ certainty }: Judgment) => certainty < CALIBRATION.secondOpinionBelow;
export const isSure = ({ certainty }: Judgment) => certainty >= CALIBRATION.sureFrom;
