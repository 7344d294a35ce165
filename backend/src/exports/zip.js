import { Readable } from 'node:stream';

async function* zipped(files, { compress }) {
  const { Zip, ZipDeflate, ZipPassThrough } = await import('fflate');
  const chunks = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  for await (const [name, content] of files) {
    const entry = compress ? new ZipDeflate(name, { level: 1 }) : new ZipPassThrough(name);
    zip.add(entry);
    for await (const bytes of Readable.from(content, { objectMode: false })) {
      entry.push(bytes);
      yield* chunks.splice(0);
    }
    entry.push(new Uint8Array(), true);
  }
  zip.end();
  yield* chunks;
}

/** A ZIP of `[name, content]` pairs, made as it is read. Content is text, a buffer, or an iterable of them. */
export const zipStream = (files, options = {}) =>
  Readable.from(zipped(files, options), { objectMode: false });
