import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import writeFileAtomic from 'write-file-atomic';
import { z } from 'zod';
import { dataFile } from '../../../../packaged-files';
import { normalized, packVector, type ModelSize } from '../../../platform/models';
import type { Label } from './labels';

/** Packed vectors, by the fingerprint of the prompts that they were made from. */
export type LabelVectors = Record<string, string>;

const VectorFile = z.object({ format: z.literal(1), vectors: z.record(z.string(), z.string()) });
const pathOf = (size: ModelSize) => dataFile('recognition', `${size}-vectors.json`);

export const fingerprintOf = ({ prompts }: Label) =>
  createHash('sha256').update(prompts.join('\n')).digest('hex').slice(0, 16);

export const readLabelVectors = (size: ModelSize): LabelVectors =>
  VectorFile.parse(JSON.parse(readFileSync(pathOf(size), 'utf8'))).vectors;

export const writeLabelVectors = (size: ModelSize, vectors: LabelVectors) =>
  writeFileAtomic(pathOf(size), `${JSON.stringify({ format: 1, vectors }, null, 2)}\n`);

/** Vectors for exactly these labels, embedding only those whose prompts are new. */
export async function refreshedVectors(
  labels: Label[],
  stored: LabelVectors,
  embed: (prompt: string) => Promise<Float32Array>,
) {
  const vectors: LabelVectors = {};
  for (const label of labels) {
    const fingerprint = fingerprintOf(label);
    vectors[fingerprint] = stored[fingerprint] ?? packVector(await sumOf(label.prompts, embed));
  }
  return vectors;
}

async function sumOf(prompts: string[], embed: (prompt: string) => Promise<Float32Array>) {
  let sum = new Float32Array();
  for (const prompt of prompts)
    sum = normalized(await embed(prompt)).map((value, index) => value + (sum[index] ?? 0));
  return sum;
}
