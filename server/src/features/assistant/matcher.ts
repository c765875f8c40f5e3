import { defineResource } from '../../platform/resources';
import type { Services } from '../../platform/work';
import { learnIntents, type MatchIntent } from './understanding/intent-matcher';
import { openSentenceModel, type SentenceModel } from './understanding/sentence-model';

const RETRY_MS = 10 * 60_000;

let byWords: Promise<MatchIntent> | undefined;
const matchByWords: MatchIntent = async (masked) => (await (byWords ??= learnIntents()))(masked);

/** Matches by meaning once the sentence model is in, and by words alone until then. */
function keepMatcher({ settings, log }: Services) {
  const stopping = new AbortController();
  let model: SentenceModel | undefined;
  let loading: Promise<void> | undefined;
  let retry: NodeJS.Timeout | undefined;

  async function load() {
    try {
      model = await openSentenceModel(settings.MODEL_DIR, stopping.signal);
    } catch (err) {
      if (stopping.signal.aborted) return;
      log.error({ err }, "The assistant's model could not be had. It will be tried again");
      retry = setTimeout(() => (loading = load()), RETRY_MS);
    }
  }

  const matchIntent: MatchIntent = (masked) =>
    model?.matchIntent(masked).catch((err: unknown) => {
      log.warn({ err }, "The assistant's model did not answer");
      return matchByWords(masked);
    }) ?? matchByWords(masked);

  return {
    matchIntent,
    start: () => (loading ??= load()),
    isLoading: () => Boolean(loading && !model && !retry),
    async close() {
      stopping.abort();
      clearTimeout(retry);
      await loading;
      await model?.close();
    },
  };
}

export const matcher = defineResource(keepMatcher, (kept) => kept.close());
