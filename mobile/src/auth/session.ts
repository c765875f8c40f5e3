import { api, type Account } from '@market/contract';
import { useEffect } from 'react';
import { create } from 'zustand';
import { callApi, queryClient, setCached, useApiQuery, useBearer } from '@/api';
import { accountStore } from '@/storage';
import { tokenVault } from './token-vault';

const ACCOUNT_KEY = 'account.v1';

/** The account outlives its session here, so that closing screens can draw their last frame. */
const useLastAccount = create<{ account: Account | null }>(() => ({
  account: JSON.parse(accountStore.getString(ACCOUNT_KEY) ?? 'null'),
}));

// The session comes from the device alone, so a launch without a connection keeps it.
if (useLastAccount.getState().account) useBearer.setState({ token: tokenVault.read() });

useBearer.subscribe(({ token }) => {
  if (token) return tokenVault.write(token);
  tokenVault.clear();
  queryClient.clear();
  accountStore.clearAll();
});

/** Where signing in leads: to the link that a visitor came by, or the screen that a 401 closed. */
const afterSignIn = { href: '/', leaving: false };

export const wantedHref = () => afterSignIn.href;

/** The screen that someone signed out from is not one to return to. */
export function rememberHref(href: string) {
  if (!afterSignIn.leaving) afterSignIn.href = href;
  afterSignIn.leaving = false;
}

function keepAccount(account: Account) {
  accountStore.set(ACCOUNT_KEY, JSON.stringify(account));
  useLastAccount.setState({ account });
}

export function saveAccount(account: Account) {
  keepAccount(account);
  setCached(api.getMe, {}, account);
}

export function startSession({ token, user }: { token: string; user: Account }) {
  useBearer.setState({ token: null });
  afterSignIn.leaving = false;
  saveAccount(user);
  useBearer.setState({ token });
}

/** Forgets the session on this device. */
export function endSession() {
  Object.assign(afterSignIn, { href: '/', leaving: useBearer.getState().token !== null });
  useBearer.setState({ token: null });
}

/** Works offline too: the device forgets the token whether or not the server hears of it. */
export function signOut() {
  callApi(api.signOut).catch(() => {});
  endSession();
}

export const useSignedIn = () => useBearer(({ token }) => token !== null);

export const currentAccount = () => (useBearer.getState().token ? useLastAccount.getState().account : null);

/** The signed-in account, for screens under the signed-in layout. */
export const useAccount = () => useLastAccount(({ account }) => account as Account);

/** Keeps `useAccount` in step with the server, and with any write that invalidates `api.getMe`. */
export function useFreshAccount() {
  const { data } = useApiQuery(api.getMe, {}, { persist: false });
  useEffect(() => {
    if (data && data.id === currentAccount()?.id) keepAccount(data);
  }, [data]);
}
