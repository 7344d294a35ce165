import { openDatabase } from './database.web';
import { askToKeepStorage } from './storage.web';

/**
 * Stores bytes, not Files: a private WebKit tab stores no File, and Safari uploads a stored one as an empty body.
 * The bytes lie apart from the index, so that listing reads none of them.
 */
export function createFileStore(folderName, { durable }) {
  const index = openDatabase(`tenant-housing-${folderName}`, 'files');
  const contents = openDatabase(`tenant-housing-${folderName}-bytes`, 'files');
  const uris = new Map();

  async function read(name) {
    const entry = await index.get(name);
    // Up to 1.2.0 the entry was the File itself.
    return entry instanceof Blob ? new Uint8Array(await entry.arrayBuffer()) : contents.get(name);
  }

  async function fileOf(name) {
    const bytes = await read(name);
    return bytes && new File([bytes], `${name}.jpg`, { type: 'image/jpeg' });
  }

  return {
    read,
    formPart: fileOf,
    async uri(name) {
      const file = uris.has(name) ? null : await fileOf(name);
      if (file && !uris.has(name)) uris.set(name, URL.createObjectURL(file));
      return uris.get(name) ?? null;
    },
    async write(name, bytes) {
      // The entry comes first and goes last, so that no bytes are ever left unlisted.
      await index.set(name, { size: bytes.length, lastModified: Date.now() });
      await contents.set(name, bytes);
      if (durable) askToKeepStorage();
    },
    list: async () =>
      (await index.entries('')).map(([name, { size, lastModified }]) => ({
        name,
        size,
        savedAt: lastModified,
      })),
    async remove(name) {
      URL.revokeObjectURL(uris.get(name));
      uris.delete(name);
      await contents.remove(name);
      await index.remove(name);
    },
  };
}
