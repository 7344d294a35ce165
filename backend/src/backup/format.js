// A backup is a tar file, the same from either database and either store:
//   backup.json               { format, migrations }
//   tables/<table>/<n>.json.gz   rows, in batches
//   media/<key>.jpg           pictures; thumbnails are made again when needed
//   checksum                  SHA-256 over the name and bytes of every entry before it
import { createHash } from 'node:crypto';

export const FORMAT = 'tenant-housing-backup-1';
export const MANIFEST = 'backup.json';
export const CHECKSUM = 'checksum';

export function runningChecksum() {
  const hash = createHash('sha256');
  return {
    add: (name, bytes) => hash.update(`${name}\n${bytes.length}\n`).update(bytes),
    value: () => hash.digest('hex'),
  };
}

export const tableNames = async (db) => (await db.introspection.getTables()).map(({ name }) => name);

/** The tables that hold data, as opposed to the list of migrations, socket events and search indexes. */
export async function dataTables(db) {
  return (await tableNames(db)).filter(
    (name) => !['migrations', 'socket_io_attachments'].includes(name) && !name.startsWith('wordIndex'),
  );
}
