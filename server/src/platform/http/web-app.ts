import serveStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { builtFile } from '../../../packaged-files';
import { Refused } from './refusals';

const HASHED_FILE = /^\/(_expo|assets)\//;

/** Serves the web build, and its one page for every address that the app routes itself. */
export async function serveWebApp(http: FastifyInstance) {
  await http.register(serveStatic, { root: builtFile('web'), preCompressed: true, suppressWarning: true });
  http.addHook('onSend', async ({ url }, reply) => {
    if (HASHED_FILE.test(url) && reply.statusCode === 200)
      reply.header('cache-control', 'public, max-age=31536000, immutable');
  });
  http.setNotFoundHandler(({ method, url }, reply) => {
    if (method !== 'GET' || url.startsWith('/api/') || HASHED_FILE.test(url)) {
      throw new Refused(404, 'not_found', 'There is nothing at this address.');
    }
    return reply.sendFile('index.html');
  });
}
