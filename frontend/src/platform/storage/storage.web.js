import { openDatabase } from './database.web';

// Not localStorage, which reaches the disk and other tabs only some time after a write has returned.
export const storage = openDatabase('tenant-housing', 'values');

/** A browser otherwise evicts a site's data when the disk runs low. */
export function askToKeepStorage() {
  navigator.storage?.persist?.().catch(() => {});
}
