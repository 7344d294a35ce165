import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';

export const MEGABYTE = 1024 ** 2;
export const FORM = { 'content-type': 'multipart/form-data; boundary=next-part' };
export const JSON_TEXT = { 'content-type': 'application/json' };

export function formStart() {
  const part = (name) => `--next-part\r\ncontent-disposition: form-data; name=${name}\r\n\r\n`;
  return `${part('"clientId"')}${randomUUID()}\r\n${part('"file"; filename="upload"')}`;
}

/**
 * A POST whose body the test writes to `sending` itself, as slowly as it likes.
 * `answer` gives `{ status, body, headers }`, or `{ fault }` when the connection broke.
 */
export function beginPost(url, { token }, headers) {
  const sending = request(url, {
    method: 'POST',
    agent: false,
    headers: { connection: 'keep-alive', authorization: `Bearer ${token}`, ...headers },
  });
  sending.on('error', () => {}).flushHeaders();
  const answer = once(sending, 'response')
    .then(async ([reply]) => ({ status: reply.statusCode, headers: reply.headers, body: await json(reply) }))
    .catch((fault) => ({ fault }));
  return { sending, answer };
}
