import { api, nextPickupWindows, type Listing } from '@market/contract';
import { addDays, addHours, startOfHour } from 'date-fns';
import { callerOf, type Caller } from '../api-caller';
import { drawGoods } from './pictures';
import { STALLS } from './stalls';

type Stall = (typeof STALLS)[keyof typeof STALLS];
const HOURS = [2, 4, 6].map((weekday) => ({ weekday, open: '09:00', close: '13:00' }));
const byId = ({ id }: { id: string }) => ({ params: { id } });

/** Fills an empty server through its API, as its people would. */
export async function settleSampleTown(address: string, password: string, moderator: Caller) {
  async function join(handle: string, displayName: string, { zip, ...location }: Stall['pin']) {
    const body = { email: `${handle}@example.org`, password, displayName, zip, location, acceptTerms: true };
    const { token, user } = await callerOf(address).call(api.signUp, { body });
    return { ...user, marketId: String(user.marketId), ...callerOf(address, token) };
  }

  async function openStall(handle: string, { name, pin, goods }: Stall) {
    const seller = await join(handle, `${name} keeper`, pin);
    await seller.call(api.createSpot, {
      body: { ...pin, label: 'Front porch', hours: HOURS, directions: 'Look for the green cooler.' },
    });
    const posted = new Map<string, Listing>();
    for (const { fields, shape, color } of goods) {
      const { key } = await seller.call(api.uploadPhoto, { file: await drawGoods(shape, color) });
      posted.set(fields.title, await seller.call(api.createListing, { body: { ...fields, photos: [key] } }));
    }
    const listing = (title: string) => posted.get(title) as Listing;
    const market = {
      name,
      story: 'A sample Market, to show how a real one looks.',
      coverKey: [...posted.values()][2]?.photos[0],
    };
    const terms = {
      paymentHandles: [{ label: 'Cash', value: 'At pickup' }],
      deliveryEnabled: true,
      deliveryRadiusMi: 5,
      deliveryFeeCents: 300,
    };
    await seller.call(api.updateOwnMarket, { body: { ...market, ...terms } });
    return { ...seller, listing, idsOf: (...titles: string[]) => titles.map((title) => listing(title).id) };
  }

  const buyer = await join('buyer', 'Sample buyer', { zip: '53703', lat: 43.07, lng: -89.39 });
  const kitchen = await openStall('kitchen', STALLS.kitchen);
  const orchard = await openStall('orchard', STALLS.orchard);
  const garden = await openStall('garden', STALLS.garden);
  for (const { marketId } of [kitchen, orchard, garden])
    await buyer.call(api.followMarket, { params: { id: marketId } });

  // The honey and the jam stay in the queue.
  const approved = kitchen.idsOf('Sourdough loaf', 'Eggs');
  for (const { id, version, targetId } of (await moderator.call(api.listCases)).items) {
    if (approved.includes(targetId))
      await moderator.call(api.decideCase, { params: { id }, body: { version, outcome: 'approve' } });
  }
  const report = {
    targetType: 'listing',
    targetId: orchard.listing('Plums').id,
    reason: 'spam',
    text: 'A sample report.',
  } as const;
  await buyer.call(api.createReport, { body: report });

  const hour = startOfHour(new Date());
  const lasting = (start: Date) => ({
    startsAt: start.toISOString(),
    endsAt: addHours(start, 4).toISOString(),
  });
  await garden.call(api.createDrop, {
    body: { title: 'Picked today', ...lasting(hour), listingIds: garden.idsOf('Heirloom tomatoes', 'Kale') },
  });
  await orchard.call(api.createDrop, {
    body: {
      title: 'Fruit day',
      ...lasting(addDays(hour, 2)),
      listingIds: orchard.idsOf('Apples', 'Peaches'),
    },
  });
  await garden.call(api.createBasket, {
    body: {
      title: 'Soup basket',
      priceCents: 900,
      listingIds: garden.idsOf('Heirloom tomatoes', 'Kale', 'Carrots'),
    },
  });

  await orchard.call(api.createClaim, {
    ...byId(garden.listing('Zucchini')),
    body: { message: 'Could I have two?' },
  });
  const claim = await buyer.call(api.createClaim, {
    ...byId(garden.listing('Sunny raised bed')),
    body: { message: 'I would like to grow beans.' },
  });
  const { threadId } = await garden.call(api.approveClaim, byId(claim));
  await garden.call(api.postMessage, {
    params: { id: String(threadId) },
    body: { text: 'It is yours. Come by on Saturday.' },
  });

  const [, opening] = nextPickupWindows({ hours: HOURS, timeZone: 'America/Chicago' }, hour, 2);
  const pickup = {
    mode: 'pickup',
    pickupWindowStart: opening?.start.toISOString(),
    pickupWindowEnd: opening?.end.toISOString(),
  } as const;
  const delivery = { mode: 'delivery', delivery: { address: '1 Sample Street', zip: '53703' } } as const;
  const order = (handover: typeof pickup | typeof delivery, ...titles: string[]) => {
    const lines = garden.idsOf(...titles).map((listingId) => ({ listingId, qty: 2 }));
    return buyer.call(api.createOrder, { body: { marketId: garden.marketId, lines, ...handover } });
  };
  const collected = await order(pickup, 'Carrots');
  await garden.call(api.acceptOrder, byId(collected));
  await garden.call(api.completeOrder, byId(collected));
  await garden.call(api.acceptOrder, byId(await order(delivery, 'Kale')));
  await order(pickup, 'Heirloom tomatoes', 'Carrots');

  const date = hour.toISOString().slice(0, 10);
  await garden.call(api.addLedgerEntry, {
    body: { kind: 'sale', amountCents: 2000, date, note: 'Farm stand' },
  });
  await garden.call(api.addLedgerEntry, {
    body: { kind: 'expense', expenseCategory: 'seed', amountCents: 500, date },
  });

  return { buyer, garden, orchard, kitchen };
}
