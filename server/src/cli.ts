#!/usr/bin/env node
import { program } from 'commander';
import manifest from '../../package.json';
import { buildApp } from './app';
import { OperatorError, readSettings } from './platform/settings';

program.name(manifest.name).description(manifest.description).version(manifest.version);

program
  .command('serve')
  .description('serve the API and the web app')
  .action(async () => {
    const app = await buildApp(readSettings(process.env));
    console.log(`Neighborhood Marketplace is at ${await app.listen()}`);
    app.startBackgroundWork();
    for (const signal of ['SIGINT', 'SIGTERM'])
      process.once(signal, () => void app.close().then(() => process.exit()));
  });

await program.parseAsync().catch((error: unknown) => {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exit(1);
});
