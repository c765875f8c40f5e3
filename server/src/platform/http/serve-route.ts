import type { FastifyInstance, FastifyRequest } from 'fastify';
import { sha256 } from '../secrets';
import { beginWork, transact, type Services, type Viewer, type Work } from '../work';
import { admit, bearerToken, type Authenticate } from './access';
import { storedReply, writeOnce, type KeyedWrite } from './idempotency';
import { describeEndpoint } from './openapi';
import { limitRate } from './rate-limits';
import { readCall } from './read-call';
import { invalid } from './refusals';
import type { Download, Route } from './route';

declare module 'fastify' {
  interface FastifyRequest {
    user: Viewer | undefined;
  }
}

function keyedWrite(
  request: FastifyRequest,
  { file, ...input }: Awaited<ReturnType<typeof readCall>>,
): KeyedWrite | undefined {
  const key = request.headers['idempotency-key'];
  if (typeof key !== 'string' || !key || !request.user) return undefined;
  if (key.length > 255)
    throw invalid({ 'Idempotency-Key': 'An Idempotency-Key can have 255 characters at most' }, 400);
  const requestHash = sha256(
    JSON.stringify([request.method, request.routeOptions.url, input, file && sha256(file)]),
  );
  return { userId: request.user.id, key, requestHash };
}

async function answer(work: Work, request: FastifyRequest, { endpoint, prepare, handle }: Route) {
  const input = await readCall(request, endpoint);
  const call = { ...input, user: request.user, ip: request.ip } as never;
  const respond = async (scope: Work, prepared?: unknown) => {
    const result = await handle(scope, call, prepared as never);
    return endpoint.download ? result : endpoint.reply?.parse(result);
  };
  if (endpoint.method === 'GET') return respond(work);

  const write = endpoint.secret || endpoint.download ? undefined : keyedWrite(request, input);
  const earlier = write && prepare && (await storedReply(work, write));
  if (earlier) return earlier.reply;
  const prepared = await prepare?.(work, call);
  return transact(work, (scope) =>
    write ? writeOnce(scope, write, () => respond(scope, prepared)) : respond(scope, prepared),
  );
}

export function serveRoute(
  http: FastifyInstance,
  services: Services,
  authenticate: Authenticate,
  route: Route,
) {
  const { method, path, access, download, rate = method === 'GET' ? 'read' : 'write' } = route.endpoint;
  http.route({
    method,
    url: `/api${path}`,
    schema: describeEndpoint(route.endpoint),

    // Before the body is read, so that a refusal is quick.
    async onRequest(request) {
      if (access !== 'public') {
        const token = bearerToken(request.headers.authorization);
        request.user = admit(token ? await authenticate(beginWork(services), token) : undefined, access);
      }
      await limitRate(services, rate, `${method} ${path} ${request.user?.id ?? request.ip}`);
    },

    async handler(request, reply) {
      const result = await answer(beginWork(services), request, route);
      reply.header('cache-control', 'no-store');
      if (result === undefined) return reply.code(204).send();
      if (!download) return reply.type('application/json').send(JSON.stringify(result));
      const { contentType, content, headers = {} } = result as Download;
      return reply.type(contentType).headers(headers).send(content);
    },
  });
}
