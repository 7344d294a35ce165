import { createStore, del, get, promisifyRequest, set } from 'idb-keyval';

// Safari closes a background tab's connections, and fires no `close` event for it.
const CONNECTION_LOST = ['InvalidStateError', 'UnknownError'];

const under = (prefix) => IDBKeyRange.bound(prefix, `${prefix}\uffff`);

// A transaction that waits to commit by itself is frozen with its page in WebKit's back/forward cache, and there
// blocks every later page.
const committing = (work) => (store) => {
  const result = work(store);
  store.transaction.commit();
  return result;
};

function inIndexedDb(name, storeName) {
  let connection = createStore(name, storeName);

  /** Every operation below is safe to repeat. */
  async function transact(mode, work) {
    const used = connection;
    try {
      return await used(mode, committing(work));
    } catch (error) {
      if (!CONNECTION_LOST.includes(error?.name)) throw error;
      if (connection === used) connection = createStore(name, storeName);
      return connection(mode, committing(work));
    }
  }

  return {
    get: async (key) => (await get(key, transact)) ?? null,
    set: (key, value) => set(key, value, transact),
    remove: (key) => del(key, transact),
    entries: (prefix) =>
      transact('readonly', async (store) => {
        const requests = [store.getAllKeys(under(prefix)), store.getAll(under(prefix))];
        const [keys, found] = await Promise.all(requests.map(promisifyRequest));
        return keys.map((key, index) => [key, found[index]]);
      }),
    removeAll: (prefix) => del(under(prefix), transact),
  };
}

function inMemory() {
  const values = new Map();
  const entries = (prefix) => [...values].filter(([key]) => key.startsWith(prefix));
  return {
    get: async (key) => values.get(key) ?? null,
    set: async (key, value) => void values.set(key, value),
    remove: async (key) => void values.delete(key),
    entries: async (prefix) => entries(prefix),
    removeAll: async (prefix) => entries(prefix).forEach(([key]) => values.delete(key)),
  };
}

/** Values by key. A locked-down browser has no IndexedDB, and there they last as long as the page. */
export const openDatabase = window.indexedDB ? inIndexedDb : inMemory;
