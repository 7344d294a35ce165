import { createStore, del, get, promisifyRequest, set } from 'idb-keyval';

// Not localStorage, which reaches the disk and other tabs only some time after a write has returned.
const values = createStore('tenant-housing', 'values');

const under = (prefix) => IDBKeyRange.bound(prefix, `${prefix}\uffff`);

export const storage = {
  get: async (key) => (await get(key, values)) ?? null,
  set: (key, value) => set(key, value, values),
  remove: (key) => del(key, values),
  entries: (prefix) =>
    values('readonly', async (store) => {
      const requests = [store.getAllKeys(under(prefix)), store.getAll(under(prefix))];
      const [keys, found] = await Promise.all(requests.map(promisifyRequest));
      return keys.map((key, index) => [key, found[index]]);
    }),
  removeAll: (prefix) => del(under(prefix), values),
};

/** A browser otherwise evicts a site's data when the disk runs low. */
export function askToKeepStorage() {
  navigator.storage.persist();
}
