import { closeSync, openSync, readFileSync, readSync } from 'node:fs';
import type { Release, Tower } from './releases';

export interface Weight {
  shape: number[];
  values: Float32Array;
}
export type ReadWeight = (name: string) => Weight;

type SafetensorsHeader = Record<string, { shape: number[]; data_offsets: [number, number] }>;
const HEADER_LENGTH_BYTES = 8;

/** Reads one tensor at a time from a tower's part of a safetensors file, so that none stays in memory. */
export function weightsIn(release: Release, tower: Tower, headerPath: string, partPath: string): ReadWeight {
  const header: SafetensorsHeader = JSON.parse(
    readFileSync(headerPath).toString('utf8', HEADER_LENGTH_BYTES),
  );
  const partOffset = (release.pins[tower].start ?? 0) - release.pins.header.bytes;

  return (name) => {
    const entry = header[`${tower === 'text' ? 'text' : 'vision'}_model.${name}`];
    if (!entry) throw new Error(`${release.name} has no weight named ${name}`);
    const [from, to] = entry.data_offsets;
    const values = new Float32Array((to - from) / Float32Array.BYTES_PER_ELEMENT);
    const file = openSync(partPath, 'r');
    try {
      readSync(file, values, 0, values.byteLength, from - partOffset);
    } finally {
      closeSync(file);
    }
    return { shape: entry.shape, values };
  };
}

/** A layer's weights are stored with a row for each output. ONNX multiplies by their transpose. */
export function transposed(values: Float32Array, outputs: number) {
  const inputs = values.length / outputs;
  const result = new Float32Array(values.length);
  for (let output = 0; output < outputs; output++) {
    values.subarray(output * inputs, (output + 1) * inputs).forEach((value, input) => {
      result[input * outputs + output] = value;
    });
  }
  return result;
}

// AVX2 without VNNI adds pairs of products in 16 bits, which overflow with larger weights.
const LARGEST_STEP = 63;

/** The transpose in 8 bits, with a scale for each output. */
export function quantized(values: Float32Array, outputs: number) {
  const inputs = values.length / outputs;
  const steps = new Int8Array(values.length);
  const scales = Float32Array.from({ length: outputs }, (_, output) => {
    const row = values.subarray(output * inputs, (output + 1) * inputs);
    const scale = row.reduce((most, value) => Math.max(most, Math.abs(value)), 1e-12) / LARGEST_STEP;
    row.forEach((value, input) => {
      steps[input * outputs + output] = Math.round(value / scale);
    });
    return scale;
  });
  return { steps, scales };
}

export const SPREAD_BLOCK = 64;

/** Turns each block of values, in place, by a Hadamard matrix. Two vectors so turned keep their dot product. */
export function spread(values: Float32Array) {
  for (let gap = 1; gap < SPREAD_BLOCK; gap *= 2) {
    for (let start = 0; start < values.length; start += 2 * gap) {
      for (let index = start; index < start + gap; index++) {
        const first = values[index] as number;
        const second = values[index + gap] as number;
        values[index] = (first + second) * Math.SQRT1_2;
        values[index + gap] = (first - second) * Math.SQRT1_2;
      }
    }
  }
  return values;
}
