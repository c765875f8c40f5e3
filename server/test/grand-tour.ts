import { randomUUID } from 'node:crypto';
import { api } from '@market/contract';
import { MADISON, PASSWORD } from './client';
import { ask, block, decideOn, itemsOf, reportOn, reverse, startChat, unblock } from './dealings';
import { asDelivery, offerDelivery, placeOrder } from './orders';

const byId = ({ id }) => ({ params: { id } });
const inHours = (hours) => new Date(Date.now() + hours * 3_600_000).toISOString();
const today = inHours(0).slice(0, 10);
const PLOT = { type: 'plot', plotSizeSqft: 100, availableFrom: today, availableUntil: today };

async function readAll(person, input, ...endpoints) {
  for (const endpoint of endpoints) await person.call(endpoint, input);
}

async function selling({ me, word, picture }) {
  const photo = await me.upload(picture);
  const permit = await me.call(api.uploadPermit, { file: picture, form: { categoryId: 'eggs' } });
  const first = await me.post({
    title: `Kale ${word}`,
    description: word,
    photos: [photo],
    quantity: 9,
    permitIds: [permit.id],
  });
  const second = await me.post({ title: `Beets ${word}` });
  const spot = await me.call(api.createSpot, { body: { label: word, zip: MADISON.zip } });
  await me.call(api.updateSpot, { params: { id: first.pickupSpotId }, body: { directions: word } });
  await me.call(api.deleteSpot, byId(spot));
  await me.call(api.updateListing, { ...byId(second), body: { description: `Edited ${word}` } });
  await me.call(api.renewListing, byId(second));
  await me.call(api.deleteListing, byId(await me.post({ title: `Gone ${word}` })));
  await me.call(api.updateOwnMarket, {
    body: {
      name: word,
      story: word,
      coverKey: photo,
      paymentHandles: [{ label: 'Venmo', value: word }],
      deliveryEnabled: true,
    },
  });

  const bundle = { title: word, listingIds: [first.id, second.id] };
  const basket = await me.call(api.createBasket, { body: { ...bundle, priceCents: 700 } });
  await me.call(api.updateBasket, { ...byId(basket), body: { priceCents: 650 } });
  const drop = await me.call(api.createDrop, {
    body: { ...bundle, startsAt: inHours(1), endsAt: inHours(3) },
  });
  await me.call(api.updateDrop, { ...byId(drop), body: { endsAt: inHours(4) } });
  await me.call(api.getDrop, byId(drop));
  await me.call(api.cancelDrop, byId(await me.call(api.repeatDrop, byId(drop))));
  await me.call(api.cancelDrop, byId(drop));
  await me.call(api.deleteBasket, byId(basket));

  await me.call(api.getPhoto, { params: { key: photo } });
  await me.call(api.getListing, byId(first));
  await readAll(
    me,
    { params: { id: me.marketId } },
    api.getMarket,
    api.listMarketListings,
    api.listMarketDrops,
    api.listMarketBaskets,
  );
  await readAll(
    me,
    {},
    api.getOwnMarket,
    api.listOwnListings,
    api.listOwnDrops,
    api.listSpots,
    api.listPermits,
  );
}

async function drafting({ me, word, picture }) {
  const photoKey = await me.upload(picture);
  const draft = await me.call(api.draftFromPhoto, { body: { photoKey } });
  const written = await me.call(api.writeDraft, {
    body: { photoKey: await me.upload(picture), title: word },
  });
  await me.call(api.reviseDraft, { ...byId(draft), body: { itemId: 'tomatoes', variety: word } });
  await me.call(api.cropDraft, {
    ...byId(draft),
    body: { photoKey, box: { left: 0, top: 0, width: 0.5, height: 0.5 } },
  });
  await readAll(me, byId(written), api.discardDraft, api.restoreDraft, api.getDraft);
  await me.call(api.mergeDrafts, { ...byId(draft), body: { draftIds: [written.id] } });
  await readAll(me, {}, api.listDrafts, api.listCatalogue, api.planGarden);
  const listing = await me.call(api.publishDraft, { ...byId(draft), body: { variety: word } });

  for (const answer of [api.cancelAction, api.confirmAction]) {
    const { action } = await me.call(api.askAssistant, {
      body: { text: `mark the ${word} tomatoes sold out`, listingId: listing.id },
    });
    await me.call(answer, byId(action));
  }
}

