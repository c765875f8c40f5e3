import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { createLanguageModel } from '.';

const PHOTO = Buffer.from('a photo');
const UNSURE = { title: 'Cucumbers', description: 'Crisp in salads.', categoryId: 'vegetables', sure: false };
const WORDING = { title: 'Cucamelons', description: 'Tiny and tart, for salads.', categoryId: 'fruit' };

let requests, respond, causes;
const server = createServer(async (request, response) => {
  requests.push({ url: request.url, headers: request.headers, body: await json(request) });
  respond(response);
});
beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => server.close().closeAllConnections());
beforeEach(() => void ([requests, causes] = [[], []]));

const saying = (content) => (response) =>
  response.end(JSON.stringify({ choices: [{ message: { content } }] }));
const answering = (changes = {}) => saying(JSON.stringify({ ...WORDING, wild: false, ...changes }));
const connect = (options = {}) =>
  createLanguageModel({
    baseUrl: `http://127.0.0.1:${server.address().port}/v1/`,
    model: 'small',
    onFallback: (cause) => causes.push(cause),
    ...options,
  });

test('the model is shown the photo, and may name goods that the recognizer was unsure of', async () => {
  respond = answering();
  expect(await connect({ apiKey: 'key' }).reword(PHOTO, UNSURE)).toEqual(WORDING);
  expect(requests).toMatchObject([
    { url: '/v1/chat/completions', headers: { authorization: 'Bearer key' }, body: { model: 'small' } },
  ]);
  expect(requests[0].body.messages[1].content[0].image_url.url).toContain(PHOTO.toString('base64'));
});

test('a sure draft takes only the description', async () => {
  respond = answering();
  expect(await connect().reword(PHOTO, { ...UNSURE, sure: true })).toEqual({
    title: 'Cucumbers',
    categoryId: 'vegetables',
    description: WORDING.description,
  });
});

test('an answer in a code fence is read, and fields that were not asked for are dropped', async () => {
  respond = saying('```json\n' + JSON.stringify({ ...WORDING, wild: false, priceCents: 1 }) + '\n```');
  expect(await connect().reword(PHOTO, UNSURE)).toEqual(WORDING);
});

test.each([
  ['a claim', answering({ description: 'Organic and pesticide-free.' }), /claims/],
  ['a foraged plant', answering({ title: 'Wood sorrel', wild: true }), /wild/],
  ['a mushroom under another category', answering({ title: 'Blewit mushrooms' }), /wild/],
  ['words copied from a sign', answering({ description: 'Order at cheap-cukes.com today.' }), /strays/],
  ['a price', answering({ description: 'Only $1 for the lot.' }), /strays/],
  ['a forbidden good', answering({ title: 'Cannabis' }), /forbidden/],
  ['regulated goods in an unregulated category', answering({ title: 'Strawberry jam' }), /unregulated/],
  ['an unknown category', answering({ categoryId: 'cars' }), /categoryId/],
  ['a refusal in the answer', answering({ description: "Sorry, I can't help with that." }), /declines/],
  ['a refusal in prose', saying('I cannot help with that.'), /JSON/],
  ['a refusal with no content', saying(null), /content/],
  ['a server error', (response) => response.writeHead(500).end('no vision'), /500: no vision/],
  ['a redirect', (response) => response.writeHead(307, { location: '/elsewhere' }).end(), /fetch failed/],
  ['an endless reply', (response) => response.write('x'.repeat(300_000)), /too large/],
])('%s leaves the built-in wording, and the operator is told why', async (_, reply, cause) => {
  respond = reply;
  expect(await connect().reword(PHOTO, UNSURE)).toBeNull();
  expect(causes).toEqual([expect.stringMatching(cause)]);
  expect(requests).toHaveLength(1);
});

test('the model cannot move a draft out of review', async () => {
  respond = answering();
  expect(await connect().reword(PHOTO, { ...UNSURE, title: 'Pickles', categoryId: 'preserves' })).toBeNull();
});

test('mushrooms are never sent', async () => {
  expect(await connect().reword(PHOTO, { ...UNSURE, categoryId: 'mushrooms' })).toBeNull();
  expect(requests).toEqual([]);
});

test('a silent server times out, and drafts past the eighth do not wait for it', async () => {
  respond = () => {};
  const model = connect({ timeoutMs: 200 });
  const wordings = await Promise.all(Array.from({ length: 9 }, () => model.reword(PHOTO, UNSURE)));
  expect(wordings).toEqual(Array(9).fill(null));
  expect(causes).toEqual([
    expect.stringMatching(/waiting/),
    ...Array(8).fill(expect.stringMatching(/timeout/)),
  ]);
});
