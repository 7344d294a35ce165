import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { picture } from './pictures.js';
import { wordRows } from './textValues.js';

function encode(body) {
  if (!body.file) return { body: JSON.stringify(body), headers: { 'content-type': 'application/json' } };
  const form = new FormData();
  const { file, ...fields } = body;
  for (const [field, value] of Object.entries(fields)) form.append(field, value);
  form.append('file', new Blob([file]), 'upload');
  return { body: form };
}

/**
 * Real HTTP as one person. `send` gives `{ status, body, headers }` for any answer; `get`, `post`, `put` and
 * `patch` insist on success and give the body. A write gets a new `clientId` unless it brings one, and a body
 * with a `file` goes as a form.
 */
export function clientFor(url, token, ownHeaders) {
  async function send(method, path, body = {}) {
    const encoded = method === 'GET' ? {} : encode({ clientId: randomUUID(), ...body });
    const headers = { ...ownHeaders, ...encoded.headers, ...(token && { authorization: `Bearer ${token}` }) };
    const response = await fetch(url + path, { method, headers, body: encoded.body, redirect: 'manual' });
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
    };
  }

  const succeeding = (method) => async (path, body) => {
    const answer = await send(method, path, body);
    assert.ok(answer.status < 300, `${method} ${path} gave ${answer.status}: ${JSON.stringify(answer.body)}`);
    if (path.includes('-imports/')) wordRows(answer.body.rows);
    return answer.body;
  };

  return {
    token,
    send,
    /** The same person, on a device that shows `language`. */
    reading: (language) => clientFor(url, token, { 'accept-language': language }),
    get: succeeding('GET'),
    post: succeeding('POST'),
    put: succeeding('PUT'),
    patch: succeeding('PATCH'),
    /** Uploads a picture and gives its key. */
    upload: async (file) => (await succeeding('POST')('/media', { file: file ?? (await picture()) })).key,
  };
}

/** Asserts that `answer`, as `send` gives it, is this refusal. Gives its body. */
export async function refused(answer, status, error) {
  const { status: actualStatus, body } = await answer;
  assert.deepEqual({ status: actualStatus, error: body.error }, { status, error });
  return body;
}
