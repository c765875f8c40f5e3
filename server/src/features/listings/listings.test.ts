import { api } from '@market/contract';
import { expect, test } from 'vitest';
import { MADISON, milesNorth, plainPhoto } from '../../../test/client';
import { useTestApp } from '../../../test/test-app';
import { stepListing } from './changes';

const town = useTestApp();
const byId = ({ id }) => ({ params: { id } });
const edit = (seller, listing, body) => seller.call(api.updateListing, { ...byId(listing), body });
const step = (listing, lifeStep) => town.inTransaction((work) => stepListing(work, listing.id, lifeStep));
const seenBy = async (viewer, { marketId }) => (await viewer.browse({ marketId })).map(({ title }) => title);

test('a listing shows to a neighbor three miles away, with its distance', async () => {
  const [seller, buyer] = [await town.signUp(), await town.signUp({ at: milesNorth(3) })];
  const listing = await seller.post({ photos: [await seller.upload()] });
  const [seen] = await buyer.browse({ radiusMi: 5, marketId: seller.marketId });
  expect(seen).toMatchObject({
    id: listing.id,
    status: 'active',
    area: 'Madison, WI',
    marketName: 'Neighbor’s Market',
  });
  expect(seen.placeholder).toHaveLength(28);
  expect(Math.abs(seen.distanceMi - 3)).toBeLessThan(0.6);
  expect(await buyer.browse({ radiusMi: 1, marketId: seller.marketId })).toEqual([]);
});

test('each type asks for its own fields', async () => {
  const seller = await town.signUp();
  await seller.spot();
  const faults = async (body) => {
    const { body: reply } = await seller.attempt(api.createListing, {
      body: { title: 'Something', categoryId: 'other', ...body },
    });
    return Object.keys(reply.error?.fields ?? {});
  };
  expect(await faults({ type: 'sell' })).toEqual(['priceCents', 'unit']);
  expect(await faults({ type: 'plot' })).toEqual([
    'plotSizeSqft',
    'availableFrom',
    'availableUntil',
    'plotTerms',
  ]);
  for (const type of ['free', 'trade', 'wanted']) expect(await faults({ type })).toEqual([]);

  const listing = await seller.post();
  await expect(edit(seller, listing, { priceCents: null })).rejects.toThrow('Enter a price');
  expect(await edit(seller, listing, { type: 'free' })).toMatchObject({ priceCents: null });
});

test('no reply holds the exact point', async () => {
  const at = { ...MADISON, lat: 43.0768123, lng: -89.3841987 };
  const seller = await town.signUp({ at });
  const replies = JSON.stringify([
    await seller.spot(),
    await seller.post(),
    await seller.call(api.getMe),
    await seller.browse(),
  ]);
  expect(replies).not.toMatch(/43\.0768123|89\.3841987|exact|offset/i);
});

test('a regulated listing and its photo are hidden until approved, and again once reworded', async () => {
  const [seller, buyer] = [await town.signUp(), await town.signUp()];
  const key = await seller.upload();
  const listing = await seller.post({ title: 'Eggs', categoryId: 'eggs', photos: [key] });
  const statuses = async () => [
    (await buyer.attempt(api.getListing, byId(listing))).status,
    (await buyer.attempt(api.getPhoto, { params: { key } })).status,
  ];
  expect(listing).toMatchObject({ status: 'pending_review', expiresAt: null });
  expect(await statuses()).toEqual([404, 404]);

  await step(listing, { kind: 'approve' });
  expect(await statuses()).toEqual([200, 200]);
  expect((await edit(seller, listing, { priceCents: 500, quantity: 3, title: 'Eggs' })).status).toBe(
    'active',
  );
  expect((await edit(seller, listing, { description: 'Brown' })).status).toBe('pending_review');
  expect(await seenBy(buyer, seller)).toEqual([]);
});

