import { z } from 'zod';
import { Refusal } from '../errors.js';

// Uploads are held in memory. Past this much at once, more are asked to come back.
const MOST_BYTES_IN_MEMORY = 120 * 1024 * 1024;
const FORM_OVERHEAD = 64 * 1024;

let bytesInMemory = 0;

/** The `file` field of a route with `uploadBytes`. */
export const uploadedFile = z.instanceof(Buffer).meta({ type: 'string', format: 'binary' });

/** A hook that reads a multipart form into `request.body`, with the file as a buffer. */
export const readUpload = (mostBytes) => async (request, reply) => {
  if (!request.isMultipart()) return;
  const expected = Number(request.headers['content-length'] ?? mostBytes);
  const tooLarge = () => new Refusal('too_large', { megabytes: Math.round(mostBytes / 1024 ** 2) });
  if (expected > mostBytes + FORM_OVERHEAD) throw tooLarge();
  if (bytesInMemory + expected > MOST_BYTES_IN_MEMORY) throw new Refusal('busy');

  bytesInMemory += expected;
  reply.raw.once('close', () => (bytesInMemory -= expected));

  const fields = [];
  try {
    const limits = { fileSize: mostBytes, files: 1, fields: 10, fieldSize: 1000 };
    for await (const part of request.parts({ limits })) {
      fields.push([part.fieldname, part.type === 'file' ? await part.toBuffer() : part.value]);
    }
  } catch (error) {
    throw error.code === 'FST_REQ_FILE_TOO_LARGE' ? tooLarge() : new Refusal('invalid_input');
  }
  request.body = Object.fromEntries(fields);
};
