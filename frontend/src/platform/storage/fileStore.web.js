import { createStore, del, get, set, values } from 'idb-keyval';
import { askToKeepStorage } from './storage.web';

export function createFileStore(folderName, { durable }) {
  const files = createStore(`tenant-housing-${folderName}`, 'files');
  const uris = new Map();

  return {
    async uri(name) {
      const file = uris.has(name) ? null : await get(name, files);
      if (file && !uris.has(name)) uris.set(name, URL.createObjectURL(file));
      return uris.get(name) ?? null;
    },
    async write(name, bytes) {
      await set(name, new File([bytes], `${name}.jpg`, { type: 'image/jpeg' }), files);
      if (durable) askToKeepStorage();
    },
    read: async (name) => new Uint8Array(await (await get(name, files)).arrayBuffer()),
    formPart: async (name) => (await get(name, files)) ?? null,
    list: async () =>
      (await values(files)).map((file) => ({
        name: file.name.replace(/\.jpg$/, ''),
        size: file.size,
        savedAt: file.lastModified,
      })),
    async remove(name) {
      URL.revokeObjectURL(uris.get(name));
      uris.delete(name);
      await del(name, files);
    },
  };
}
