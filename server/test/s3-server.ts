import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Client } from 'minio';
import { vi } from 'vitest';
import { freePort } from './free-port';

/** SeaweedFS on loopback, with one empty bucket. */
export async function startS3Server() {
  const folder = mkdtempSync(join(tmpdir(), 'market-s3-'));
  const credentials = { accessKey: 'market', secretKey: 'a/secret+key' };
  writeFileSync(
    join(folder, 's3.json'),
    JSON.stringify({ identities: [{ name: 'market', credentials: [credentials], actions: ['Admin'] }] }),
  );

  const ports = {};
  for (const part of ['master', 'volume', 'filer', 's3']) {
    for (const flag of [`${part}.port`, `${part}.port.grpc`]) ports[flag] = await freePort();
  }
  const flags = {
    ...ports,
    ip: '127.0.0.1',
    dir: folder,
    s3: true,
    's3.config': 's3.json',
    's3.port.iceberg': 0,
    'master.peers': 'none',
    'master.telemetry': false,
    'master.volumeSizeLimitMB': 16,
  };
  const child = spawn(
    'weed',
    ['server', ...Object.entries(flags).map(([name, value]) => `-${name}=${value}`)],
    { cwd: folder, stdio: 'ignore' },
  );
  await once(child, 'spawn').catch(() => {
    throw new Error(
      'SeaweedFS is missing. Run `micromamba create -p DIR -c conda-forge seaweedfs`, and put DIR/bin on PATH.',
    );
  });

  const client = new Client({ endPoint: '127.0.0.1', port: ports['s3.port'], useSSL: false, ...credentials });
  await vi.waitFor(() => client.makeBucket('photos'), { timeout: 90_000, interval: 500 });
  return {
    url: `http://market:${encodeURIComponent(credentials.secretKey)}@127.0.0.1:${ports['s3.port']}/photos`,
    async remove() {
      child.kill('SIGKILL');
      await once(child, 'exit');
      rmSync(folder, { recursive: true });
    },
  };
}
