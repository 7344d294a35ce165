import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import tar from 'tar-stream';
import { SetupError } from '../errors.js';
import { CHECKSUM, FORMAT, MANIFEST, runningChecksum } from './format.js';

export async function* archiveEntries(file) {
  const archive = tar.extract();
  // An error reaches the loop below, through the archive.
  pipeline(createReadStream(file, { highWaterMark: 1024 * 1024 }), archive, () => {});
  for await (const entry of archive) yield [entry.header.name, await buffer(entry), entry.header.mtime];
}

async function manifestIfWhole(file) {
  const checksum = runningChecksum();
  let manifest;
  let takenAt;
  let isWhole = false;
  for await (const [name, bytes, writtenAt] of archiveEntries(file)) {
    if (isWhole) return null;
    if (name === MANIFEST) [manifest, takenAt] = [bytes, writtenAt.toISOString()];
    if (name === CHECKSUM) isWhole = bytes.toString() === checksum.value();
    else checksum.add(name, bytes);
  }
  return isWhole ? { ...JSON.parse(manifest), takenAt } : null;
}

/** Reads the whole archive before anything is restored from it, and gives its manifest with `takenAt`. */
export async function verifyArchive(file) {
  const manifest = await manifestIfWhole(file).catch((error) => {
    if (error.syscall) throw error;
  });
  if (!manifest) throw new SetupError(`${file} is damaged, or is not a backup. Nothing was restored.`);
  if (manifest.format !== FORMAT)
    throw new SetupError(`${file} was written by a newer release. Install that release.`);
  return manifest;
}
