import { execSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { api } from '@market/contract';
import { expect, onTestFinished, test } from 'vitest';
import { signUp } from '../../test/client';
import { samplePhoto } from '../../test/photo-folder';
import { scratchFolder } from '../../test/scratch';
import { startServer } from '../../test/server-process';

test('installed from its tarball outside the checkout, it serves the web app and drafts a real photo', async () => {
  const folder = scratchFolder();
  // Without npm's own variables, which would point it back at the checkout.
  const env = Object.fromEntries(
    Object.entries(process.env).filter(([name]) => !/^npm_(package|lifecycle|config_local)/.test(name)),
  );
  const npm = (words, cwd?) =>
    execSync(`npm ${words} --loglevel=error`, { cwd, env: { ...env, ONNXRUNTIME_NODE_INSTALL: 'skip' } });
  npm(`pack --ignore-scripts --pack-destination ${folder}`);
  writeFileSync(join(folder, 'package.json'), '{}');
  npm('install --prefer-offline --no-audit ./neighborhood-marketplace-*.tgz', folder);

  const server = await startServer(
    { LARGE_MODEL: 'off' },
    join(folder, 'node_modules/.bin/neighborhood-marketplace'),
  );
  onTestFinished(() => server.stop());
  expect(await (await fetch(`${server.address}/markets/any`)).text()).toContain('<div id="root">');
  await server.modelsReady();
  const seller = await signUp(server.address);
  const photoKey = await seller.upload(readFileSync(samplePhoto('formats', 'chocolate-chip-cookies.webp')));
  expect((await seller.call(api.draftFromPhoto, { body: { photoKey } })).title).toMatch(/cookies/i);
});
