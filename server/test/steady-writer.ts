import { setTimeout } from 'node:timers/promises';
import { api } from '@market/contract';
import { signUp } from './client';
import { freePort } from './free-port';
import { startServer } from './server-process';

const WRITERS = 4;
const GIVE_UP_MS = 120_000;

/** Posts listings without pause and as the outbox does: each is retried under its key until it is acknowledged. */
export async function startWriting(address) {
  const seller = await signUp(address);
  await seller.spot();
  const acknowledged = [];
  const refusals = new Set();
  let stopping = false;

  async function post(title) {
    const body = { type: 'free', title, description: 'Ripe now. '.repeat(150), categoryId: 'vegetables' };
    for (const start = Date.now(); Date.now() - start < GIVE_UP_MS; await setTimeout(100)) {
      const { status } = await seller
        .attempt(api.createListing, { body, key: title })
        .catch(() => ({ status: 'no answer' }));
      if (status === 200) return acknowledged.push(title);
      if (status < 500) throw new Error(`A write was refused for good with ${status}`);
      refusals.add(status);
    }
    throw new Error('The server did not recover');
  }
  const writing = Promise.all(
    Array.from({ length: WRITERS }, async (_, writer) => {
      for (let made = 0; !stopping; made++)
        await Promise.all([post(`Kale ${writer}-${made}`), setTimeout(40)]);
    }),
  );

  return {
    refusals,

    async someMore(count = 8) {
      for (const goal = acknowledged.length + count; acknowledged.length < goal;)
        await Promise.race([writing, setTimeout(5)]);
    },

    /** Stops, and compares what is stored with what was acknowledged. */
    async audit() {
      stopping = true;
      await writing;
      const stored = [];
      for (
        let page = { nextCursor: '' };
        page.nextCursor !== null;
        stored.push(...page.items.map(({ title }) => title))
      ) {
        page = await seller.call(api.listOwnListings, { query: { cursor: page.nextCursor } });
      }
      const distinct = new Set(stored);
      return {
        acknowledged: acknowledged.length,
        lost: acknowledged.filter((title) => !distinct.has(title)).length,
        doubled: stored.length - distinct.size,
      };
    },
  };
}

/** Kills the server outright and starts it again, `kills` times, under writes. */
export async function killUnderWrites(environment, kills) {
  const settings = { ...environment, PORT: String(await freePort()), LARGE_MODEL: 'off' };
  let server = await startServer(settings);
  const writer = await startWriting(server.address);
  for (let kill = 0; kill < kills; kill++) {
    await writer.someMore(5 + ((kill * 7) % 11));
    await server.stop('SIGKILL');
    server = await startServer(settings);
  }
  return writer.audit().finally(() => server.stop());
}
