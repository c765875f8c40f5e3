import { create } from 'zustand';
import { shallow } from 'zustand/shallow';
import { useAccount } from '@/auth';
import { openStore } from '@/storage';
import { filesOf } from './files';
import { onChangeElsewhere } from './other-tabs';

const store = openStore('outbox');
const useRevision = create(() => 0);
const noteChange = () => useRevision.setState((revision) => revision + 1);
onChangeElsewhere(noteChange);

export const watchRecords = (listener: () => void) => useRevision.subscribe(listener);
const keysUnder = (prefix: string) => store.getAllKeys().filter((key) => key.startsWith(prefix));

interface Ordered {
  id: string;
  order: number;
}

/**
 * Each record has a storage key of its own and is read afresh before each change,
 * so two browser tabs never write over each other's records.
 */
function openRecords<Item extends Ordered>(prefix: string, version: number) {
  const parsed = new Map<string, { text: string; item: Item | undefined }>();
  let listed = { revision: -1, items: [] as Item[] };

  /** A record that is damaged, or from a later release, is passed over and left as it is. */
  function parse(text: string): Item | undefined {
    try {
      const stored = JSON.parse(text);
      return stored.version === version ? stored.record : undefined;
    } catch {
      return undefined;
    }
  }

  function read(key: string) {
    const text = store.getString(key);
    if (text === undefined) return void parsed.delete(key);
    if (parsed.get(key)?.text !== text) parsed.set(key, { text, item: parse(text) });
    return parsed.get(key)?.item;
  }

  /** In order. The array and its records keep their identity until they change. */
  function all() {
    const revision = useRevision.getState();
    if (listed.revision !== revision) {
      const items = keysUnder(prefix)
        .flatMap((key) => read(key) ?? [])
        .sort((a, b) => a.order - b.order || a.id.localeCompare(b.id));
      listed = { revision, items: shallow(items, listed.items) ? listed.items : items };
    }
    return listed.items;
  }

  function put(item: Item) {
    store.set(prefix + item.id, JSON.stringify({ version, record: item }));
    noteChange();
  }

  const get = (id: string) => read(prefix + id);
  return {
    all,
    get,
    put,
    /** Does nothing when the record has gone. */
    change(id: string, next: (item: Item) => Item) {
      const item = get(id);
      if (item) put(next(item));
    },
    remove(id: string) {
      store.remove(prefix + id);
      parsed.delete(prefix + id);
      noteChange();
    },
    /** Comes after every record, even when the clock has been set back. */
    nextOrder: () => Math.max(Date.now(), Math.floor(all().at(-1)?.order ?? 0) + 1),
  };
}

/** One kind of record, kept on the device for each account. Signing out leaves it alone. */
export function deviceRecords<Item extends Ordered>(kind: string, version: number) {
  const opened = new Map<string, ReturnType<typeof openRecords<Item>>>();

  function of(accountId: string) {
    const records = opened.get(accountId) ?? openRecords<Item>(`${accountId}/${kind}/`, version);
    opened.set(accountId, records);
    return records;
  }

  function useAll() {
    const { all } = of(useAccount().id);
    return useRevision(() => all());
  }

  return { of, useAll };
}

/** Removes every post, card and file that this device holds for an account. */
export async function eraseDeviceWork(accountId: string) {
  for (const key of keysUnder(`${accountId}/`)) store.remove(key);
  noteChange();
  await filesOf(accountId).dropAll();
}
