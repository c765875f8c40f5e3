import type { AddressInfo } from 'node:net';
import { authenticate } from './features/accounts';
import { features } from './features';
import { failureCode } from './platform/db/failures';
import { createHttpServer } from './platform/http/http-server';
import { forgetOldRequests } from './platform/http/idempotency';
import { serveMetrics } from './platform/http/metrics';
import { serveRoute } from './platform/http/serve-route';
import { createLog } from './platform/log';
import { createMailer } from './platform/mail';
import { serveSockets } from './platform/realtime/serve-sockets';
import { createSocketServer } from './platform/realtime/socket-server';
import type { StandIn } from './platform/resources';
import { localAddress, OperatorError, type Settings } from './platform/settings';
import { openDatabase, openFileStore } from './platform/stores';
import { EVERY_MINUTE, scheduleSweeps } from './platform/sweeps';
import { beginWork, type Services } from './platform/work';

export type App = Awaited<ReturnType<typeof buildApp>>;

/** Assembles a server that does not yet listen or run timed work. */
export async function buildApp(
  settings: Settings,
  { clock = () => new Date(), standIns = [] as StandIn[] } = {},
) {
  const log = createLog(settings);
  const database = await openDatabase(settings, log);
  const http = await createHttpServer({ settings, log });
  const services: Services = {
    settings,
    log,
    clock,
    db: database.db,
    files: await openFileStore(settings),
    mailer: createMailer(settings),
    io: createSocketServer(http.server, database.pool, log),
    listeners: features.flatMap((feature) => feature.listeners ?? []),
    resources: new Map(standIns.map(([resource, value]) => [resource, { value, close: () => undefined }])),
  };
  const sweeps = [forgetOldRequests, ...features.flatMap((feature) => feature.sweeps ?? [])];
  if (database.upkeep) sweeps.push({ name: 'database upkeep', schedule: EVERY_MINUTE, run: database.upkeep });
  let stopSweeps: (() => Promise<void>) | undefined;

  await serveMetrics(http, services);
  for (const route of features.flatMap((feature) => feature.routes ?? []))
    serveRoute(http, services, authenticate, route);
  serveSockets(services, authenticate, features);

  return {
    http,
    services,
    sweeps,

    /** Returns the address that it listens at. */
    async listen() {
      const { HOST: host, PORT: port } = settings;
      await http.listen({ host, port }).catch((error: Error) => {
        const cause =
          failureCode(error) === 'EADDRINUSE' ? 'another program is using that port' : error.message;
        throw new OperatorError(`Cannot listen on ${host}:${port}: ${cause}. Check HOST and PORT.`);
      });
      const address = localAddress(host, (http.server.address() as AddressInfo).port);
      if (settings.PUBLIC_URL === localAddress(host, 0)) settings.PUBLIC_URL = address;
      return address;
    },

    startBackgroundWork() {
      stopSweeps = scheduleSweeps(services, sweeps);
      for (const { start } of features) if (start) beginWork(services).afterCommit(start);
    },

    /** Lets requests under way finish. Sockets are cut, not told to leave, so that their apps reconnect. */
    async close() {
      services.io.engine.close();
      await services.io.of('/').adapter.close();
      // A connection that was busy when closing began would otherwise be kept alive after its reply.
      const closingIdle = setInterval(() => http.server.closeIdleConnections(), 100);
      await Promise.all([http.close(), stopSweeps?.()]).finally(() => clearInterval(closingIdle));
      await Promise.all([...services.resources.values()].map(({ close }) => close()));
      await database.close();
    },
  };
}
