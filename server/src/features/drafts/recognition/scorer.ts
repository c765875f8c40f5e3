import { dot, MODEL_SIZES, normalized, unpackVector, type ModelSize } from '../../../platform/models';
import { fingerprintOf, readLabelVectors } from './label-vectors';
import type { Label } from './labels';

/** Compares a photo's vector with those of the labels. A label with no committed vector is left out. */
export function createScorer(wanted: Label[]) {
  const stored = { base: readLabelVectors('base'), large: readLabelVectors('large') };
  const labels = wanted.filter((label) => MODEL_SIZES.every((size) => fingerprintOf(label) in stored[size]));
  const unpacked = (size: ModelSize) =>
    labels.map((label) => unpackVector(stored[size][fingerprintOf(label)] ?? ''));
  const vectors = { base: unpacked('base'), large: unpacked('large') };
  return {
    labels,
    unembedded: wanted.length - labels.length,
    /** One cosine for each of `labels`. */
    scores(size: ModelSize, photo: Float32Array) {
      const direction = normalized(photo);
      return vectors[size].map((vector) => dot(direction, vector));
    },
  };
}
