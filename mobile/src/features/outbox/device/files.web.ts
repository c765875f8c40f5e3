import { del, delMany, get, keys, set } from 'idb-keyval';

const addresses = new Map<string, string>();

function forgetAddress(key: string) {
  URL.revokeObjectURL(addresses.get(key) ?? '');
  addresses.delete(key);
}

/** An account's files in IndexedDB, as bytes, since Safari's private windows refuse to store a Blob. */
export function filesOf(accountId: string) {
  const prefix = `outbox/${accountId}/`;
  return {
    async keep(name: string, uri: string) {
      const blob = await (await fetch(uri)).blob();
      await set(prefix + name, { type: blob.type, bytes: await blob.arrayBuffer() });
    },
    async uriOf(name: string) {
      const key = prefix + name;
      const kept = addresses.has(key) ? undefined : await get<{ type: string; bytes: ArrayBuffer }>(key);
      if (kept && !addresses.has(key)) {
        addresses.set(key, URL.createObjectURL(new Blob([kept.bytes], { type: kept.type })));
      }
      return addresses.get(key) ?? null;
    },
    async drop(name: string) {
      forgetAddress(prefix + name);
      await del(prefix + name);
    },
    async dropAll() {
      const own = (await keys<string>()).filter((key) => key.startsWith(prefix));
      own.forEach(forgetAddress);
      await delMany(own);
    },
  };
}
