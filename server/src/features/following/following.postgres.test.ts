import { api } from '@market/contract';
import { expect, onTestFinished, test, vi } from 'vitest';
import { clientOf } from '../../../test/client';
import { startTestApp, useTestApp } from '../../../test/test-app';

const town = useTestApp();

test('a follow that races a block never outlives it', async () => {
  const seller = await town.signUp();
  const buyers = await Promise.all(Array.from({ length: 8 }, () => town.signUp()));
  await Promise.all(
    buyers.flatMap((buyer) => [
      buyer.attempt(api.followMarket, { params: { id: seller.marketId } }),
      seller.call(api.blockUser, { params: { userId: buyer.id } }),
    ]),
  );
  expect((await seller.call(api.getOwnMarket)).followerCount).toBe(0);
});

test('following through one server reaches a socket that is open on another', async () => {
  const other = await startTestApp({
    environment: { DATABASE_URL: town.app.services.settings.DATABASE_URL },
  });
  onTestFinished(() => other.close());
  const [seller, buyer] = [await town.signUp(), await town.signUp()];
  const socket = await clientOf(other.address, buyer.token).connect();
  onTestFinished(() => void socket.close());
  const heard = () => socket.heard.map(([name]) => name);
  const roundTrip = async () => {
    socket.heard.length = 0;
    await vi.waitFor(async () => {
      await buyer.call(api.markUpdatesRead);
      expect(heard()).toContain('update.changed');
    }, 10_000);
  };

  await roundTrip();
  await buyer.call(api.followMarket, { params: { id: seller.marketId } });
  await roundTrip();
  await seller.post();
  await vi.waitFor(() => expect(heard()).toContain('update.new'), 10_000);
});
