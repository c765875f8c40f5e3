import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildServer } from '../../scripts/build-server';
import { openEmbedded } from '../src/platform/db/embedded';

/** Migrates one database, which each test app copies. */
export default async function setUp({ provide }) {
  await buildServer();
  const folder = await mkdtemp(join(tmpdir(), 'market-template-'));
  await (await openEmbedded(folder)).close();
  provide('template', { folder });
  return () => rm(folder, { recursive: true });
}
