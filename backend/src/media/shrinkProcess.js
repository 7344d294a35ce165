// Shrinks the picture on standard input, whose length and new edge are the arguments, to standard output.
import { readSync } from 'node:fs';
import { shrink } from './shrinking.js';

const [length, edge] = process.argv.slice(2).map(Number);
const bytes = Buffer.allocUnsafe(length);
for (let filled = 0; filled < length;) {
  const read = readSync(0, bytes, filled, length - filled);
  if (read === 0) process.exit(1);
  filled += read;
}

// Nothing is written for a picture that cannot be decoded.
process.stdout.write(await shrink(bytes, edge).catch(() => ''));
