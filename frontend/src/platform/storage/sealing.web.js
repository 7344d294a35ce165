import { storage } from './storage';
import { withLock } from './tabs';

const NONCE_BYTES = 12;

const toBase64 = (bytes) => btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
const fromBase64 = (text) => Uint8Array.from(atob(text), (character) => character.charCodeAt(0));

/** AES-GCM under a key that scripts can use but not read. */
export function createSealer(name) {
  const keyName = `key:${name}`;

  async function makeKey() {
    const key = await crypto.subtle.generateKey({ name: 'AES-GCM', length: 256 }, false, [
      'encrypt',
      'decrypt',
    ]);
    await storage.set(keyName, key);
    return key;
  }

  return {
    async seal(text) {
      const key = await withLock(keyName, async () => (await storage.get(keyName)) ?? makeKey());
      const iv = crypto.getRandomValues(new Uint8Array(NONCE_BYTES));
      const sealed = await crypto.subtle.encrypt(
        { name: 'AES-GCM', iv },
        key,
        new TextEncoder().encode(text),
      );
      return toBase64([...iv, ...new Uint8Array(sealed)]);
    },
    async open(sealed) {
      const key = await storage.get(keyName);
      if (!key) return null;
      try {
        const bytes = fromBase64(sealed);
        const cipher = { name: 'AES-GCM', iv: bytes.slice(0, NONCE_BYTES) };
        return new TextDecoder().decode(await crypto.subtle.decrypt(cipher, key, bytes.slice(NONCE_BYTES)));
      } catch {
        return null;
      }
    },
    forgetKey: () => storage.remove(keyName),
  };
}
