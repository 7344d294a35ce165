// Reads back as much of a PDF as the server's own documents need.
import { inflateSync } from 'node:zlib';

const characters = (hex) => Buffer.from(hex.replaceAll(' ', ''), 'hex').swap16().toString('utf16le');

/** `{ text, pages, pictures }`: the lines of text joined by spaces, the same for each page, and the JPEGs. */
export function readPdf(bytes) {
  const source = bytes.toString('latin1');
  const objects = new Map(
    [...source.matchAll(/^(\d+) 0 obj\n(.*?)\nendobj$/gms)].map(([, number, body]) => [number, body]),
  );
  const streamOf = (body) => Buffer.from(body.match(/\nstream\n(.*)\nendstream$/s)[1], 'latin1');
  const textOf = (number) => inflateSync(streamOf(objects.get(number))).toString('latin1');

  // Text is written as glyph numbers, and each font lists the characters that they stand for.
  const fonts = new Map();
  for (const [, name, number] of source.matchAll(/^\/(F\d+) (\d+) 0 R$/gm)) {
    const table = textOf(objects.get(number).match(/\/ToUnicode (\d+)/)[1]);
    const lists = [...table.matchAll(/\[(.*?)\]/g)].map(([, list]) => list).join();
    fonts.set(
      name,
      [...lists.matchAll(/<(.*?)>/g)].map(([, hex]) => characters(hex)),
    );
  }

  const linesOf = (number) =>
    [...textOf(number).matchAll(/\/(F\d+) [\d.]+ Tf(.*?)^ET$/gms)].map(([, font, shown]) =>
      [...shown.matchAll(/<(\w+)>/g)]
        .flatMap(([, hex]) => hex.match(/.{4}/g))
        .map((glyph) => fonts.get(font)[parseInt(glyph, 16)])
        .join('')
        .trim(),
    );
  const pages = [...source.matchAll(/^\/Contents (\d+)/gm)].map(([, number]) => linesOf(number).join(' '));

  const pictures = [...objects.values()].filter((body) => body.includes('/Subtype /Image')).map(streamOf);
  return { text: pages.join(' '), pages, pictures };
}
