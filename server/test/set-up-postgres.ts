import { pino } from 'pino';
import { buildServer } from '../../scripts/build-server';
import { openPostgres } from '../src/platform/db/postgres';
import { createDatabase, startCluster } from './postgres-cluster';

/** Starts a cluster and migrates one database, which each test app copies. */
export default async function setUp({ provide }) {
  await buildServer();
  const cluster = await startCluster();
  const url = await createDatabase(cluster.url);
  await (await openPostgres(url, pino())).close();
  provide('template', { clusterUrl: cluster.url, name: new URL(url).pathname.slice(1) });
  return cluster.remove;
}
