import { onlineManager } from '@tanstack/react-query';
import { act, cleanup, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { queryClient } from '@/api';
import { endSession, startSession } from '@/auth';
import { fakeServer } from './fake-server';
import { fakeSocket } from './fake-socket';
import { anAccount } from './samples';

export { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
export * from './fake-server';
export * from './fake-socket';
export * from './samples';

// The router's own mock of Reanimated lacks this hook.
// eslint-disable-next-line @typescript-eslint/no-require-imports
require('react-native-reanimated').useReducedMotion ??= () => true;

afterEach(() => {
  cleanup();
  endSession();
  queryClient.clear();
  onlineManager.setOnline(true);
});

/** Renders the real routes at `path`, over a fake server. `account: null` starts signed out. */
export async function openApp(path, handlers = {}, { account = anAccount() } = {}) {
  const server = fakeServer({ getMe: account, ...handlers });
  if (account) startSession({ token: 'token', user: account });
  // Or the last test's sign-out would count as this visitor's, and the link would be forgotten.
  else endSession();
  const view = renderRouter('./app', { initialUrl: path });
  await act(async () => {});
  return { ...server, account, pathname: () => view.getPathname() };
}

export async function tap(name, role = 'button') {
  const target = await screen.findByRole(role, { name });
  await act(async () => void fireEvent.press(target));
}

export async function fill(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

export const serverSends = (name, payload) => act(async () => void fakeSocket.emit(name, payload));
export const setOnline = (online) => act(async () => onlineManager.setOnline(online));