async function buying({ me, friend }) {
  const market = { params: { id: friend.marketId } };
  await readAll(me, market, api.followMarket, api.unfollowMarket, api.followMarket);
  await friend.post();
  await readAll(
    me,
    byId(await friend.post({ quantity: 0 })),
    api.askForRestockAlert,
    api.cancelRestockAlert,
    api.askForRestockAlert,
    api.getRestockAlert,
  );
  await me.call(api.mapListings, { query: { south: 42.9, north: 43.3, west: -89.6, east: -89.2 } });
  const updates = await itemsOf(me, api.listUpdates);
  await me.call(api.listUpdateListings, byId(updates.find(({ kind }) => kind === 'new_listings')));
  await readAll(
    me,
    {},
    api.browseListings,
    api.listCategories,
    api.listFollowedMarkets,
    api.listFollowedDrops,
    api.listFollowedListings,
    api.suggestMarkets,
  );
  await readAll(
    me,
    {},
    api.markFollowedSeen,
    api.getUnreadUpdates,
    api.markUpdatesRead,
    api.getAlertSettings,
    api.updateAlertSettings,
  );
}

async function dealing({ me, friend, word }) {
  const chat = await startChat(me, friend, { title: `Chard ${word}` });
  await chat.say(me, word);
  await chat.say(friend, 'Thank you');
  await readAll(
    me,
    { params: chat.params },
    api.sendDirections,
    api.getThread,
    api.listMessages,
    api.readThread,
  );
  await me.call(api.declineClaim, byId(await ask(friend, await me.post({ title: `Leeks ${word}` }))));
  await readAll(me, byId(await ask(me, await friend.post(), word)), api.getClaim, api.withdrawClaim);
  await friend.call(api.approveClaim, byId(await ask(me, await friend.post(), word)));
  await me.call(api.updateRequestInbox, { body: { holdNewAccounts: false } });
  await readAll(
    me,
    {},
    api.listThreads,
    api.countUnreadMessages,
    api.listSentClaims,
    api.listIncomingClaims,
    api.getRequestInbox,
  );
  await reportOn(friend, 'thread', chat.threadId);
}

async function ordering({ me, friend, word }) {
  const mine = await me.post({ title: `Squash ${word}`, quantity: 9 });
  await readAll(me, byId(await placeOrder(friend, mine)), api.getOrder, api.acceptOrder, api.completeOrder);
  await me.call(api.declineOrder, byId(await placeOrder(friend, mine)));
  await me.call(api.acceptOrder, byId(await placeOrder(friend, mine)));

  await offerDelivery(friend);
  const theirs = await friend.post({ quantity: 9 });
  await me.call(api.cancelOrder, byId(await placeOrder(me, theirs)));
  await friend.call(api.acceptOrder, byId(await placeOrder(me, theirs, asDelivery(MADISON, word))));
  await readAll(me, {}, api.listOrders, api.listIncomingOrders);
}

async function growing({ me, friend, word, picture }) {
  await startChat(me, friend, { ...PLOT, title: `Bed ${word}`, plotTerms: word });
  await startChat(friend, me, { ...PLOT, plotTerms: 'Water it' });
  const [log] = await itemsOf(me, api.listGrowLogs);
  const note = async () =>
    me.call(api.addGrowEntry, {
      ...byId(log),
      body: { stage: 'planted', note: word, photos: [await me.upload(picture)] },
    });
  await note();
  await me.call(api.deleteGrowEntry, { params: { id: log.id, entryId: (await note()).id } });
  await readAll(me, byId(log), api.getGrowLog, api.listGrowEntries);

  const record = () =>
    me.call(api.addLedgerEntry, { body: { kind: 'sale', amountCents: 500, date: today, note: word } });
  await me.call(api.updateLedgerEntry, { ...byId(await record()), body: { amountCents: 600 } });
  await me.call(api.deleteLedgerEntry, byId(await record()));
  await readAll(me, { query: { month: today.slice(0, 7) } }, api.listLedgerEntries, api.getLedgerSummary);
}

