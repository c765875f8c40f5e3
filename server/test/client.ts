import { randomUUID } from 'node:crypto';
import { api, EARTH_RADIUS_MI, pathOf, toRadians } from '@market/contract';
import sharp from 'sharp';
import { io } from 'socket.io-client';

export const PASSWORD = 'correct horse battery';
export const MADISON = { zip: '53703', lat: 43.08, lng: -89.38 };
export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ weekday, open: '09:00', close: '17:00' }));

export const milesNorth = (miles, from = MADISON) => ({
  ...from,
  lat: from.lat + miles / toRadians(EARTH_RADIUS_MI),
});

export const plainPhoto = (background = 'tomato', width = 64, height = 48) =>
  sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();

/** Calls a running server as the holder of `token`. Tests, browser tests and benchmarks all use it. */
export function clientOf(address, token?) {
  /** Resolves to `{status, body, headers}`, whatever the status. */
  async function attempt(endpoint, { params, query = {}, body, form = {}, file, key, headers } = {}) {
    const search = new URLSearchParams(Object.entries(query).filter(([, value]) => value != null));
    const upload = new FormData();
    for (const [name, value] of Object.entries(form)) upload.append(name, value);
    if (file) upload.append('file', new Blob([file]), 'upload');
    const response = await fetch(`${address}/api${pathOf(endpoint, params)}?${search}`, {
      method: endpoint.method,
      body: file ? upload : JSON.stringify(body),
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...(key && { 'idempotency-key': key }),
        ...headers,
      },
    });
    const isJson = response.headers.get('content-type')?.includes('json');
    const content = isJson ? await response.json() : Buffer.from(await response.arrayBuffer());
    return {
      status: response.status,
      body: response.status === 204 ? undefined : content,
      headers: response.headers,
    };
  }

  /** Resolves to the reply, and throws on a refusal. */
  async function call(endpoint, input?) {
    const { status, body } = await attempt(endpoint, input);
    if (status >= 400)
      throw new Error(`${endpoint.method} ${endpoint.path} gave ${status}: ${JSON.stringify(body)}`);
    return body;
  }

  /** An open socket, with every event so far in `heard` as `[name, payload]`. Close it when done. */
  async function connect() {
    const socket = io(address, {
      transports: ['websocket'],
      auth: { token },
      forceNew: true,
      reconnection: false,
    });
    const heard = [];
    socket.onAny((...event) => heard.push(event));
    await new Promise((resolve, reject) => socket.once('connect', resolve).once('connect_error', reject));
    return Object.assign(socket, { heard });
  }

  const upload = async (file?) => (await call(api.uploadPhoto, { file: file ?? (await plainPhoto()) })).key;
  return { token, attempt, call, connect, upload };
}

/** A new neighbor who lives `at` a place. With `located: false` they share no location. */
export async function signUp(
  address,
  { name = 'Neighbor', at = MADISON, located = true, email = `${randomUUID()}@example.org` } = {},
) {
  const { zip, lat, lng } = at;
  const { token, user } = await clientOf(address).call(api.signUp, {
    body: {
      email,
      password: PASSWORD,
      displayName: name,
      zip,
      acceptTerms: true,
      location: located && lat ? { lat, lng } : null,
    },
  });
  const client = clientOf(address, token);
  let spot;
  const ownSpot = () =>
    (spot ??= client.call(api.createSpot, {
      body: { label: 'Front porch', zip, lat, lng, hours: EVERY_DAY },
    }));

  /** Posts a listing from their home, which is tomatoes for sale unless `fields` say otherwise. */
  async function post(fields = {}) {
    const tomatoes = {
      type: 'sell',
      title: 'Tomatoes',
      categoryId: 'vegetables',
      priceCents: 400,
      unit: 'lb',
    };
    return client.call(api.createListing, {
      body: { ...tomatoes, pickupSpotId: (await ownSpot()).id, ...fields },
    });
  }
  const browse = async (query = {}) => (await client.call(api.browseListings, { query })).items;
  return { ...user, ...client, spot: ownSpot, post, browse };
}