test('no run of edits takes a rejected listing past review', async () => {
  const seller = await town.signUp();
  const listing = await seller.post({ title: 'Honey' });
  await step(listing, { kind: 'reject', reason: 'Say where it is from.' });
  await expect(seller.call(api.renewListing, byId(listing))).rejects.toThrow('rejected');
  await expect(edit(seller, listing, { status: 'active' })).rejects.toThrow('rejected');
  expect((await edit(seller, listing, { title: 'Sweet stuff' })).status).toBe('pending_review');
  expect((await edit(seller, listing, { title: 'Golden stuff' })).status).toBe('pending_review');
});

test("another's listing, photo, spot or permit cannot be used or changed", async () => {
  const [seller, other] = [await town.signUp(), await town.signUp()];
  const listing = await seller.post();
  const permit = await seller.call(api.uploadPermit, {
    file: await plainPhoto(),
    form: { categoryId: 'eggs' },
  });
  await expect(edit(other, listing, { title: 'Mine now' })).rejects.toThrow('404');
  await expect(other.call(api.deleteListing, byId(listing))).rejects.toThrow('404');
  await expect(other.post({ photos: [await seller.upload()] })).rejects.toThrow('photos');
  await expect(other.post({ pickupSpotId: listing.pickupSpotId })).rejects.toThrow('pickupSpotId');
  await expect(other.post({ permitIds: [permit.id] })).rejects.toThrow('permitIds');
});

test('listings move with their spot, which cannot be removed under them', async () => {
  const seller = await town.signUp();
  const listing = await seller.post();
  const spot = await seller.call(api.updateSpot, {
    params: { id: listing.pickupSpotId },
    body: { zip: '53590' },
  });
  expect(await seller.call(api.getListing, byId(listing))).toMatchObject({
    area: 'Sun Prairie, WI',
    approxLat: spot.approxLat,
  });
  await expect(seller.call(api.deleteSpot, byId(spot))).rejects.toThrow('spot_in_use');
});

test('a permit is for its owner and staff alone, and its expiry recalls its listings', async () => {
  const [seller, buyer, moderator] = [await town.signUp(), await town.signUp(), await town.moderator()];
  const expiresOn = town.now().toISOString().slice(0, 10);
  const permit = await seller.call(api.uploadPermit, {
    file: Buffer.from('%PDF-1.4\n%%EOF\n'),
    form: { categoryId: 'honey', expiresOn },
  });
  const listing = await seller.post({ title: 'Honey', categoryId: 'honey', permitIds: [permit.id] });
  await step(listing, { kind: 'approve' });

  const fetches = await Promise.all(
    [seller, moderator, buyer].map((one) => one.attempt(api.getPhoto, { params: { key: permit.fileKey } })),
  );
  expect(fetches.map(({ status }) => status)).toEqual([200, 200, 404]);
  expect((await buyer.call(api.getListing, byId(listing))).permitIds).toEqual([]);

  town.advance({ days: 2 });
  await town.sweep();
  expect(await seller.call(api.getListing, byId(listing))).toMatchObject({
    status: 'pending_review',
    statusReason: `Its permit expired on ${expiresOn}.`,
  });
});

test('a listing is hidden the moment it expires, its owner hears of it, and renewal brings it back', async () => {
  const [seller, buyer] = [await town.signUp(), await town.signUp()];
  const listing = await seller.post();
  const shelf = async (name) =>
    (await seller.call(api.listOwnListings, { query: { shelf: name } })).items.map(({ status }) => status);
  town.advance({ days: 28 });
  expect(await shelf('expiring')).toEqual(['active']);

  town.advance({ days: 2 });
  expect(await seenBy(buyer, seller)).toEqual([]);
  expect(await shelf('expired')).toEqual(['expired']);
  const socket = await seller.connect();
  await town.sweep();
  await expect
    .poll(() => socket.heard)
    .toContainEqual(['listing.status', { id: listing.id, status: 'expired' }]);

  const renewed = await seller.call(api.renewListing, byId(listing));
  expect((new Date(renewed.expiresAt) - town.now()) / 86_400_000).toBeCloseTo(30);
  expect(await seenBy(buyer, seller)).toEqual(['Tomatoes']);
});
