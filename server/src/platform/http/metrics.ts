import type { FastifyInstance } from 'fastify';
import { sha256 } from '../secrets';
import type { Services } from '../work';
import { bearerToken } from './access';
import { notFound } from './refusals';

/** Prometheus metrics at /metrics, for the holder of METRICS_TOKEN. */
export async function serveMetrics(http: FastifyInstance, { settings: { METRICS_TOKEN }, io }: Services) {
  if (!METRICS_TOKEN) return;
  const { collectDefaultMetrics, Gauge, Histogram, Registry } = await import('prom-client');
  const register = new Registry();
  collectDefaultMetrics({ register });
  const sockets = new Gauge({
    name: 'open_sockets',
    help: 'Open WebSocket connections',
    registers: [register],
  });
  const durations = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Time to answer a request',
    labelNames: ['method', 'route', 'status'],
    registers: [register],
  });

  http.addHook('onResponse', async ({ method, routeOptions }, { statusCode, elapsedTime }) =>
    durations.observe({ method, route: routeOptions.url ?? 'other', status: statusCode }, elapsedTime / 1000),
  );
  http.get('/metrics', { schema: { hide: true } }, async ({ headers }, reply) => {
    if (sha256(bearerToken(headers.authorization) ?? '') !== sha256(METRICS_TOKEN)) throw notFound('page');
    sockets.set(io.engine.clientsCount);
    return reply.type(register.contentType).send(await register.metrics());
  });
}
