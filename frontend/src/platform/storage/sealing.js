import { AESEncryptionKey, AESSealedData, aesDecryptAsync, aesEncryptAsync } from 'expo-crypto';
import { secrets } from './secrets';
import { withLock } from './tabs';

const fromBase64 = (text) => Uint8Array.from(atob(text), (character) => character.charCodeAt(0));

/** AES-GCM under a key that stays in the keychain. `seal` and `open` throw while the keychain is locked. */
export function createSealer(name) {
  const keyName = `key.${name}`;

  async function readKey() {
    const hex = await secrets.get(keyName);
    return hex && AESEncryptionKey.import(hex, 'hex');
  }

  async function makeKey() {
    const key = await AESEncryptionKey.generate();
    await secrets.set(keyName, await key.encoded('hex'));
    return key;
  }

  return {
    async seal(text) {
      const key = await withLock(keyName, async () => (await readKey()) ?? makeKey());
      return (await aesEncryptAsync(new TextEncoder().encode(text), key)).combined('base64');
    },
    /** The text, or null when its key is gone, as after restoring a backup. */
    async open(sealed) {
      const key = await readKey();
      if (!key) return null;
      try {
        // Android takes only bytes here.
        const data = AESSealedData.fromCombined(fromBase64(sealed));
        // Android 7 to 8.1 leave a NUL for each byte of the tag.
        return new TextDecoder().decode(await aesDecryptAsync(data, key)).replace(/\0+$/, '');
      } catch {
        return null;
      }
    },
    forgetKey: () => secrets.remove(keyName),
  };
}
