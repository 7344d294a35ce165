import { button } from './finding.js';

export const DUTY_PHONE = '+44 20 7946 0123';

/** Taps the door card, and waits until it shows `code`. */
export async function revealCode(page, code = '482916') {
  await button(page, 'Tap to reveal').first().click();
  const spelled = [...code].join(', ').replace('#', 'hash').replace('*', 'star');
  await page.getByRole('img', { name: `Door code: ${spelled}`, exact: true }).waitFor();
}

/** The keys in the app's database that match `pattern`, which with `remove` are deleted. */
export const storedKeys = (page, pattern, { remove } = {}) =>
  page.evaluate(
    async ([wanted, removes]) => {
      const result = (request) =>
        new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
      const database = await result(indexedDB.open('tenant-housing'));
      const store = database.transaction('values', 'readwrite').objectStore('values');
      const keys = (await result(store.getAllKeys())).filter((key) => wanted.test(key));
      if (removes) await Promise.all(keys.map((key) => result(store.delete(key))));
      database.close();
      return keys;
    },
    [pattern, remove],
  );
