import { buildApp } from '../app';
import type { Settings } from '../platform/settings';
import { beginWork } from '../platform/work';
import { openChannel } from './channel';
import { moderatorsOf } from './tasks';

const SHUTDOWN_LIMIT_MS = 20_000;

export async function serve(settings: Settings) {
  const app = await buildApp(settings);
  const closeChannel = settings.DATABASE_URL ? undefined : await openChannel(app.services);
  const unstaffed = (await moderatorsOf(beginWork(app.services))).length === 0;
  const address = await app.listen();

  async function stop() {
    setTimeout(() => process.exit(1), SHUTDOWN_LIMIT_MS);
    await closeChannel?.();
    await app.close();
    process.exit(0);
  }
  let stopping: Promise<void> | undefined;
  // Under npm, Ctrl-C arrives twice.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void (stopping ??= stop()));

  console.log(`Neighborhood Marketplace is at ${address}`);
  if (unstaffed) {
    console.log('There is no moderator, so reports and screened listings will wait. Make one with:');
    console.log(`  node ${process.argv[1]} moderator add EMAIL`);
  }
  app.startBackgroundWork();
  return address;
}
