import { createMMKV, type MMKV } from 'react-native-mmkv';
import { createJSONStorage } from 'zustand/middleware';

/** A named key-value store on the device, which signing out leaves alone. */
export const openStore = (id: string) => createMMKV({ id });

export const preferenceStore = openStore('preferences');
/** What belongs to the signed-in account. Signing out empties it. */
export const accountStore = openStore('account');

export const asWebStorage = (store: MMKV) => ({
  getItem: (key: string) => store.getString(key) ?? null,
  setItem: (key: string, value: string) => store.set(key, value),
  removeItem: (key: string) => void store.remove(key),
});

/** Options for zustand's `persist`. Raise `version`, and add `migrate`, when the stored shape changes. */
export const persistIn = <State>(store: MMKV, name: string, version = 1) => ({
  name,
  version,
  storage: createJSONStorage<State>(() => asWebStorage(store)),
});
