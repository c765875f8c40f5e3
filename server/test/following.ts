import { api } from '@market/contract';
import { addHours, addYears } from 'date-fns';
import { eq } from 'drizzle-orm';
import { onTestFinished } from 'vitest';
import { users } from '../src/features/accounts';

/** The steps that tests of following share, in one test app. */
export function followingSteps(town) {
  const at = (seller) => ({ params: { id: seller.marketId } });
  const follow = (buyer, seller, level?) => buyer.call(api.followMarket, { ...at(seller), body: { level } });
  const updatesOf = async (person) => (await person.call(api.listUpdates)).items;
  const kindsOf = async (person) => (await updatesOf(person)).map(({ kind }) => kind);
  const unreadOf = (person) => person.call(api.getUnreadUpdates);
  const edit = (seller, { id }, body) => seller.call(api.updateListing, { params: { id }, body });
  const countOf = async (seller) => (await seller.call(api.getOwnMarket)).followerCount;
  const suspend = ({ id }, until: Date | null = addYears(town.now(), 1)) =>
    town.db.update(users).set({ suspendedUntil: until }).where(eq(users.id, id));

  async function sellerAndFollower(level?) {
    const [seller, buyer] = [await town.signUp({ name: 'Ana' }), await town.signUp({ name: 'Ben' })];
    await follow(buyer, seller, level);
    return { seller, buyer };
  }

  /** Returns a function that gives the alerts so far, once an event sent after them has arrived too. */
  async function listen(person) {
    const socket = await person.connect();
    onTestFinished(() => void socket.close());
    return async () => {
      await new Promise((resolve) => setTimeout(resolve, 30));
      const arrived = new Promise((resolve) => socket.once('update.changed', resolve));
      await person.call(api.markUpdatesRead, { body: { ids: [] } });
      await arrived;
      return socket.heard.filter(([name]) => name === 'update.new').map(([, alert]) => alert.kind);
    };
  }

  const hoursAhead = (from, until) => ({
    startsAt: addHours(town.now(), from).toISOString(),
    endsAt: addHours(town.now(), until).toISOString(),
  });
  const schedule = (seller, listing, from, until) =>
    seller.call(api.createDrop, {
      body: { title: 'Saturday box', listingIds: [listing.id], ...hoursAhead(from, until) },
    });

  return {
    at,
    follow,
    updatesOf,
    kindsOf,
    unreadOf,
    edit,
    countOf,
    suspend,
    sellerAndFollower,
    listen,
    hoursAhead,
    schedule,
  };
}
