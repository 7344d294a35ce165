// Run once for each release that changes a stored format. It keeps a small installation, its backup and a
// phone's outbox as this release writes them, for the tests of every later release to open.
import { randomUUID } from 'node:crypto';
import { cp, mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { sql } from 'kysely';
import { backUp } from '../backend/src/backup/backUp.js';
import { addLeavingCrew } from '../backend/tests/support/moveOuts.js';
import { picture } from '../backend/tests/support/pictures.js';
import { RELEASED } from '../backend/tests/support/released.js';
import { startServer } from '../backend/tests/support/server.js';
import { localPhoto } from '../frontend/src/utils/localPhotos.js';
import { createDevice } from '../frontend/tests/outbox/device.mjs';

const { version } = JSON.parse(await readFile(new URL('../package.json', import.meta.url)));
const folder = join(RELEASED, version);
await mkdir(folder);

const server = await startServer({ at: '2030-03-04T09:00:00Z' });
const { staff, runtime } = server;
const crew = await addLeavingCrew(server, { name: 'Łukasz Wójcik', labels: ['Oven', 'Bed'] });
const { resident, contact, room, items, path } = crew;
const { roomId, stayId } = resident;

await resident.get('/home');
for (const entranceCode of ['7351#', '9087#'])
  await staff.patch(`/properties/${room.propertyId}/facts`, { entranceCode });
const rules = { propertyId: room.propertyId, title: 'Husorden', language: 'da', bodyMarkdown: '# Ro' };
const signed = await staff.post('/documents', rules);
const unsigned = await staff.post('/documents', { ...rules, title: 'Kontrakt' });
const stroke = { documentVersion: 1, pointCount: 40 };
await resident.post('/signatures', { documentId: signed.id, ...stroke, imageKey: await resident.upload() });
const defect = await server.addDefect(resident);
await staff.post(`/defects/${defect.id}/events`, { to: 'in_progress', comment: 'On my way' });
await resident.post('/messages', { text: 'Dzień dobry', photoKey: await resident.upload() });
await staff.post('/time-entries', { propertyId: room.propertyId });
await crew.answer(items[0], { condition: 'damaged', photoKeys: [await resident.upload()] });
await crew.submit();
await contact.post(`${path}/return`, { round: 1, note: 'Oven not cleaned', flaggedItemIds: [items[0].id] });

const replies = [];
for (const [person, addresses] of [
  [resident, ['/home', '/documents', `/defects/${defect.id}`, `/threads/${resident.id}/messages`, path]],
  [contact, ['/portfolio/rooms', '/inbox']],
  [staff, ['/time-entries', `/rooms/${roomId}/checklist`]],
]) {
  for (const address of addresses)
    replies.push({ email: person.email, address, reply: await person.get(address) });
}

const photos = {};
async function takePhoto() {
  const photo = localPhoto(randomUUID());
  photos[photo] = (await picture({ width: 8, height: 8 })).toString('base64');
  return photo;
}
const device = createDevice();
const never = () => new Promise(() => {});
const outbox = device.open(resident.id, { send: never, upload: never, isReachable: never });
await outbox.add('defect', { roomId, stayId, text: 'Written offline', photoKeys: [await takePhoto()] });
await outbox.add('request', { roomId, stayId, type: 'cleaning', note: 'Written offline' });
await outbox.add('message', { text: 'Written offline', photoKey: await takePhoto() });
await outbox.add('signature', { documentId: unsigned.id, ...stroke, imageKey: await takePhoto() });
await outbox.add('moveOutAnswer', {
  stayId,
  round: 2,
  itemId: items[0].id,
  condition: 'ok',
  photoKeys: [await takePhoto()],
});
await outbox.add('moveOutSubmit', { stayId, round: 2 });

const phone = { email: resident.email, stayId, storage: Object.fromEntries(device.disk), photos };
const at = server.clock.now().toISOString();
await writeFile(join(folder, 'release.json'), `${JSON.stringify({ at, replies, phone }, null, 2)}\n`);
await backUp(runtime, join(folder, 'backup.tar'), () => {});

const { dataDir } = runtime.settings;
await cp(join(dataDir, 'media'), join(folder, 'media'), { recursive: true });
await sql`pragma wal_checkpoint(truncate)`.execute(server.db);
await writeFile(join(folder, 'housing.sqlite.gz'), gzipSync(await readFile(join(dataDir, 'housing.sqlite'))));
await server.stop();
