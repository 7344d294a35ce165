// expo-crypto on Node's own AES-GCM. A sealed value is nonce, ciphertext and tag, as on a phone.
import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import { Platform } from 'react-native';

export { randomUUID } from 'node:crypto';

const keyOf = (bytes) => ({ bytes, encoded: async (encoding) => bytes.toString(encoding) });

export const AESEncryptionKey = {
  generate: async () => keyOf(randomBytes(32)),
  import: async (text, encoding) => keyOf(Buffer.from(text, encoding)),
};

export const AESSealedData = {
  fromCombined(bytes) {
    if (typeof bytes === 'string') throw new Error('Android takes only bytes here');
    return Buffer.from(bytes);
  },
};

export async function aesEncryptAsync(plain, key) {
  const nonce = randomBytes(12);
  const cipher = createCipheriv('aes-256-gcm', key.bytes, nonce);
  const combined = Buffer.concat([nonce, cipher.update(plain), cipher.final(), cipher.getAuthTag()]);
  return { combined: async (encoding) => combined.toString(encoding) };
}

export async function aesDecryptAsync(sealed, key) {
  const decipher = createDecipheriv('aes-256-gcm', key.bytes, sealed.subarray(0, 12));
  decipher.setAuthTag(sealed.subarray(-16));
  // Android 7 to 8.1 give a buffer that has room for the tag too.
  const padding = Buffer.alloc(Platform.OS === 'android' ? 16 : 0);
  return new Uint8Array(
    Buffer.concat([decipher.update(sealed.subarray(12, -16)), decipher.final(), padding]),
  );
}
