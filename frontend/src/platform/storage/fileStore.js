import { Directory, File, Paths } from 'expo-file-system';

/**
 * A folder of JPEG files, addressed by name because the app's path changes with an update.
 * The system may empty a folder that is not `durable`.
 */
export function createFileStore(folderName, { durable }) {
  const folder = () => new Directory(durable ? Paths.document : Paths.cache, folderName);
  const fileOf = (name) => new File(folder(), `${name}.jpg`);
  const uri = async (name) => (fileOf(name).exists ? fileOf(name).uri : null);

  return {
    uri,
    async write(name, bytes) {
      folder().create({ idempotent: true });
      // A file gets its name only once it is whole.
      const unfinished = fileOf(`${name}.part`);
      unfinished.write(bytes);
      await unfinished.move(fileOf(name), { overwrite: true });
    },
    read: (name) => fileOf(name).bytes(),
    /** What React Native's FormData takes for a file: Android needs all three fields. */
    async formPart(name) {
      const path = await uri(name);
      return path && { uri: path, name: `${name}.jpg`, type: 'image/jpeg' };
    },
    list: async () =>
      (folder().exists ? folder().list() : []).map((file) => ({
        name: file.name.replace(/\.jpg$/, ''),
        size: file.size,
        savedAt: file.modificationTime,
      })),
    async remove(name) {
      if (fileOf(name).exists) fileOf(name).delete();
    },
  };
}
