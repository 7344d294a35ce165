// On SQLite a search goes through the word index for the rows that a sweep has reached, and reads the others.
import assert from 'node:assert/strict';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { fold } from '@tenant-housing/common/text/fold';
import fc from 'fast-check';
import { runCommand } from '../../support/command.js';
import { emptyInstallation } from '../../support/database.js';
import { serverOn } from '../../support/released.js';
import { transact } from '../../../src/database/write.js';
import { createCase } from '../../../src/services/cases/lifecycle.js';
import { startServer } from '../../support/server.js';

const server = await startServer();
const { staff } = server;
after(server.stop);

const TEXTS = [
  'Tür klemmt',
  'The oven says "E-41" and NEAR(door) is hot',
  '100% of the tap_water is brown!',
  'lamp* OR socket^2 AND {text}: NOT on',
  "Żarówka won't glow 💡💡💡",
  'C:\\pipe leaks',
  // So many that their words are too common for a shortlist.
  ...Array.from({ length: 24 }, (_, index) => (index % 2 ? 'The tap drips' : 'The oven smells')),
];
const HOMES = [
  { property: 'Møllehuset', label: 'B7', name: 'Łukasz Zieliński' },
  { property: 'Oven House', label: 'Attic', name: "Ana O'Tapley" },
];

const find = async (who, list, q) =>
  (await who.get(`${list}?${new URLSearchParams({ q })}`)).items.map(({ id }) => id);

async function addHome({ property, label, name }) {
  const { id: propertyId } = await server.addProperty({ name: property });
  const resident = await server.addResident(await server.addRoom({ propertyId, label }), { name });
  return { resident, names: `${property} Esbjerg ${label} ${name}` };
}

test('a search finds just what holds each word, before, while and after its rows are indexed', async () => {
  const homes = [await addHome(HOMES[0]), await addHome(HOMES[1])];
  const rooms = homes.map(({ resident, names }) => ({ id: resident.roomId, text: names }));
  const cases = [];
  async function report(home, texts) {
    for (const text of texts) {
      const { id } = await server.addDefect(home.resident, { text });
      cases.push({ id, text: `${text} ${home.names} Defect` });
    }
  }

  const words = [...new Set([...TEXTS, ...homes.map(({ names }) => names)].join(' ').split(' '))];
  const piece = fc
    .tuple(fc.constantFrom(...words), fc.nat(3), fc.integer({ min: 1, max: 12 }))
    .map(([word, start, length]) => [...word].slice(start, start + length).join('') || word);
  const pieces = fc.array(piece, { minLength: 1, maxLength: 3 }).map((all) => all.join(' '));
  const searches = [
    ...words,
    'tap oven',
    'nowhere',
    '"""',
    'ks',
    '7',
    '💡',
    ...fc.sample(pieces, { seed: 1, numRuns: 40 }),
  ];

  async function assertSameAsReading(list, records) {
    for (const q of searches) {
      const holdsAll = ({ text }) => q.split(' ').every((word) => fold(text).includes(fold(word)));
      const expected = records.filter(holdsAll).map(({ id }) => id);
      assert.deepEqual((await find(staff, list, q)).sort(), expected.sort(), `${list} ${q}`);
    }
  }

  for (const step of [
    () => report(homes[0], TEXTS),
    () => server.sweep().then(() => report(homes[1], TEXTS.slice(0, 8))),
    () => server.sweep(),
  ]) {
    await step();
    await assertSameAsReading('/inbox', cases);
    await assertSameAsReading('/portfolio/rooms', rooms);
  }
});

test('a rare word shows nobody another company’s report or room', async () => {
  const [own, other] = [await server.addCrew({ name: 'Ewa Quill' }), await server.addCrew()];
  const { id } = await server.addDefect(own.resident, { text: 'Wasps nest' });
  await server.sweep();
  assert.deepEqual(await find(own.contact, '/inbox', 'wasps'), [id]);
  assert.deepEqual(await find(other.contact, '/inbox', 'wasps'), []);
  assert.deepEqual(await find(own.contact, '/portfolio/rooms', 'quill'), [own.room.id]);
  assert.deepEqual(await find(other.contact, '/portfolio/rooms', 'quill'), []);
});

