import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { DAY, HOUR, later } from '@tenant-housing/common/rules/dates';
import { refused } from '../../support/client.js';
import { startServer } from '../../support/server.js';

const server = await startServer({ at: '2027-03-01T09:00:00Z' });
const { staff, clock, day } = server;
after(server.stop);

const addItem = (room, label, fields) =>
  staff.post(`/rooms/${room.id}/checklist-items`, { area: 'Kitchen', label, ...fields });

async function photograph(item, fields) {
  const referencePhotoKey = await staff.upload();
  await staff.patch(`/checklist-items/${item.id}`, { referencePhotoKey, ...fields });
  return referencePhotoKey;
}

const itemsOf = async (resident) => (await resident.get(`/stays/${resident.stayId}/move-out`)).items;
const photosOf = async (resident) =>
  (await itemsOf(resident)).map((item) => [item.label, item.referencePhotoKey, item.takenAfterMoveIn]);
const labelsIn = async (room) =>
  (await staff.get(`/rooms/${room.id}/checklist`)).items.map(({ label }) => label);

test("staff add an item once, and give it a photo of their own; nobody else touches a room's checklist", async () => {
  const { room, resident, contact } = await server.addCrew();
  const address = `/rooms/${room.id}/checklist-items`;
  const body = { clientId: randomUUID(), area: 'Kitchen', label: 'Oven' };

  const first = await staff.send('POST', address, body);
  const repeat = await staff.send('POST', address, body);
  assert.deepEqual([first.status, repeat.status, repeat.body.id], [201, 200, first.body.id]);
  assert.deepEqual([first.body.roomId, first.body.referencePhotoKey], [room.id, null]);

  const item = `/checklist-items/${first.body.id}`;
  const referencePhotoKey = await staff.upload();
  assert.equal((await staff.patch(item, { referencePhotoKey })).referencePhotoKey, referencePhotoKey);
  await refused(
    staff.send('PATCH', item, { referencePhotoKey: await resident.upload() }),
    400,
    'unknown_photo',
  );
  await refused(staff.send('POST', address, { area: 'Kitchen', label: ' ' }), 400, 'invalid_input');
  await refused(
    staff.send('POST', `/rooms/${randomUUID()}/checklist-items`, { ...body, clientId: 'other' }),
    404,
    'not_found',
  );
  for (const other of [resident, contact]) {
    await refused(other.send('POST', address, body), 403, 'forbidden');
    await refused(other.send('PATCH', item, { referencePhotoKey }), 403, 'forbidden');
    await refused(other.send('GET', `/rooms/${room.id}/checklist`), 404, 'not_found');
  }
});

test('a stay reads the checklist as it stood at the end of its first day', async () => {
  const room = await server.addRoom();
  const [oven, sink, bed] = [
    await addItem(room, 'Oven'),
    await addItem(room, 'Sink'),
    await addItem(room, 'Bed'),
  ];
  await photograph(oven);
  const bedPhoto = await photograph(bed);
  const resident = await server.addResident(room, { start: day(2), end: day(30) });

  clock.set(`${day(2)}T22:50:00Z`);
  const arrivalPhoto = await photograph(oven);
  clock.advance(HOUR / 2);
  await photograph(oven);
  const firstLater = await photograph(sink);
  await photograph(sink);
  await addItem(room, 'Kettle');
  await staff.post(`/checklist-items/${bed.id}/retire`);

  assert.deepEqual(await photosOf(resident), [
    ['Oven', arrivalPhoto, false],
    ['Sink', firstLater, true],
    ['Bed', bedPhoto, false],
  ]);
  assert.deepEqual(await labelsIn(room), ['Oven', 'Sink', 'Kettle']);
  clock.advance(10 * HOUR);
});

test('a stay entered after it began reads the checklist of the day it was booked', async () => {
  const room = await server.addRoom();
  const resident = await server.addResident(room, { start: day(-40) });
  const oven = await addItem(room, 'Oven');
  const photo = await photograph(oven);
  clock.advance(DAY);
  await photograph(oven);

  assert.deepEqual(await photosOf(resident), [['Oven', photo, false]]);
});

