import { once } from 'node:events';
import { readFile, rm } from 'node:fs/promises';
import { createServer, request, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { json, text } from 'node:stream/consumers';
import writeFileAtomic from 'write-file-atomic';
import { newToken, sha256 } from '../platform/secrets';
import { OperatorError, type Settings } from '../platform/settings';
import { beginWork, type Services } from '../platform/work';
import { performTask, type TaskName } from './tasks';

// Only one process can open the embedded database, so commands ask the server that holds it.
// It listens on loopback, for a secret that only the data folder's owner can read.

const channelFile = ({ DATA_DIR }: Settings) => join(DATA_DIR, 'operator.json');

/** Returns a function that closes it. */
export async function openChannel(services: Services) {
  const secret = newToken();
  async function answer(asked: IncomingMessage) {
    if (sha256(asked.headers.authorization ?? '') !== sha256(secret)) throw new OperatorError('Not allowed.');
    const [name, words] = (await json(asked)) as [TaskName, string[]];
    return performTask(beginWork(services), name, words);
  }
  const server = createServer((asked, response) => {
    answer(asked).then(
      (output) => response.end(output),
      (error: Error) => response.writeHead(400).end(error.message),
    );
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  const { port } = server.address() as AddressInfo;
  await writeFileAtomic(channelFile(services.settings), JSON.stringify({ port, secret }), { mode: 0o600 });
  return async () => {
    await rm(channelFile(services.settings), { force: true });
    await once(server.close(), 'close');
  };
}

export async function askRunningServer(settings: Settings, name: TaskName, words: string[]) {
  async function send() {
    const { port, secret } = JSON.parse(await readFile(channelFile(settings), 'utf8')) as {
      port: number;
      secret: string;
    };
    const asking = request({
      host: '127.0.0.1',
      port,
      method: 'POST',
      agent: false,
      headers: { authorization: secret },
    });
    return (await once(asking.end(JSON.stringify([name, words])), 'response')) as [IncomingMessage];
  }
  const [response] = await send().catch(() => {
    throw new OperatorError(
      `Another process holds ${settings.DATA_DIR} and is not answering yet. Try again in a moment.`,
    );
  });
  const output = await text(response);
  if (response.statusCode !== 200) throw new OperatorError(output);
  return output;
}
