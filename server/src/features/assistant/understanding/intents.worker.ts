import { readFile } from 'node:fs/promises';
import { Tokenizer } from '@huggingface/tokenizers';
import { InferenceSession, Tensor } from 'onnxruntime-node';
import { workerData } from 'piscina';
import { normalized } from '../../../platform/models/vectors';
import { learnIntents } from './intent-matcher';

export interface SentenceModelFiles {
  networkPath: string;
  tokenizerPath: string;
}

const MOST_TOKENS = 128;

async function learn({ networkPath, tokenizerPath }: SentenceModelFiles) {
  const tokenizer = new Tokenizer(JSON.parse(await readFile(tokenizerPath, 'utf8')), {});
  const session = await InferenceSession.create(networkPath, { intraOpNumThreads: 1 });

  // The model's card defines a sentence's vector as the mean of its tokens' vectors.
  return learnIntents(async (sentence) => {
    const ids = tokenizer.encode(sentence).ids.slice(0, MOST_TOKENS);
    const row = (values: number[]) => new Tensor(BigInt64Array.from(values, BigInt), [1, ids.length]);
    const { last_hidden_state: tokens } = await session.run({
      input_ids: row(ids),
      attention_mask: row(ids.map(() => 1)),
      token_type_ids: row(ids.map(() => 0)),
    });
    const values = tokens?.data as Float32Array;
    const sum = new Float32Array(values.length / ids.length);
    values.forEach((value, at) => (sum[at % sum.length] = (sum[at % sum.length] ?? 0) + value));
    return normalized(sum);
  });
}

let learning: ReturnType<typeof learn> | undefined;

export default async function matchIntent(masked: string) {
  learning ??= learn(workerData as SentenceModelFiles);
  return (await learning)(masked);
}
