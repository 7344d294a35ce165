import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { after, test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { zipSync } from 'fflate';
import sharp from 'sharp';
import { clientFor } from '../support/client.js';
import { firstStaff, startProcess } from '../support/command.js';
import { emptyInstallation } from '../support/database.js';
import { picture } from '../support/pictures.js';
import { MEGABYTE } from '../support/rawRequests.js';
import { workbook } from '../support/workbook.js';

// A container's limit needs privileges, so the heap is capped and the whole is measured through Linux's /proc.
const CAP = 512;

const { environment, remove } = await emptyInstallation({ onPostgres: false });
const server = await startProcess('serve', { ...environment, NODE_OPTIONS: '--max-old-space-size=256' });
after(() => server.stop('SIGKILL').then(remove));

const staff = await firstStaff(server, environment);
async function addColleague(index) {
  const person = { name: 'Ivo Marin', email: `ivo${index}@example.com`, language: 'en', role: 'staff' };
  const { userId } = await staff.post('/invites', person);
  return server.signIn(person.email, (await staff.post(`/users/${userId}/sign-in-code`)).code);
}
const people = await Promise.all([0, 1, 2].map(addColleague));

function megabytes(pid, field) {
  try {
    return readFileSync(`/proc/${pid}/status`, 'utf8').match(`${field}:\\s+(\\d+)`)[1] / 1024;
  } catch {
    // The process has just ended.
    return 0;
  }
}

/** The server with its child processes, which share its program's pages. */
function heldNow() {
  const children =
    readFileSync(`/proc/${server.pid}/task/${server.pid}/children`, 'utf8').match(/\d+/g) ?? [];
  return children.reduce((sum, pid) => sum + megabytes(pid, 'RssAnon'), megabytes(server.pid, 'VmRSS'));
}

/** Each person sends each request at once, and again while the server is busy, as the outbox does. */
async function assertAnswers(t, requests) {
  async function send(person, [path, body, outcome]) {
    const answer = await person.send('POST', path, body);
    if (answer.status !== 503) return assert.equal(answer.body.error ?? 'done', outcome, path);
    await pause(answer.headers.get('retry-after') * 1000);
    return send(person, [path, body, outcome]);
  }
  let peak = 0;
  const watching = setInterval(() => (peak = Math.max(peak, heldNow())), 10);
  t.after(() => clearInterval(watching));
  await Promise.all(people.flatMap((person) => requests.map((request) => send(person, request))));

  peak = Math.round(Math.max(peak, megabytes(server.pid, 'VmHWM')));
  t.diagnostic(`Peak memory: ${peak} MB`);
  assert.ok(peak < CAP, `The server held ${peak} MB`);
  await clientFor(server.url).get('/health');
}

const largest = () => sharp({ create: { width: 5000, height: 5000, channels: 4, background: '#3a78' } });
const padded = async (image) => ({ file: Buffer.concat([await image.toBuffer()], 20 * MEGABYTE) });

const PICTURES = [
  ['/media', await padded(largest().jpeg({ progressive: true, chromaSubsampling: '4:4:4' })), 'done'],
  ['/media', await padded(largest().toColourspace('rgb16').png({ progressive: true })), 'done'],
  ['/media', await padded(largest().webp({ lossless: true, effort: 0 })), 'done'],
  ['/media', { file: await picture({ width: 12_000, height: 12_000 }) }, 'picture_too_large'],
  ['/media', { file: Buffer.alloc(60 * MEGABYTE) }, 'too_large'],
];

const crew = (count) => [
  ['Name', 'E-mail'],
  ...Array.from({ length: count }, (_, index) => ['Ivo Marin', `crew${index}@example.com`]),
];

/** A zip bomb whose directory says that its one sheet is empty. */
function understated(file) {
  const UNPACKED_SIZE_AT = 24;
  file.writeUInt32LE(0, file.lastIndexOf('PK\x01\x02') + UNPACKED_SIZE_AT);
  return file;
}

const LISTS = [
  [
    '/crew-imports/preview',
    { file: understated(workbook({ Crew: [['x'.repeat(200 * MEGABYTE)]] })) },
    'no_addresses',
  ],
  ['/crew-imports/preview', { file: workbook({ Crew: crew(2000) }) }, 'done'],
  // 49 MB once unpacked.
  [
    '/crew-imports/preview',
    { file: workbook({ Crew: Array(4900).fill(['x'.repeat(10_400)]) }) },
    'too_many_rows',
  ],
  ['/crew-imports/preview', { file: Buffer.from(crew(130_000).join('\n')) }, 'too_many_rows'],
  [
    '/crew-imports/preview',
    { file: zipSync({ 'xl/workbook.xml': Buffer.alloc(51 * MEGABYTE) }) },
    'list_too_large',
  ],
];

const JSON_BODIES = [
  ['/crew-imports/check', { rows: Array(300_000).fill({}) }, 'too_many_values'],
  ['/crew-imports/check', { rows: Array(29_000).fill({}) }, 'invalid_input'],
  ['/companies', { name: 'x'.repeat(20 * MEGABYTE) }, 'too_large'],
];

test(`the largest pictures, lists and JSON, and larger ones, all at once, stay within ${CAP} MB`, (t) =>
  assertAnswers(t, [...PICTURES, ...LISTS, ...JSON_BODIES]));
