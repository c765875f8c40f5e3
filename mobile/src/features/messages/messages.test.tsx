import { act } from '@testing-library/react-native';
import { newId } from '@/lib';
import {
  anAccount,
  fakeSocket,
  fill,
  openApp,
  pageWith,
  refusal,
  screen,
  serverSends,
  tap,
  waitFor,
} from '@/testing';

const account = anAccount();
const ben = { id: newId(), displayName: 'Ben' };
const threadId = newId();
const now = new Date().toISOString();

const aMessage = (seq, changes = {}) => ({
  id: `message-${seq}`,
  threadId,
  seq,
  senderId: ben.id,
  clientId: `client-${seq}`,
  kind: 'text',
  text: `Message ${seq}`,
  withheld: false,
  createdAt: now,
  ...changes,
});

const aThread = (changes = {}) => ({
  id: threadId,
  sourceType: 'claim',
  subject: 'Kale',
  other: ben,
  frozen: false,
  unreadCount: 0,
  lastMessage: null,
  opening: null,
  paymentHandles: [],
  savedDirections: null,
  lastActivityAt: now,
  createdAt: now,
  ...changes,
});

const openThread = (stored, handlers = {}) =>
  openApp(
    `/messages/${threadId}`,
    {
      getThread: aThread(),
      listMessages: ({ query }) => pageWith(...stored.filter(({ seq }) => seq > (query.after ?? 0))),
      ...handlers,
    },
    { account },
  );
const shown = () =>
  screen
    .queryAllByText(/^Message \d$/)
    .map(({ props }) => props.children)
    .reverse();

test('the list shows unread counts, and keeps an address out of its preview', async () => {
  const lastMessage = aMessage(1, { kind: 'directions', text: '12 Elm St' });
  await openApp('/messages', { listThreads: pageWith(aThread({ unreadCount: 2, lastMessage })) });
  await screen.findByRole('link', { name: 'Ben, Kale, 2 unread, Directions' });
  expect(screen.queryByText(/Elm St/)).toBeNull();
});

test('a reconnect fetches what was missed, even behind a message that arrived first', async () => {
  const stored = [aMessage(1)];
  const app = await openThread(stored);
  await screen.findByText('Message 1');
  stored.push(aMessage(2), aMessage(3));
  await serverSends('message.new', aMessage(3));
  await act(async () => fakeSocket.connect());

  await waitFor(() => expect(shown()).toEqual(['Message 1', 'Message 2', 'Message 3']));
  expect(app.callsTo('listMessages').at(-1).query).toEqual({ after: 1 });
  expect(fakeSocket.emitWithAck).toHaveBeenLastCalledWith('thread.read', { threadId, seq: 3 });
});

test('a failed send stays on screen, and its retry is the same message', async () => {
  const app = await openThread([], { postMessage: () => Promise.reject(refusal(0)) });
  await fill('Message', 'Message 1');
  fakeSocket.disconnect();
  await tap('Send');
  await screen.findByText('Not sent');

  app.handlers.postMessage = ({ body }) => aMessage(1, { ...body, senderId: account.id });
  await tap('Retry');
  await waitFor(() => expect(screen.queryByText(/Not sent|Sending/)).toBeNull());
  const [first, second] = app.callsTo('postMessage');
  expect(second.body).toEqual(first.body);
  expect(shown()).toEqual(['Message 1']);
});

test('a thread that freezes while open loses its composer and their directions, and can still be reported', async () => {
  const stored = [aMessage(1, { kind: 'directions', text: '12 Elm St' })];
  const app = await openThread(stored);
  await screen.findByText('12 Elm St');
  app.handlers.getThread = aThread({ frozen: true });
  stored[0] = aMessage(1, { kind: 'directions', text: '', withheld: true });
  await serverSends('thread.updated', { id: threadId });

  await screen.findByText('Directions no longer shown');
  expect(screen.queryByText('12 Elm St')).toBeNull();
  expect(screen.queryByLabelText('Message')).toBeNull();
  expect(screen.getByRole('button', { name: 'Report' })).toBeTruthy();
});

test('saved directions go with one tap', async () => {
  await openThread([], {
    getThread: aThread({ savedDirections: 'Blue door' }),
    sendDirections: aMessage(1, { kind: 'directions', text: 'Blue door', senderId: account.id }),
  });
  await tap('Send directions');
  expect(await screen.findByText('Blue door')).toBeTruthy();
});
