import { api } from '@market/contract';
import { addHours } from 'date-fns';
import { plainPhoto } from '../client';
import { ask, block, decideOn, itemsOf, reportOn, startChat } from '../dealings';
import { asDelivery, offerDelivery, placeOrder } from '../orders';
import { approvePlotGrower } from '../plots';

/** In all that the owner shows the public, so that it can be looked for in a reply. */
export const PUBLIC = 'Publicword';
/** In all that is for her alone, or for her and her partner. */
export const PRIVATE = 'Privateword';
/** In all that is for her and the staff. */
export const IN_REVIEW = 'Reviewword';

async function stockMarket(town, owner) {
  const photo = await owner.upload();
  const listing = await owner.post({ title: `${PUBLIC} tomatoes`, photos: [photo] });
  const [second, soldOut] = [
    await owner.post({ title: `${PUBLIC} kale` }),
    await owner.post({ title: `${PUBLIC} peas` }),
  ];
  await owner.call(api.updateListing, { params: soldOut, body: { status: 'sold_out' } });
  await owner.call(api.updateOwnMarket, { body: { story: `${PUBLIC} story` } });

  const listingIds = [listing.id, second.id];
  const window = { startsAt: addHours(town.now(), 24), endsAt: addHours(town.now(), 26) };
  const dropFields = { title: `${PUBLIC} Drop`, listingIds, ...window };
  const basketFields = { title: `${PUBLIC} Basket`, listingIds, priceCents: 900 };
  const drop = await owner.call(api.createDrop, { body: dropFields });
  const basket = await owner.call(api.createBasket, { body: basketFields });
  return { photo, listing, soldOut, dropFields, drop, basketFields, basket };
}

async function keepPrivateRecords(owner) {
  const privatePhoto = await owner.upload();
  const writeDraft = () =>
    owner.call(api.writeDraft, { body: { title: `${PRIVATE} beans`, photoKey: privatePhoto } });
  const entry = { kind: 'sale', amountCents: 500, date: '2027-01-02', note: PRIVATE };
  return {
    privatePhoto,
    draft: await writeDraft(),
    otherDraft: await writeDraft(),
    ledgerEntry: await owner.call(api.addLedgerEntry, { body: entry }),
    action: (await owner.call(api.askAssistant, { body: { text: 'mark my kale sold out' } })).action,
  };
}

async function dealWith(owner, partner, listing) {
  const chat = await startChat(owner, partner, { title: `${PUBLIC} leeks` });
  await chat.say(partner, PRIVATE);
  await owner.call(api.sendDirections, chat);
  const { log } = await approvePlotGrower(owner, partner);
  const growEntry = await partner.call(api.addGrowEntry, {
    params: log,
    body: { stage: 'planted', note: PRIVATE },
  });
  await offerDelivery(owner);
  const order = await placeOrder(partner, listing, asDelivery(undefined, `${PRIVATE} Street`));
  const update = (await itemsOf(partner, api.listUpdates)).find(({ kind }) => kind === 'new_listings');
  return { thread: chat.params, claim: await ask(partner, listing, PRIVATE), order, log, growEntry, update };
}

async function meetStaff(owner, partner, moderator) {
  const unreviewedPhoto = await owner.upload();
  const permit = await owner.call(api.uploadPermit, {
    file: await plainPhoto(),
    form: { categoryId: 'eggs' },
  });
  const eggs = {
    title: `${IN_REVIEW} eggs`,
    categoryId: 'eggs',
    photos: [unreviewedPhoto],
    permitIds: [permit.id],
  };
  const unreviewed = await owner.post(eggs);
  const removed = await owner.post({ title: `${IN_REVIEW} beets` });
  const stockReason = { outcome: 'warn', text: 'Be kind' };
  return {
    unreviewedPhoto,
    permit,
    unreviewed,
    removed,
    removal: { id: (await decideOn(moderator, 'listing', removed.id, 'remove')).decisionId },
    report: await reportOn(owner, 'user', partner.id, { text: IN_REVIEW }),
    screening: await moderator.call(api.openCase, {
      body: { targetType: 'listing', targetId: unreviewed.id },
    }),
    stockReason: await moderator.call(api.addStockReason, { body: stockReason }),
  };
}

/** An owner with one of everything, a partner who deals with her, and the four who are walked past it all. */
export async function buildWorld(town) {
  const [owner, partner, stranger, blocked, suspended] = await Promise.all(
    ['Olive', 'Pat', 'Stranger', 'Blocked', 'Suspended'].map((name) => town.signUp({ name })),
  );
  const moderator = await town.moderator();
  for (const follower of [partner, blocked, suspended])
    await follower.call(api.followMarket, { params: { id: owner.marketId } });

  // The blocked user has a past with her, from which nothing new may reach him.
  const earlier = await startChat(owner, blocked, { title: 'Radishes' });
  const spot = await owner.spot();
  await owner.call(api.updateSpot, { params: spot, body: { directions: `${PRIVATE} Lane` } });
  await owner.call(api.sendDirections, earlier);
  const earlierOrder = await placeOrder(blocked, earlier.listing);
  await block(owner, blocked);
  await decideOn(moderator, 'user', suspended.id, 'suspend');
  await owner.call(api.updateMe, { body: { displayName: `Olive ${PUBLIC}` } });

  const goods = await stockMarket(town, owner);
  return {
    owner,
    partner,
    walkers: { stranger, blocked, suspended, moderator },
    market: { id: owner.marketId },
    spot,
    earlierThread: earlier.params,
    earlierOrder,
    earlierClaim: earlier.claim,
    file: await plainPhoto(),
    ...goods,
    ...(await keepPrivateRecords(owner)),
    ...(await dealWith(owner, partner, goods.listing)),
    ...(await meetStaff(owner, partner, moderator)),
  };
}
