import { dot, unpackVector } from '../../platform/models';

export interface Seen {
  look: string | null;
  seenAs: string | null;
}

/** Cosines between the base model's vectors. */
const THE_SAME_SCENE = 0.96;
const THE_SAME_GOODS = 0.88;

/**
 * The earlier photos that are much like this one, most alike first.
 * Different goods on one table also look alike, so below `THE_SAME_SCENE` the model must have named both the same.
 */
export function muchLike<Earlier extends Seen>({ look, seenAs }: Seen, earlier: Earlier[]) {
  if (!look) return [];
  const vector = unpackVector(look);
  return earlier
    .map((other) => ({ ...other, likeness: other.look ? dot(vector, unpackVector(other.look)) : 0 }))
    .map((other) => ({ ...other, sameScene: other.likeness >= THE_SAME_SCENE }))
    .filter((other) => other.sameScene || (other.seenAs === seenAs && other.likeness >= THE_SAME_GOODS))
    .sort((a, b) => b.likeness - a.likeness);
}
