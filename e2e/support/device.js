// What a test does to a device, and finds on it.
import { picture } from '../../backend/tests/support/pictures.js';

/** Picks pictures through the button `chooser`. Each is a buffer, or the options of `picture`. */
export async function choosePhotos(
  page,
  pictures,
  chooser = page.getByRole('button', { name: 'Choose photo' }),
) {
  const buffers = await Promise.all(pictures.map((one) => (Buffer.isBuffer(one) ? one : picture(one))));
  const [picker] = await Promise.all([page.waitForEvent('filechooser'), chooser.click()]);
  await picker.setFiles(
    buffers.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer })),
  );
}

/** A list that grows by each request of the page to the API, photos aside. */
export function watchRequests(page) {
  const asked = [];
  page.on('request', (request) => {
    const { pathname, search } = new URL(request.url());
    if (request.resourceType() === 'xhr' && !pathname.includes('/media/')) asked.push(pathname + search);
  });
  return asked;
}

/** Keeps the page's requests for `urls` waiting. Gives the function that lets them through. */
export async function holdBack(page, urls) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route(urls, (route) => released.then(() => route.continue()));
  return release;
}

/** Waits until the service worker holds the whole app, so that it can start without a connection. */
export const installed = (page) => page.waitForFunction(() => navigator.serviceWorker.controller !== null);

/** All that the site keeps in this browser, as text. A file counts as `[file]`, and a cached reply as its address. */
export const storedOnDevice = (page) =>
  page.evaluate(async () => {
    const result = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const found = [{ ...localStorage }, { ...sessionStorage }, document.cookie];
    for (const { name } of await indexedDB.databases()) {
      const database = await result(indexedDB.open(name));
      for (const storeName of database.objectStoreNames) {
        const store = database.transaction(storeName).objectStore(storeName);
        found.push(await Promise.all([result(store.getAllKeys()), result(store.getAll())]));
      }
      database.close();
    }
    for (const name of await caches.keys()) {
      found.push((await (await caches.open(name)).keys()).map((request) => request.url));
    }
    return JSON.stringify(found, (key, value) =>
      value instanceof Blob || ArrayBuffer.isView(value) ? '[file]' : value,
    );
  });

/** Makes every write to the page's database fail as it does on a full disk, or work again. */
export const setDiskFull = (page, isFull) =>
  page.evaluate((full) => {
    window.workingPut ??= IDBObjectStore.prototype.put;
    IDBObjectStore.prototype.put = function put(...args) {
      if (full) throw new DOMException('The quota has been exceeded.', 'QuotaExceededError');
      return window.workingPut.apply(this, args);
    };
  }, isFull);
