import { randomUUID } from 'node:crypto';
import { MADISON, PASSWORD } from '../client';
import { orderBody } from '../orders';
import { rules } from './rules';
import { PUBLIC } from './world';

const { open, refusing, account, looking, trading, shown, approach, owners, partners } = rules;
const { borrowing, sharedPast, staff, staffUntried, rule, OK } = rules;

const AROUND_MADISON = { south: 42, north: 44, west: -90, east: -89 };
const BOX = { left: 0, top: 0, width: 0.5, height: 0.5 };

/** Each endpoint's calls, as `[rule, input]`, in the order that they are made. */
export function expectations(world) {
  const on = (thing, body?) => ({ params: { id: world[thing].id }, body });
  const photo = (key) => ({ params: { key } });
  const report = (targetType, { id }) => ({ body: { targetType, targetId: id, reason: 'spam' } });
  const toOwner = { params: { userId: world.owner.id } };
  const noToken = { params: { token: 'guess' } };
  const reason = 'A reason';
  const stockReason = { outcome: 'warn', text: reason };
  const newcomer = {
    email: `${randomUUID()}@example.org`,
    password: PASSWORD,
    displayName: 'New',
    zip: MADISON.zip,
  };
  const carrots = { type: 'free', title: 'Carrots', categoryId: 'vegetables' };
  const hiddenFromAllButStaff = rule(404, 404, 403, OK, 'owner');

  return {
    health: [[open]],
    readiness: [[open]],
    getOperatorContact: [[open]],
    listCategories: [[open]],
    getZip: [[open, { params: MADISON }]],
    signUp: [[open, { body: { ...newcomer, acceptTerms: true } }]],
    signIn: [[refusing(401), { body: { email: world.partner.email, password: 'a wrong password' } }]],
    requestPasswordReset: [[refusing(409), { body: { email: world.owner.email } }]],
    resetPassword: [[refusing(422), { body: { token: 'guess', password: PASSWORD } }]],
    confirmEmail: [[refusing(422), noToken]],
    unsubscribeFromEmail: [[refusing(422), noToken]],

    getMe: [[account]],
    updateMe: [[looking, { body: { zip: MADISON.zip } }]],
    getAlertSettings: [[account]],
    updateAlertSettings: [[account, { body: { alertsOn: true } }]],
    requestEmailConfirmation: [[rule(409, 409, 409, 409)]],
    listUpdates: [[account]],
    getUnreadUpdates: [[account]],
    markUpdatesRead: [[account, { body: { ids: [world.update.id] } }]],
    listUpdateListings: [[partners, on('update')]],

    browseListings: [
      [looking],
      [looking, { query: { q: PUBLIC } }],
      [looking, { query: { marketId: world.market.id } }],
      [looking, { query: { spotId: world.spot.id } }],
    ],
    mapListings: [[looking, { query: AROUND_MADISON }]],
    getListing: [
      [shown, on('listing')],
      [shown, on('soldOut')],
      [hiddenFromAllButStaff, on('unreviewed')],
      [hiddenFromAllButStaff, on('removed')],
    ],
    getPhoto: [
      [rule(OK, 404, 404, OK), photo(world.photo)],
      [rule(404, 404, 404, OK), photo(world.unreviewedPhoto)],
      [rule(404, 404, 404, OK), photo(world.permit.fileKey)],
      [rule(404, 404, 404, 404, 'owner'), photo(world.privatePhoto)],
    ],
    uploadPhoto: [[trading, { file: world.file }]],
    uploadPermit: [[trading, { file: world.file, form: { categoryId: 'eggs' } }]],
    listPermits: [[trading]],
    listSpots: [[trading]],
    createSpot: [[trading, { body: { label: 'Porch', ...MADISON } }]],
    updateSpot: [[owners, on('spot', { label: 'Gate' })]],
    listOwnListings: [[trading]],
    createListing: [
      [trading, { body: carrots }],
      [borrowing, { body: { ...carrots, photos: [world.privatePhoto] } }],
      [borrowing, { body: { ...carrots, pickupSpotId: world.spot.id } }],
      [borrowing, { body: { ...carrots, permitIds: [world.permit.id] } }],
    ],
    updateListing: [[owners, on('listing', { priceCents: 500 })]],
    renewListing: [[owners, on('listing')]],

    getOwnMarket: [[trading]],
    updateOwnMarket: [
      [trading, { body: { story: 'Mine' } }],
      [borrowing, { body: { coverKey: world.privatePhoto } }],
    ],
    getMarket: [[shown, on('market')]],
    listMarketListings: [[shown, on('market')]],
    listMarketDrops: [[shown, on('market')]],
    listMarketBaskets: [[shown, on('market')]],
    getDrop: [[shown, on('drop')]],
    listOwnDrops: [[trading]],
    createDrop: [[borrowing, { body: world.dropFields }]],
    updateDrop: [[owners, on('drop', { title: 'Renamed' })]],
    repeatDrop: [[owners, on('drop')]],
    cancelDrop: [[owners, on('drop')]],
    createBasket: [[borrowing, { body: world.basketFields }]],
    updateBasket: [[owners, on('basket', { priceCents: 100 })]],
    deleteBasket: [[owners, on('basket')]],

    suggestMarkets: [[trading]],
    followMarket: [[approach, on('market', {})]],
    listFollowedMarkets: [[trading]],
    listFollowedDrops: [[trading]],
    listFollowedListings: [[trading]],
    markFollowedSeen: [[trading, { body: { marketIds: [world.market.id] } }]],
    unfollowMarket: [[approach, on('market')]],
    askForRestockAlert: [[approach, on('soldOut')]],
    getRestockAlert: [[approach, on('soldOut')]],
    cancelRestockAlert: [[approach, on('soldOut')]],

    createClaim: [
      [approach, on('listing', {})],
      [rule(404, 404, 403, 403), on('unreviewed', {})],
    ],
    listSentClaims: [[trading], [trading, { query: { listingId: world.listing.id } }]],
    listIncomingClaims: [[trading]],
    getRequestInbox: [[trading]],
    updateRequestInbox: [[trading, { body: { holdNewAccounts: true } }]],
    getClaim: [
      [owners, on('claim')],
      [sharedPast, on('earlierClaim')],
    ],
    approveClaim: [
      [owners, on('claim')],
      [rule(404, 404, 403, 403), on('earlierClaim')],
    ],
    declineClaim: [[owners, on('claim')]],
    withdrawClaim: [[partners, on('claim')]],

    createOrder: [[approach, { body: orderBody(world.listing) }]],
    listOrders: [[trading]],
    listIncomingOrders: [[trading]],
    getOrder: [
      [owners, on('order')],
      [sharedPast, on('earlierOrder')],
    ],
    acceptOrder: [
      [owners, on('order')],
      [rule(404, 403, 403, 403), on('earlierOrder')],
    ],
    declineOrder: [[owners, on('order')]],
    completeOrder: [[owners, on('order')]],
    cancelOrder: [[partners, on('order')]],

    listThreads: [[trading]],
    countUnreadMessages: [[trading]],
    getThread: [
      [owners, on('thread')],
      [sharedPast, on('earlierThread')],
    ],
    listMessages: [
      [owners, on('thread')],
      [sharedPast, on('earlierThread')],
    ],
    readThread: [
      [owners, on('thread', {})],
      [sharedPast, on('earlierThread', {})],
    ],
    postMessage: [
      [owners, on('thread', { text: 'Hi' })],
      [rule(404, 403, 403, 403), on('earlierThread', { text: 'Hi' })],
    ],
    sendDirections: [
      [owners, on('thread')],
      [rule(404, 403, 403, 403), on('earlierThread')],
    ],

    listCatalogue: [[trading]],
    listDrafts: [[trading]],
    draftFromPhoto: [[borrowing, { body: { photoKey: world.privatePhoto } }]],
    readPriceList: [[borrowing, { body: { photoKey: world.privatePhoto } }]],
    writeDraft: [
      [trading, { body: { title: 'Carrots' } }],
      [borrowing, { body: { photoKey: world.privatePhoto } }],
    ],
    getDraft: [[owners, on('draft')]],
    reviseDraft: [[owners, on('draft', { title: 'Beans' })]],
    cropDraft: [[owners, on('draft', { photoKey: world.privatePhoto, box: BOX })]],
    discardDraft: [[owners, on('draft')]],
    restoreDraft: [[owners, on('draft')]],
    mergeDrafts: [[owners, on('draft', { draftIds: [world.otherDraft.id] })]],
    publishDraft: [[owners, on('draft', carrots)]],
    askAssistant: [
      [trading, { body: { text: 'what is worth selling?' } }],
      [trading, { body: { text: 'mark it sold out', listingId: world.unreviewed.id } }],
    ],
    cancelAction: [[owners, on('action')]],
    confirmAction: [[owners, on('action')]],
    planGarden: [[trading, { body: {} }]],

    listLedgerEntries: [[trading]],
    getLedgerSummary: [[trading, { query: { month: '2027-01' } }]],
    addLedgerEntry: [[trading, { body: { kind: 'sale', amountCents: 100, date: '2027-01-02' } }]],
    updateLedgerEntry: [[owners, on('ledgerEntry', { amountCents: 1 })]],
    deleteLedgerEntry: [[owners, on('ledgerEntry')]],
    listGrowLogs: [[trading]],
    getGrowLog: [[owners, on('log')]],
    listGrowEntries: [[owners, on('log')]],
    addGrowEntry: [[partners, on('log', { stage: 'sprouted' })]],
    deleteGrowEntry: [[partners, { params: { id: world.log.id, entryId: world.growEntry.id } }]],

    createReport: [
      [approach, report('listing', world.listing)],
      [approach, report('market', world.market)],
      [trading, report('user', world.owner)],
      [owners, report('thread', world.thread)],
      [owners, report('claim', world.claim)],
      [owners, report('order', world.order)],
      [sharedPast, report('order', world.earlierOrder)],
      [sharedPast, report('thread', world.earlierThread)],
      [sharedPast, report('claim', world.earlierClaim)],
    ],
    listOwnReports: [[trading]],
    getReportCopy: [[owners, on('report')]],
    previewBlock: [[trading, toOwner]],
    blockUser: [[trading, toOwner]],
    listBlocks: [[trading]],
    unblockUser: [[trading, toOwner]],
    listOwnDecisions: [[account], [account, { query: { listingId: world.removed.id } }]],
    appealDecision: [[rule(404, 404, 404, 404, 'owner'), on('removal', { text: reason })]],

    listCases: [[staff]],
    countCases: [[staff]],
    getCase: [[staff, on('screening')]],
    listCaseLog: [[staff, on('screening')]],
    leaseNextCase: [[staff, { body: {} }]],
    leaseCase: [[staff, on('screening')]],
    releaseCase: [[staff, on('screening')]],
    addCaseNote: [[staff, on('screening', { text: reason })]],
    openCase: [[staff, { body: { targetType: 'user', targetId: world.owner.id } }]],
    staffLookUp: [[staff, { query: { q: 'Olive' } }]],
    getPersonFile: [[staff, on('owner')]],
    getStaffProfile: [[staff]],
    listStockReasons: [[staff]],
    addStockReason: [[staff, { body: stockReason }]],
    updateStockReason: [[staff, on('stockReason', stockReason)]],
    deleteStockReason: [[staff, on('stockReason')]],
    sealPhoto: [[staffUntried, on('screening', { key: world.unreviewedPhoto })]],
    decideCase: [[staffUntried, on('screening', { version: world.screening.version, outcome: 'approve' })]],
    decideBatch: [[staffUntried, { body: { cases: [world.screening], outcome: 'approve' } }]],
    dismissReporter: [[staffUntried, on('owner', { reportIds: [world.report.id], reason })]],
    reverseDecision: [[staffUntried, on('removal', { reason })]],
    namePersonalAccount: [[staffUntried, { body: { personalEmail: world.partner.email } }]],

    deleteListing: [[owners, on('listing')]],
    deleteSpot: [[owners, on('spot')]],
    changePassword: [[account, { body: { currentPassword: PASSWORD, password: PASSWORD } }]],
    signOut: [[account]],
    deleteMe: [[account]],
  };
}