async function disputing({ me, friend, rival, moderator, word, picture }) {
  const report = await reportOn(me, 'listing', (await rival.post()).id, { reason: 'scam', text: word });
  await me.call(api.getReportCopy, byId(report));
  await me.call(api.previewBlock, { params: { userId: rival.id } });
  await block(me, rival);
  await readAll(me, {}, api.listOwnReports, api.listBlocks);
  await unblock(me, rival);

  const listing = await me.post({ title: `Jam ${word}`, photos: [await me.upload(picture)] });
  const opened = await moderator.call(api.openCase, {
    body: { targetType: 'listing', targetId: listing.id },
  });
  await readAll(moderator, byId(opened), api.leaseCase, api.getCase, api.listCaseLog, api.releaseCase);
  await moderator.call(api.addCaseNote, { ...byId(opened), body: { text: `Spoke to ${me.displayName}` } });
  await reverse(moderator, await decideOn(moderator, 'listing', listing.id, 'reject'));
  const { decisionId } = await decideOn(moderator, 'listing', listing.id, 'remove');
  await me.call(api.listOwnDecisions);
  await me.call(api.appealDecision, { params: { id: decisionId }, body: { text: word } });
  await moderator.call(api.sealPhoto, { ...byId(opened), body: { key: listing.photos[0] } });

  const waiting = await me.post({ title: `Honey ${word}` });
  const { id, version } = await moderator.call(api.openCase, {
    body: { targetType: 'listing', targetId: waiting.id },
  });
  await moderator.call(api.decideBatch, { body: { cases: [{ id, version }], outcome: 'approve' } });
  await reportOn(friend, 'listing', waiting.id, { reason: 'unsafe_food' });
  await moderator.call(api.dismissReporter, {
    ...byId(me),
    body: { reportIds: [report.id], reason: 'Unfounded' },
  });
  await moderator.call(api.staffLookUp, { query: { q: me.email } });
  await moderator.call(api.getPersonFile, byId(me));
  await moderator.call(api.releaseCase, byId(await moderator.call(api.leaseNextCase)));
  const stock = { outcome: 'warn', text: `Be kind ${randomUUID()}` };
  await readAll(
    moderator,
    { ...byId(await moderator.call(api.addStockReason, { body: stock })), body: stock },
    api.updateStockReason,
    api.deleteStockReason,
  );
  await readAll(moderator, {}, api.listCases, api.countCases, api.getStaffProfile, api.listStockReasons);
  await moderator.call(api.namePersonalAccount, { body: { personalEmail: rival.email } });
}

async function keepingHouse({ me }) {
  await me.call(api.changePassword, { body: { currentPassword: PASSWORD, password: PASSWORD } });
  const { token } = await me.call(api.signIn, { body: { email: me.email, password: PASSWORD } });
  await me.call(api.signOut, { headers: { authorization: `Bearer ${token}` } });
  await me.call(api.getZip, { params: { zip: me.zip } });
  await readAll(me, {}, api.getMe, api.updateMe, api.health, api.readiness);
}

/** `me` uses every feature, with `word` in all that they write and `picture` as each photo, and `friend`, `rival` and `moderator` play the other parts. */
export async function takeGrandTour(cast) {
  await cast.friend.call(api.followMarket, { params: { id: cast.me.marketId } });
  for (const leg of [selling, drafting, buying, dealing, ordering, growing, disputing, keepingHouse])
    await leg(cast);
}
