import { api } from '@market/contract';
import { AxiosError } from 'axios';
import { http } from '@/api/call';

/** Throw it from a handler. Status 0 is a lost connection. */
export const refusal = (status, message = 'Refused', more = {}) => ({
  status,
  error: { code: 'refused', message, ...more },
});

const routes = Object.entries(api)
  .map(([name, endpoint]) => ({
    name,
    endpoint,
    pattern: new RegExp(`^${endpoint.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`),
  }))
  .sort((a, b) => a.endpoint.path.split(':').length - b.endpoint.path.split(':').length);

function unhandled(endpoint) {
  if (endpoint.method === 'GET' && endpoint.reply?.shape?.items) return { items: [], nextCursor: null };
  throw refusal(404, `No fake for ${endpoint.method} ${endpoint.path}`);
}

/** Answers the app's requests by operation name, with a value or a function of the request. */
export function fakeServer(handlers = {}) {
  const calls = [];
  http.defaults.adapter = async (config) => {
    const { name, endpoint, pattern } = routes.find(
      (route) => route.endpoint.method === config.method.toUpperCase() && route.pattern.test(config.url),
    );
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const call = {
      name,
      params: { ...pattern.exec(config.url).groups },
      query: config.params,
      body,
      headers: config.headers,
    };
    calls.push(call);
    endpoint.body?.parse(body);
    try {
      const handler = name in handlers ? handlers[name] : unhandled(endpoint);
      const data = typeof handler === 'function' ? await handler(call) : handler;
      return { data, status: data === undefined ? 204 : 200, headers: {}, config };
    } catch (thrown) {
      if (thrown instanceof Error) throw thrown;
      const { status, ...data } = thrown;
      throw new AxiosError('Refused', undefined, config, {}, status ? { status, data } : undefined);
    }
  };
  return { handlers, callsTo: (name) => calls.filter((call) => call.name === name) };
}
