import { once } from 'node:events';
import { createServer } from 'node:http';
import { api } from '@market/contract';
import { expect, onTestFinished, test } from 'vitest';
import { fixedDrafts, photoOf } from '../../../test/fixed-drafts';
import { startTestApp } from '../../../test/test-app';

test("the operator's language model names an unsure photo, and a claim falls back to the catalogue", async () => {
  const gourds = {
    title: 'Snake gourds',
    description: 'Long and mild, and good in curries.',
    categoryId: 'vegetables',
    wild: false,
  };
  const answers = [gourds, { ...gourds, description: 'Organic, and good in curries.' }];
  const languageModel = createServer((_, response) =>
    response.end(JSON.stringify({ choices: [{ message: { content: JSON.stringify(answers.shift()) } }] })),
  ).listen(0, '127.0.0.1');
  await once(languageModel, 'listening');
  const environment = {
    AI_BASE_URL: `http://127.0.0.1:${languageModel.address().port}/v1`,
    AI_MODEL: 'test',
  };
  const town = await startTestApp({ environment, standIns: [fixedDrafts] });
  onTestFinished(() => town.close().then(() => languageModel.close().closeAllConnections()));

  const seller = await town.signUp();
  const body = { photoKey: await seller.upload(await photoOf('zucchini')) };
  expect(await seller.call(api.draftFromPhoto, { body })).toMatchObject({
    description: gourds.description,
    question: 'Snake gourds or zucchini?',
  });
  expect(await seller.call(api.draftFromPhoto, { body })).toMatchObject({
    title: 'Zucchini',
    itemId: 'zucchini',
  });
});
