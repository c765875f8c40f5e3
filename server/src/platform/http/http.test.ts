import { api, RATE_LIMITS } from '@market/contract';
import { expect, test } from 'vitest';
import { useTestApp } from '../../../test/test-app';
import { features } from '../../features';

const town = useTestApp({ environment: { RATE_LIMIT_FACTOR: '0.5', METRICS_TOKEN: 'scrape' } });
const kale = { type: 'free', title: 'Kale', categoryId: 'vegetables' };
const ownCount = async (seller) => (await seller.call(api.listOwnListings)).items.length;

test('every declared endpoint is served once, and is in the OpenAPI document', async () => {
  const served = features.flatMap(({ routes = [] }) => routes.map(({ endpoint }) => endpoint));
  expect(
    Object.keys(api).filter((name) => served.filter((endpoint) => endpoint === api[name]).length !== 1),
  ).toEqual([]);
  const { paths } = await (await fetch(`${town.address}/api/openapi.json`)).json();
  const documented = Object.values(paths).flatMap((methods) =>
    Object.values(methods).map(({ operationId }) => operationId),
  );
  expect(documented.sort()).toEqual(Object.keys(api).sort());
});

test('writes that share a key happen once, and all get the first reply', async () => {
  const seller = await town.signUp();
  await seller.spot();
  const replies = await Promise.all(
    [1, 2, 3].map(() => seller.call(api.createListing, { body: kale, key: 'tap' })),
  );
  expect(replies).toEqual([replies[0], replies[0], replies[0]]);
  expect(await ownCount(seller)).toBe(1);
  await expect(
    seller.call(api.createListing, { body: { ...kale, title: 'Chard' }, key: 'tap' }),
  ).rejects.toThrow('key_reused');
});

test('a key belongs to one user, is not spent by a refusal, and lasts 90 days', async () => {
  const seller = await town.signUp();
  const post = () => seller.call(api.createListing, { body: kale, key: 'tap' });
  await expect(post()).rejects.toThrow('Add a pickup spot first');
  await seller.spot();
  for (const [days, count] of [
    [0, 1],
    [89, 1],
    [2, 2],
  ]) {
    town.advance({ days });
    await town.sweep();
    await post();
    expect(await ownCount(seller)).toBe(count);
  }
});

test.each([
  ['/api/nowhere', {}, 404],
  ['/api/me', {}, 401],
  ['/api/zips/%E0%A4%A', {}, 400],
  [
    '/api/auth/sign-in',
    { method: 'POST', body: '{"email":', headers: { 'content-type': 'application/json' } },
    400,
  ],
  [
    '/api/auth/sign-in',
    { method: 'POST', body: `"${'x'.repeat(2 ** 20)}"`, headers: { 'content-type': 'application/json' } },
    413,
  ],
  ['/metrics', {}, 404],
])('%s is refused in the one error shape', async (path, request, status) => {
  const response = await fetch(town.address + path, request);
  expect(response.status).toBe(status);
  expect((await response.json()).error).toMatchObject({
    code: expect.any(String),
    message: expect.any(String),
    requestId: expect.any(String),
  });
});

test('past its rate limit, one account waits and another does not', async () => {
  const [busy, calm] = [await town.signUp(), await town.signUp()];
  const write = (client) => client.attempt(api.updateMe, { body: { zip: 'none' } });
  for (let sent = 0; sent < RATE_LIMITS.write / 2; sent++) expect((await write(busy)).status).toBe(400);
  const refused = await write(busy);
  expect([refused.status, refused.headers.has('retry-after'), (await write(calm)).status]).toEqual([
    429,
    true,
    400,
  ]);
});

test('health, readiness and metrics answer', async () => {
  expect((await fetch(`${town.address}/api/health`, { method: 'HEAD' })).status).toBe(200);
  expect(await town.stranger.call(api.readiness)).toEqual({ status: 'ready' });
  const metrics = await fetch(`${town.address}/metrics`, { headers: { authorization: 'Bearer scrape' } });
  expect(await metrics.text()).toContain(
    'http_request_duration_seconds_count{method="GET",route="/api/ready",status="200"} 1',
  );
});