test('a room that had no checklist at move-in is held to its first one', async () => {
  const { room, resident } = await server.addCrew();
  clock.advance(DAY);
  const photo = await photograph(await addItem(room, 'Oven'));
  clock.advance(DAY);
  await addItem(room, 'Kettle');

  assert.deepEqual(await photosOf(resident), [['Oven', photo, true]]);
});

test('a queued photo counts from its tap, which can be neither before its item nor in the future', async () => {
  const { room, resident } = await server.addCrew();
  const [oven, sink, bed] = [
    await addItem(room, 'Oven'),
    await addItem(room, 'Sink'),
    await addItem(room, 'Bed'),
  ];
  const tappedAt = later(clock.now(), HOUR);
  clock.advance(DAY);

  const newer = await photograph(oven);
  const queued = await photograph(oven, { takenAt: tappedAt });
  await photograph(sink, { takenAt: '2001-01-01T00:00:00Z' });
  await photograph(bed, { takenAt: '2100-01-01T00:00:00Z' });

  const items = await itemsOf(resident);
  assert.deepEqual([items[0].referencePhotoKey, items[0].referenceTakenAt], [queued, tappedAt]);
  assert.deepEqual(
    items.map((item) => item.referenceTakenAt.slice(0, 10)),
    [day(-1), day(-1), day(0)],
  );
  assert.equal((await staff.get(`/rooms/${room.id}/checklist`)).items[0].referencePhotoKey, newer);
});

test('a resident whose stay has ended gets no photo that was taken for the next occupant', async () => {
  const { room, resident } = await server.addCrew({ end: day(1) });
  const [oven, sink] = [await addItem(room, 'Oven'), await addItem(room, 'Sink')];
  const own = await photograph(oven);
  clock.advance(2 * DAY);
  const next = await server.addResident(room, { start: day(1) });
  const [nextOven, nextSink] = [await photograph(oven), await photograph(sink)];

  assert.deepEqual(await photosOf(resident), [
    ['Oven', own, false],
    ['Sink', null, false],
  ]);
  await resident.get(`/media/${own}`);
  await refused(resident.send('GET', `/media/${nextSink}`), 404, 'not_found');
  await next.get(`/media/${nextOven}`);
});

test("reference photos are for the room's own people, and end with the closing of a stay", async () => {
  const { room, resident, contact } = await server.addCrew();
  const strangers = await server.addCrew();
  const oven = await addItem(room, 'Oven');
  const own = await photograph(oven);
  for (const who of [strangers.resident, strangers.contact])
    await refused(who.send('GET', `/media/${own}`), 404, 'not_found');

  await staff.post(`/stays/${resident.stayId}/close`, { reason: 'Left early' });
  clock.advance(HOUR);
  const afterwards = await photograph(oven);

  assert.deepEqual(await photosOf(resident), [['Oven', own, false]]);
  await resident.get(`/media/${own}`);
  await refused(resident.send('GET', `/media/${afterwards}`), 404, 'not_found');
  await contact.get(`/media/${afterwards}`);
});

test("items keep to their areas, and a new order keeps a colleague's new item and ignores another room's", async () => {
  const room = await server.addRoom();
  const oven = await addItem(room, 'Oven');
  const bed = await addItem(room, 'Bed', { area: 'Bedroom' });
  const sink = await addItem(room, 'Sink');
  const stranger = await addItem(await server.addRoom(), 'Lamp');
  assert.deepEqual(await labelsIn(room), ['Oven', 'Sink', 'Bed']);

  await addItem(room, 'Kettle');
  await staff.put(`/rooms/${room.id}/checklist-order`, { itemIds: [bed.id, stranger.id, sink.id, oven.id] });

  assert.deepEqual(await labelsIn(room), ['Bed', 'Sink', 'Oven', 'Kettle']);
});
