import { api } from '@market/contract';
import { expect, it } from 'vitest';
import { approvePlotGrower } from '../../../test/plots';
import { useTestApp } from '../../../test/test-app';

const town = useTestApp();

async function sharedLog() {
  const [owner, grower] = [await town.signUp({ name: 'Olive' }), await town.signUp({ name: 'Gus' })];
  const { plot, log } = await approvePlotGrower(owner, grower);
  const key = await grower.upload();
  const body = { stage: 'planted', crop: 'Basil', note: 'By the shed', photos: [key], date: '2027-05-01' };
  const entry = await grower.call(api.addGrowEntry, { params: log, body });
  const statusesFor = (person) =>
    Promise.all(
      [api.getGrowLog, api.listGrowEntries, api.getPhoto].map(
        async (endpoint) => (await person.attempt(endpoint, { params: { ...log, key } })).status,
      ),
    );
  return { owner, grower, plot, log, key, entry, statusesFor };
}
const SEEN = [200, 200, 200];
const HIDDEN = [404, 404, 404];

it('opens one log for an approved plot claim, and none for other claims', async () => {
  const { owner, grower, plot } = await sharedLog();
  for (const listing of [plot, await owner.post({ type: 'free' })]) {
    const claim = await grower.attempt(api.createClaim, { params: listing, body: { message: 'Me' } });
    if (claim.status < 400) await owner.call(api.approveClaim, { params: claim.body });
  }
  expect((await owner.call(api.listGrowLogs)).items).toMatchObject([
    {
      plotListingId: plot.id,
      plotTitle: plot.title,
      grower: { displayName: 'Gus' },
      latest: { stage: 'planted' },
    },
  ]);
});

it('shows the log and its photos to the two alone, and keeps the photos from the sweep', async () => {
  const { owner, grower, statusesFor } = await sharedLog();
  expect(await statusesFor(await town.signUp())).toEqual(HIDDEN);
  expect((await statusesFor(await town.moderator()))[2]).toBe(404);
  town.advance({ days: 20 });
  await town.sweep();
  expect([await statusesFor(owner), await statusesFor(grower)]).toEqual([SEEN, SEEN]);
});

it('takes entries from the grower alone, with their own photos', async () => {
  const { owner, grower, log, entry, statusesFor } = await sharedLog();
  const params = { id: log.id, entryId: entry.id };
  expect((await owner.attempt(api.addGrowEntry, { params, body: { stage: 'growing' } })).status).toBe(403);
  expect((await owner.attempt(api.deleteGrowEntry, { params })).status).toBe(403);
  const borrowed = { stage: 'growing', photos: [await owner.upload()] };
  expect((await grower.attempt(api.addGrowEntry, { params, body: borrowed })).status).toBe(422);

  await grower.call(api.deleteGrowEntry, { params });
  expect(await statusesFor(owner)).toEqual([200, 200, 404]);
});

it('hides the log from both while a block lasts', async () => {
  const { owner, grower, log, statusesFor } = await sharedLog();
  await grower.call(api.blockUser, { params: { userId: owner.id } });
  expect(await statusesFor(owner)).toEqual(HIDDEN);
  expect((await grower.attempt(api.addGrowEntry, { params: log, body: { stage: 'growing' } })).status).toBe(
    404,
  );
  await grower.call(api.unblockUser, { params: { userId: owner.id } });
  expect(await statusesFor(owner)).toEqual(SEEN);
});

it('prefills a harvest from the latest crop and its photos, without the private notes', async () => {
  const { grower, log, key } = await sharedLog();
  const add = (body) => grower.call(api.addGrowEntry, { params: log, body });
  const harvest = async () => (await grower.call(api.getGrowLog, { params: log })).harvest;
  await add({ stage: 'harvest_ready', date: '2027-07-01' });
  expect(await harvest()).toEqual({
    title: 'Basil',
    categoryId: 'herbs',
    photos: [key],
    description: expect.not.stringContaining('shed'),
  });
  await add({ stage: 'harvest_ready', crop: 'Kale', date: '2027-07-02' });
  expect(await harvest()).toMatchObject({ title: 'Kale', categoryId: 'vegetables', photos: [] });
});

it("stays the grower's when the owner leaves, and goes when the grower does", async () => {
  const first = await sharedLog();
  await first.owner.call(api.deleteMe);
  expect((await first.grower.call(api.listGrowLogs)).items).toMatchObject([
    { owner: null, ownerId: null, plotTitle: 'Garden plot', latest: { note: 'By the shed' } },
  ]);

  const second = await sharedLog();
  await second.grower.call(api.deleteMe);
  expect(await second.statusesFor(second.owner)).toEqual(HIDDEN);
});
