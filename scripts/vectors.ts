import { availableParallelism } from 'node:os';
import { loadCatalogue } from '../server/src/features/drafts/catalogue';
import {
  fingerprintOf,
  readLabelVectors,
  refreshedVectors,
  writeLabelVectors,
} from '../server/src/features/drafts/recognition/label-vectors';
import { labelsFor } from '../server/src/features/drafts/recognition/labels';
import { MODEL_SIZES, type ModelSize } from '../server/src/platform/models';
import { openTextModel } from '../server/src/platform/models/siglip/text-model';
import { readSettings } from '../server/src/platform/settings';
import { buildServer } from './build-server';

const { MODEL_DIR: modelDir, MODEL_THREADS: threads = availableParallelism() } = readSettings(process.env);
const labels = labelsFor(loadCatalogue());

function lazyTextModel(size: ModelSize) {
  let opening: ReturnType<typeof openTextModel> | undefined;
  return async (prompt: string) => {
    if (!opening) console.log(`Loading the ${size} text model. The first run downloads it into ${modelDir}.`);
    opening ??= openTextModel(size, { modelDir, threads, precision: '8-bit' });
    return (await opening)(prompt);
  };
}

await buildServer();
for (const size of MODEL_SIZES) {
  const stored = readLabelVectors(size);
  const changed = labels.filter((label) => !(fingerprintOf(label) in stored)).length;
  console.log(`${size}: ${changed} of ${labels.length} names to embed`);
  await writeLabelVectors(size, await refreshedVectors(labels, stored, lazyTextModel(size)));
}
