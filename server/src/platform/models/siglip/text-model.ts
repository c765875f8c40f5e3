import { Tokenizer } from '@huggingface/tokenizers';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fetchPinned } from '../pinned-download';
import { ensureNetwork, fetchTower } from './networks-on-disk';
import type { PictureModelOptions } from './picture-model';
import { RELEASES, TEXT_TOKENS, TOKENIZER, type ModelSize } from './releases';
import { openNetwork } from './session';
import { weightsIn } from './weights';

/** For commands and tests: it blocks the calling thread, and a server never needs it. */
export async function openTextModel(size: ModelSize, options: PictureModelOptions) {
  const { modelDir, threads, precision = 'full' } = options;
  const release = RELEASES[size];
  const { width } = release;
  const tokenizerPath = await fetchPinned(TOKENIZER, join(modelDir, 'siglip2-tokenizer.json'));
  const tokenizer = new Tokenizer(JSON.parse(await readFile(tokenizerPath, 'utf8')), {});
  const network = await openNetwork(
    await ensureNetwork(modelDir, { size, tower: 'text', precision }, options),
    threads,
  );
  const { headerPath, partPath } = await fetchTower(modelDir, size, 'text', options);
  const table = weightsIn(release, 'text', headerPath, partPath)('embeddings.token_embedding.weight').values;

  return (text: string) => {
    const { ids } = tokenizer.encode(text.toLowerCase());
    const embeddings = new Float32Array(TEXT_TOKENS * width);
    for (let position = 0; position < TEXT_TOKENS; position++) {
      const id = ids[position] ?? 0;
      embeddings.set(table.subarray(id * width, (id + 1) * width), position * width);
    }
    return network(embeddings, [1, TEXT_TOKENS, width]);
  };
}
