import { expect, it } from 'vitest';
import { readPhrasings, SAMPLE_SELLER, scorePhrasings } from '../../../test/phrasings/score';
import { readSettings } from '../../platform/settings';
import { openSentenceModel } from './understanding/sentence-model';

it('with MiniLM, understands 95% of every stored phrasing, and proposes no wrong change', async () => {
  const model = await openSentenceModel(readSettings({ MODEL_DIR: process.env.MODEL_DIR }).MODEL_DIR);
  const phrasings = ['development', 'held-out'].flatMap(readPhrasings);
  const { misses, wrongChanges } = await scorePhrasings(phrasings, { ...SAMPLE_SELLER, ...model }).finally(
    model.close,
  );
  expect(wrongChanges).toEqual([]);
  expect(misses.length).toBeLessThan(phrasings.length * 0.05);
});
