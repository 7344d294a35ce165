import { randomUUID } from 'node:crypto';
import { mkdir, open, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';

async function syncFolder(path) {
  // Windows cannot open a folder, and NTFS journals the rename itself.
  if (process.platform === 'win32') return;
  const folder = await open(path);
  await folder.sync().finally(() => folder.close());
}

const ifMissing = (value) => (error) => {
  if (error.code === 'ENOENT') return value;
  throw error;
};

/** Files under `root`. `put` resolves once the whole file, and its name, are on disk. */
export function folderStore(root) {
  const pathOf = (name) => join(root, name.slice(0, 2), name);

  return {
    async put(name, bytes) {
      const path = pathOf(name);
      const created = await mkdir(dirname(path), { recursive: true, mode: 0o700 });
      if (created) await Promise.all([syncFolder(root), syncFolder(dirname(root))]);

      const unfinished = `${path}.${randomUUID()}.part`;
      try {
        await writeFile(unfinished, bytes, { flush: true, mode: 0o600 });
        await rename(unfinished, path);
      } catch (error) {
        await rm(unfinished, { force: true });
        throw error;
      }
      await syncFolder(dirname(path));
    },
    get: (name) => readFile(pathOf(name)).catch(ifMissing(null)),
    remove: (name) => rm(pathOf(name), { force: true }),
    names: async () =>
      (await readdir(root, { recursive: true }).catch(ifMissing([]))).map((path) => basename(path)),
  };
}