test('a request to extend is found by what the reader calls it', async () => {
  const { resident, contact } = await server.addCrew();
  await resident.post(`/stays/${resident.stayId}/extensions`, { requestedEnd: server.day(20) });
  await server.sweep();
  const all = await find(contact, '/inbox', '');
  assert.equal(all.length, 1);
  assert.deepEqual(await find(contact, '/inbox', 'exten'), all);
});

test('a new name or label is found at once, and the old one no longer', async () => {
  const { resident } = await addHome({ property: 'Strandhus', label: 'Cellar', name: 'Ilinca Vulpe' });
  const { id } = await server.addDefect(resident);
  await server.sweep();
  await staff.patch(`/users/${resident.id}`, { name: 'Ilinca Ursu' });
  await staff.patch(`/rooms/${resident.roomId}`, { label: 'Garret' });

  for (const [q, expected] of Object.entries({ 'ursu garret': [id], vulpe: [], cellar: [] }))
    assert.deepEqual(await find(staff, '/inbox', q), expected, q);
});

test('erasing a person takes their name and their reports’ words out of the index', async (t) => {
  const own = await startServer({ environment: { DATABASE_URL: '' } });
  t.after(own.stop);
  const { resident } = await own.addCrew({ name: 'Qxz' });
  await own.addDefect(resident, { text: 'Jvw' });
  await own.sweep();
  const isStored = async (table, trigram) =>
    (await own.db.selectFrom(`wordIndex_${table}_data`).select('block').execute()).some(({ block }) =>
      block.includes(trigram),
    );
  const stored = async () => [await isStored('users', 'qxz'), await isStored('cases', 'jvw')];
  assert.deepEqual(await stored(), [true, true]);

  await own.staff.post(`/stays/${resident.stayId}/close`, { reason: 'Left early' });
  await own.staff.post(`/users/${resident.id}/erase`);
  assert.deepEqual(await stored(), [false, false]);
  assert.deepEqual(await find(own.staff, '/inbox', 'jvw'), []);
  const { output } = await runCommand(['doctor'], { DATA_DIR: own.runtime.settings.dataDir });
  assert.match(output, /the embedded database is sound/);
});

test('a backup holds no index, and what it restores is found on either engine', async (t) => {
  const source = await startServer({ environment: { DATABASE_URL: '' } });
  t.after(source.stop);
  const { id } = await source.addDefect((await source.addCrew()).resident, { text: 'Mould upstairs' });
  await source.sweep();
  const { dataDir } = source.runtime.settings;
  const file = join(dataDir, 'backup.tar');
  await runCommand(['backup', file], { DATA_DIR: dataDir });

  const restored = await serverOn(t, {}, emptyInstallation(), async (environment) => {
    const { code, output } = await runCommand(['restore', file], environment);
    assert.equal(code, 0, output);
  });
  await restored.sweep();
  assert.deepEqual(await find(restored.staff, '/inbox', 'mould'), [id]);
});

test('a search is counted alike whether few reports match or nearly all', async (t) => {
  const busy = await startServer();
  t.after(busy.stop);
  const { id: roomId, propertyId } = await busy.addRoom();
  const mix = [{ status: 'done' }, { status: 'new' }, { status: 'new' }, { assigneeId: busy.staff.id }];
  await transact(busy.runtime, null, async (call) => {
    for (let index = 0; index < 1200; index++) {
      const text = index < 8 ? 'Rusty kettle' : 'Kettle';
      await createCase(call, {
        type: 'request',
        serviceType: 'repair',
        roomId,
        propertyId,
        text,
        ...mix[index % 4],
      });
    }
  });
  async function counted(query) {
    const { open, closed, unread, mine, unassigned } = await busy.staff.get(`/inbox/counts?${query}`);
    return [open, closed, unread, mine, unassigned];
  }

  assert.deepEqual(await counted('q=rusty'), [6, 2, 8, 2, 4]);
  assert.deepEqual(await counted('q=kettle'), [900, 300, 1000, 300, 600]);
  assert.deepEqual(await counted('q=rusty&state=open'), [6, 2, 6, 2, 4]);
  assert.deepEqual(await counted('q=kettle&state=open'), [900, 300, 900, 300, 600]);
  assert.deepEqual(await counted('q=rusty&state=closed'), [6, 2, 2, 0, 0]);
  assert.deepEqual(await counted('q=kettle&state=closed'), [900, 300, 300, 0, 0]);
});
