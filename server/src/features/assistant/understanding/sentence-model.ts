import { join } from 'node:path';
import { Piscina } from 'piscina';
import { builtFile } from '../../../../packaged-files';
import { fetchPinned, huggingFaceUrl } from '../../../platform/models';
import type { IntentOdds, MatchIntent } from './intent-matcher';
import type { SentenceModelFiles } from './intents.worker';

const urlOf = (file: string) =>
  huggingFaceUrl('Xenova/all-MiniLM-L6-v2', '751bff37182d3f1213fa05d7196b954e230abad9', file);
const NETWORK = {
  url: urlOf('onnx/model_quantized.onnx'),
  sha256: 'afdb6f1a0e45b715d0bb9b11772f032c399babd23bfc31fed1c170afc848bdb1',
  bytes: 22_972_370,
};
const TOKENIZER = {
  url: urlOf('tokenizer.json'),
  sha256: 'da0e79933b9ed51798a3ae27893d3c5fa4a201126cef75586296df9b4d2c62a0',
  bytes: 711_661,
};
const MOST_WAITING = 200;

export interface SentenceModel {
  matchIntent: MatchIntent;
  close(): Promise<void>;
}

export const fetchSentenceModel = async (
  modelDir: string,
  signal?: AbortSignal,
): Promise<SentenceModelFiles> => ({
  networkPath: await fetchPinned(NETWORK, join(modelDir, 'minilm-l6-v2.onnx'), { signal }),
  tokenizerPath: await fetchPinned(TOKENIZER, join(modelDir, 'minilm-l6-v2-tokenizer.json'), { signal }),
});

/** Fetches MiniLM and learns the intents with it, on a thread of its own. */
export async function openSentenceModel(modelDir: string, signal?: AbortSignal): Promise<SentenceModel> {
  const files = await fetchSentenceModel(modelDir, signal);
  const thread = new Piscina<string, IntentOdds>({
    filename: builtFile('intents.worker.js'),
    minThreads: 1,
    maxThreads: 1,
    maxQueue: MOST_WAITING,
    workerData: files,
  });
  const model: SentenceModel = { matchIntent: (masked) => thread.run(masked), close: () => thread.close() };
  try {
    await model.matchIntent('hello');
    return model;
  } catch (error) {
    await model.close();
    throw error;
  }
}
