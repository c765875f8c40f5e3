import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { freePort } from './free-port';

const DEBIAN = '/usr/lib/postgresql';
const NOBODY = 65534;

function binaries() {
  if (process.env.POSTGRES_BIN) return process.env.POSTGRES_BIN;
  if (existsSync(DEBIAN)) return join(DEBIAN, readdirSync(DEBIAN).sort().at(-1), 'bin');
  throw new Error(
    'PostgreSQL is missing. Run `apt-get install postgresql`, or set POSTGRES_BIN to the folder of initdb.',
  );
}

/** A throwaway cluster on loopback. `settings` are PostgreSQL's own. */
export async function startCluster(settings: Record<string, string> = { fsync: 'off' }) {
  const folder = mkdtempSync(join(tmpdir(), 'market-postgres-'));
  // PostgreSQL refuses to run as root.
  const owner = process.getuid?.() === 0 ? { uid: NOBODY, gid: NOBODY } : undefined;
  if (owner) chownSync(folder, owner.uid, owner.gid);
  const run = (program: string, ...flags: string[]) =>
    execFileSync(join(binaries(), program), ['-D', folder, ...flags], {
      ...owner,
      cwd: folder,
      stdio: 'ignore',
    });

  const port = await freePort();
  const options = Object.entries({
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: folder,
    max_connections: 200,
    ...settings,
  });
  const start = () =>
    void run(
      'pg_ctl',
      'start',
      '-l',
      join(folder, 'log'),
      '-o',
      options.map(([name, value]) => `-c ${name}=${value}`).join(' '),
    );
  const stop = () => void run('pg_ctl', 'stop', '-m', 'immediate');
  run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--locale=C.UTF-8', '--no-sync');
  start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    stop,
    remove() {
      stop();
      rmSync(folder, { recursive: true });
    },
  };
}

/** Returns the new database's address. */
export async function createDatabase(clusterUrl: string, template = 'template0') {
  const name = `market_${randomUUID().slice(0, 8)}`;
  const client = new pg.Client(clusterUrl);
  await client.connect();
  await client.query(`create database ${name} template ${template}`).finally(() => client.end());
  return new URL(name, clusterUrl).href;
}
