import * as SecureStore from 'expo-secure-store';

// Readable by a background fetch on a locked phone, and never part of a backup.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Short texts in the keychain. `get` gives null for a missing one, and throws while the keychain is locked. */
export const secrets = {
  get: (name) => SecureStore.getItemAsync(name, OPTIONS),
  set: (name, text) => SecureStore.setItemAsync(name, text, OPTIONS),
  remove: (name) => SecureStore.deleteItemAsync(name, OPTIONS),
};
