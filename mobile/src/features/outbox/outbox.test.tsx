import { act, render } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { startSession } from '@/auth';
import { openStore } from '@/storage';
import { aListing, anAccount, fakeServer, refusal, screen, setOnline, tap } from '@/testing';
import { newId } from '@/lib';
import { eraseDeviceWork, OutboxRunner, OutboxSummary, postsOf, submitPost } from '.';
import { filesOf } from './device/files';

jest.useFakeTimers();
// MMKV's stand-in starts empty each time that it is opened.
jest.mock('@/storage', () => {
  const actual = jest.requireActual('@/storage');
  const outbox = actual.openStore('outbox');
  return { ...actual, openStore: () => outbox };
});

const pass = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));
const signIn = (user) => act(async () => startSession({ token: user.id, user }));
const titlesSent = (server) => server.callsTo('createListing').map(({ body }) => body.title);

function aPhoto() {
  const file = new File(Paths.cache, `${newId()}.jpg`);
  file.write('pixels');
  return { uri: file.uri, width: 1, height: 1 };
}

async function post(title, photos = []) {
  const outcome = submitPost({ fields: { type: 'free', title, categoryId: 'vegetables' }, photos }).catch(
    (problem) => problem,
  );
  await pass();
  return outcome;
}

async function start(handlers = {}) {
  const account = anAccount();
  const server = fakeServer({
    uploadPhoto: () => ({ key: newId() }),
    createListing: ({ body }) => aListing(body),
    ...handlers,
  });
  await signIn(account);
  render(
    <>
      <OutboxRunner />
      <OutboxSummary />
    </>,
  );
  return { ...server, account, posts: postsOf(account.id) };
}

test('online, a post gives its listing, or throws the refusal and leaves nothing behind', async () => {
  const { handlers, posts } = await start();
  expect(await post('Kale')).toMatchObject({ title: 'Kale', status: 'active' });

  handlers.createListing = () => Promise.reject(refusal(422, 'No', { fields: { title: 'Too rude' } }));
  expect(await post('Rude')).toMatchObject({ status: 422, fields: { title: 'Too rude' } });
  expect(posts.all().map(({ state }) => state)).toEqual(['sent']);
});

test('queued posts go in order, and a refused one is parked with its reason while the rest go on', async () => {
  const server = await start({
    createListing: ({ body }) =>
      body.title === 'Beets' ? Promise.reject(refusal(422, 'Add a pickup spot')) : aListing(body),
  });
  await setOnline(false);
  const photo = aPhoto();
  for (const title of ['Kale', 'Beets', 'Leeks']) expect(await post(title, [photo])).toBeNull();
  new File(photo.uri).delete();
  expect(screen.getAllByText('Queued')).toHaveLength(3);

  await setOnline(true);
  await pass();
  expect(titlesSent(server)).toEqual(['Kale', 'Beets', 'Leeks']);
  expect(screen.getByText('Add a pickup spot')).toBeTruthy();

  server.handlers.createListing = ({ body }) => aListing(body);
  await tap('Try again');
  await pass();
  expect(screen.queryByText('Waiting to post')).toBeNull();
  expect(server.callsTo('uploadPhoto')).toHaveLength(3);
});

test('a post with no answer is sent again under the same key, after a growing wait', async () => {
  const server = await start({ createListing: () => Promise.reject(refusal(0)) });
  expect(await post('Kale')).toBeNull();
  await pass(2900);
  expect(titlesSent(server)).toHaveLength(2);

  server.handlers.createListing = ({ body }) => aListing(body);
  await pass(60_000);
  const keys = server.callsTo('createListing').map(({ headers }) => headers['Idempotency-Key']);
  expect(keys).toEqual([keys[0], keys[0], keys[0]]);
});

test('a 401 pauses the outbox until its own account is back', async () => {
  const server = await start({ createListing: () => Promise.reject(refusal(401)) });
  await post('Kale');
  server.handlers.createListing = ({ body }) => aListing(body);

  await signIn(anAccount());
  await pass(60_000);
  expect(titlesSent(server)).toHaveLength(1);
  expect(screen.queryByText('Queued')).toBeNull();

  await signIn(server.account);
  await pass();
  expect(server.posts.all()).toMatchObject([{ state: 'sent' }]);
});

test("erasing an account's work removes its posts and photos", async () => {
  const { account, posts } = await start();
  await setOnline(false);
  await post('Kale', [aPhoto()]);
  const [{ file }] = posts.all()[0].photos;
  expect(await filesOf(account.id).uriOf(file)).not.toBeNull();

  await act(() => eraseDeviceWork(account.id));
  expect(posts.all()).toEqual([]);
  expect(await filesOf(account.id).uriOf(file)).toBeNull();
});

test('a record that is damaged, or from a later release, is left alone and holds nothing up', async () => {
  const { account } = await start();
  const strangers = {
    [`${account.id}/posts/cut`]: '{"vers',
    [`${account.id}/posts/later`]: '{"version":2,"record":{}}',
  };
  for (const [key, text] of Object.entries(strangers)) openStore('outbox').set(key, text);

  expect(await post('Kale')).toMatchObject({ title: 'Kale' });
  for (const [key, text] of Object.entries(strangers)) expect(openStore('outbox').getString(key)).toBe(text);
});
