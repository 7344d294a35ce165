import { z } from 'zod';
import { Refusal } from '../errors.js';
import { translatorFor } from '../texts.js';
import { discardRestOfBody, tooLarge } from './bodies.js';

export const errorReply = z.object({
  error: z.string(),
  message: z.string(),
  details: z.record(z.string(), z.unknown()).optional(),
  fields: z.record(z.string(), z.looseObject({ code: z.string() })).optional(),
});

// A full or failing disk, a locked database, or a database or store out of reach: worth trying again.
const PASSING_CODES = [
  /^(ENOSPC|EDQUOT|EFBIG|EIO|EMFILE|EROFS)$/,
  /^(EPIPE|ETIMEDOUT|ECONN\w+|E(HOST|NET)UNREACH|ENOTFOUND|EAI_AGAIN|STORE_FAILED)$/,
  /^SQLITE_(FULL|IOERR|BUSY|CANTOPEN)/,
  // PostgreSQL's. 25006 is a primary that has become a replica, and 25P03 a transaction that timed out.
  /^((08|40|53|57)\w{3}|25006|25P03)$/,
];
const PASSING_MESSAGE = /^(Connection terminated|timeout exceeded|Client has encountered a connection error)/;

function asRefusal(error, request) {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 413) return tooLarge(request);
  if (error.statusCode === 404) return new Refusal('not_found');
  if (error.statusCode >= 400 && error.statusCode < 500) return new Refusal('invalid_input');
  const willPass = PASSING_CODES.some((code) => code.test(error.code)) || PASSING_MESSAGE.test(error.message);
  return new Refusal(willPass ? 'busy' : 'unknown');
}

export async function replyWithError(error, request, reply) {
  const refusal = asRefusal(error, request);
  const { code, status, details, fields } = refusal;
  if (status >= 500 && refusal !== error) {
    request.log.error({ err: error }, `${request.method} ${request.routeOptions.url} failed`);
  }
  if (status === 503) reply.header('retry-after', '5');

  await discardRestOfBody(request, reply);

  const t = await translatorFor('en');
  const problems = Object.entries(fields ?? {}).map(
    ([field, problem]) => `${field || 'body'}: ${t(`problems.${problem.code}`, problem)}`,
  );
  const message = [t(`errors.${code}`, details), ...problems].join(' ');
  return reply.code(status).type('application/json').send({ error: code, message, details, fields });
}
