import { randomUUID } from 'node:crypto';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import { UPLOAD_LIMITS } from '@market/contract';
import Fastify, { type FastifyInstance, type FastifyReply, type FastifyRequest } from 'fastify';
import type { Services } from '../work';
import { refusalFor } from './error-reply';
import { serveOpenApi } from './openapi';
import { serveWebApp } from './web-app';

export async function createHttpServer({
  settings,
  log,
}: Pick<Services, 'settings' | 'log'>): Promise<FastifyInstance> {
  function refuse(error: unknown, { id: requestId }: FastifyRequest, reply: FastifyReply) {
    const { status, code, message, details } = refusalFor(error, log.child({ requestId }));
    if (details.retryAfterSeconds) reply.header('retry-after', details.retryAfterSeconds);
    reply.code(status).type('application/json');
    reply.send(JSON.stringify({ error: { code, message, fields: details.fields, requestId } }));
  }

  const http = Fastify({
    genReqId: () => randomUUID(),
    trustProxy: settings.TRUST_PROXY,
    requestTimeout: 180_000,
    return503OnClosing: false,
    frameworkErrors: refuse,
  });
  http.decorateRequest('user');
  http.setErrorHandler(refuse);
  // Schemas here only describe. serveRoute applies them, so that a reply is filtered before it is stored.
  http.setValidatorCompiler(() => () => true);
  http.setSerializerCompiler(() => JSON.stringify);

  // Many clients name JSON as the type of a write that has no body.
  const parseJson = http.getDefaultJsonParser('error', 'error');
  http.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body ? parseJson(request, body, done) : done(null),
  );
  http.addContentTypeParser<string>(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (_, body, done) => done(null, Object.fromEntries(new URLSearchParams(body))),
  );

  http.addHook('onRequest', async ({ id }, reply) => void reply.header('x-request-id', id));
  // The route's pattern, never the address: that may hold a search, a place or a token.
  http.addHook('onResponse', async ({ id, method, routeOptions }, { statusCode, elapsedTime }) => {
    const level = method === 'GET' || method === 'HEAD' ? 'debug' : 'info';
    log[level]({
      requestId: id,
      method,
      route: routeOptions.url,
      status: statusCode,
      ms: Math.round(elapsedTime),
    });
  });

  const local = ["'self'", 'blob:', 'data:'];
  await http.register(helmet, {
    contentSecurityPolicy: {
      directives: { imgSrc: local, connectSrc: local, frameSrc: local, upgradeInsecureRequests: null },
    },
    strictTransportSecurity: settings.PUBLIC_URL.startsWith('https:') && { includeSubDomains: false },
  });
  await http.register(multipart, {
    limits: { fileSize: UPLOAD_LIMITS.megabytes * 2 ** 20, files: 1, fields: 10, fieldSize: 1000 },
  });
  await serveOpenApi(http);
  await serveWebApp(http);
  return http;
}
