import { randomUUID } from 'node:crypto';
import { api, EARTH_RADIUS_MI, toRadians } from '@market/contract';
import sharp from 'sharp';
import { io } from 'socket.io-client';
import { callerOf } from '../../scripts/api-caller';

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

/** A caller that can also upload a photo and open a socket. `around` wraps its every call. */
export function clientOf(address, token?, around = (plainCall) => plainCall) {
  const { attempt, call: plainCall } = callerOf(address, token);
  const call = around(plainCall);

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
  {
    name = 'Neighbor',
    at = MADISON,
    located = true,
    email = `${randomUUID()}@example.org`,
    around = undefined,
  } = {},
) {
  const { zip, lat, lng } = at;
  const { token, user } = await clientOf(address, undefined, around).call(api.signUp, {
    body: {
      email,
      password: PASSWORD,
      displayName: name,
      zip,
      acceptTerms: true,
      location: located && lat ? { lat, lng } : null,
    },
  });
  const client = clientOf(address, token, around);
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
