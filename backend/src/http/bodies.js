import { finished } from 'node:stream/promises';
import { LIMITS } from '@tenant-housing/common/rules/limits';
import { z } from 'zod';
import { Refusal } from '../errors.js';

export const FORM_OVERHEAD = 64 * 1024;
/** What the routes that need no session take. They ask for an address and a code. */
export const OPEN_BODY_BYTES = 10 * 1024;
// A whole import has some 26,000.
const MOST_VALUES = 18 * LIMITS.importRows;

/** The `file` field of a route with `uploadBytes`. */
export const uploadedFile = z.instanceof(Buffer).meta({ type: 'string', format: 'binary' });

export const tooLarge = ({ routeOptions: { bodyLimit } }) =>
  new Refusal('too_large', { megabytes: Number((bodyLimit / 1024 ** 2).toPrecision(1)) });

/** Into one buffer, since joining the pieces afterwards would hold a file twice. */
async function readFile(request, file) {
  const bytes = Buffer.allocUnsafe(
    Number(request.headers['content-length'] ?? request.routeOptions.bodyLimit),
  );
  let length = 0;
  // The parser would otherwise read a file of unknown length to its end.
  file.once('limit', () => file.destroy(tooLarge(request)));
  for await (const piece of file) length += piece.copy(bytes, length);
  if (file.truncated) throw tooLarge(request);
  return bytes.subarray(0, length);
}

/** A hook that reads a multipart form into `request.body`, with the file as a buffer. */
export const readUpload = (mostBytes) => async (request) => {
  if (!request.isMultipart()) return;
  if (request.headers['content-length'] > request.routeOptions.bodyLimit) throw tooLarge(request);

  const fields = [];
  try {
    const limits = { fileSize: mostBytes, files: 1, fields: 10, fieldSize: 1000 };
    for await (const part of request.parts({ limits })) {
      fields.push([part.fieldname, part.file ? await readFile(request, part.file) : part.value]);
    }
  } catch (error) {
    const isTooLarge = error instanceof Refusal || error.code === 'FST_REQ_FILE_TOO_LARGE';
    throw isTooLarge ? tooLarge(request) : new Refusal('invalid_input');
  }
  request.body = Object.fromEntries(fields);
};

/** A hook. A megabyte of JSON holds half a million values, and finding fault with each takes seconds. */
export async function refuseTooManyValues({ body }) {
  const values = [body];
  for (const value of values) {
    if (typeof value !== 'object' || !value) continue;
    const inner = Object.values(value);
    if (values.length + inner.length > MOST_VALUES) throw new Refusal('too_many_values');
    values.push(...inner);
  }
}

/**
 * Closing a connection on a client that is still sending makes it report a network fault in place of the
 * refusal. So the rest is read and dropped: after the answer, or before it if the client wants the connection closed.
 */
export async function discardRestOfBody({ raw }, reply) {
  if (raw.complete) return;
  reply.removeHeader('connection');
  raw.unpipe().resume();
  if (!reply.raw.shouldKeepAlive) await finished(raw).catch(() => {});
}
