import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { api } from '@market/contract';
import { builtFile } from '../packaged-files';
import { clientOf } from './client';

/** The built server in a process of its own. Without a DATA_DIR it gets a new one, removed when it stops. */
export async function startServer(environment = {}, command = builtFile('cli.js')) {
  const scratch = environment.DATA_DIR ? undefined : mkdtempSync(join(tmpdir(), 'market-server-'));
  const env = {
    ...process.env,
    PORT: '0',
    DATA_DIR: scratch,
    RATE_LIMIT_FACTOR: '1000',
    LOG_LEVEL: 'error',
    ...environment,
  };
  const child = spawn(process.execPath, [command, 'serve'], {
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');

  let output = '';
  const address = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', (chunk) => {
      output += chunk;
      if (/"level":50/.test(chunk)) process.stderr.write(chunk);
      const announced = / is at (http\S+)/.exec(chunk);
      if (announced) resolve(announced[1]);
    });
    exited.then(() => reject(new Error(`The server did not start:\n${output}`)));
  });

  return {
    address,
    env,
    pid: child.pid,
    output: () => output,

    async modelsReady() {
      for (;;) {
        const { ai } = await clientOf(address).call(api.health);
        if (ai === 'ready') return;
        if (ai === 'unavailable') throw new Error(`The models could not be loaded:\n${output}`);
        await setTimeout(250);
      }
    },

    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      const [code] = await exited;
      if (scratch) rmSync(scratch, { recursive: true, force: true });
      return code;
    },
  };
}
