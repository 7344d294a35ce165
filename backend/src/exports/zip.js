import { Readable } from 'node:stream';

async function* zipped(files) {
  const { Zip, ZipPassThrough } = await import('fflate');
  const chunks = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  for await (const [name, bytes] of files) {
    const entry = new ZipPassThrough(name);
    zip.add(entry);
    entry.push(bytes, true);
    yield* chunks.splice(0);
  }
  zip.end();
  yield* chunks;
}

/** A ZIP of `[name, bytes]` pairs, made one file at a time as it is read. */
export const zipStream = (files) => Readable.from(zipped(files), { objectMode: false });
