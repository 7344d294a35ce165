import { DAY } from '@tenant-housing/common/rules/dates';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { LANGUAGES, LIMITS } from '@tenant-housing/common/rules/limits';
import { refused } from '../../support/client.js';
import { addLeavingCrew } from '../../support/moveOuts.js';
import { startServer } from '../../support/server.js';

async function installation(t) {
  const server = await startServer();
  t.after(server.stop);
  const { staff } = server;
  const itemsIn = async (room) => (await staff.get(`/rooms/${room.id}/checklist`)).items;
  return {
    ...server,
    itemsIn,
    labelsIn: async (room) => (await itemsIn(room)).map(({ label }) => label),
    addTemplate: (labels, fields) =>
      staff.post('/checklist-templates', { name: 'Studio', items: wordings(labels), ...fields }),
  };
}

const wordings = (labels) => labels.map((label) => ({ area: 'Kitchen', label }));

test('new rooms have no checklist until staff choose one, and then start with it in six languages', async (t) => {
  const { staff, addRoom, addCrew, addStaff, itemsIn } = await installation(t);
  const early = await addRoom();
  const template = await staff.post('/checklist-templates/furnished-room');
  const { room, resident } = await addCrew({ language: 'pl' });

  assert.deepEqual(await itemsIn(early), []);
  assert.equal((await itemsIn(room)).length, template.items.length);
  for (const { translations } of template.items) assert.deepEqual(Object.keys(translations), LANGUAGES);

  const dane = await addStaff({ language: 'da' });
  await dane.post(`/rooms/${room.id}/checklist-items`, { area: 'Køkken', label: 'Elkedel' });
  const { items } = await resident.get(`/stays/${resident.stayId}/move-out`);
  const kitchen = items.filter(({ area }) => area === 'Kuchnia').map(({ label }) => label);
  assert.deepEqual([kitchen[0], kitchen.at(-1)], ['Lodówka', 'Elkedel']);

  const danish = await dane.post('/checklist-templates/furnished-room');
  await dane.post(`/checklist-templates/${danish.id}/apply`, { roomIds: [room.id] });
  assert.equal((await itemsIn(room)).length, items.length);
});

test('there is one default, and editing or removing a template changes no room', async (t) => {
  const { staff, addRoom, addTemplate, labelsIn } = await installation(t);
  await addTemplate(['Kettle'], { isDefault: true });
  const { id } = await addTemplate(['Oven', 'Sink'], { isDefault: true });
  const first = await addRoom();

  await staff.put(`/checklist-templates/${id}`, {
    name: 'Studio',
    items: wordings(['Hob']),
    isDefault: true,
  });
  const second = await addRoom();
  const { items } = await staff.get('/checklist-templates');
  await staff.post(`/checklist-templates/${id}/remove`);
  const third = await addRoom();

  assert.deepEqual(
    items.map(({ isDefault }) => isDefault),
    [false, true],
  );
  assert.deepEqual(await Promise.all([first, second, third].map(labelsIn)), [['Oven', 'Sink'], ['Hob'], []]);
  await refused(
    staff.send('POST', `/checklist-templates/${id}/apply`, { roomIds: [third.id] }),
    404,
    'not_found',
  );
});

test('a template adds to many rooms only what each lacks, however often and at once it is applied', async (t) => {
  const { staff, addRoom, addTemplate, itemsIn, labelsIn } = await installation(t);
  const [bare, furnished] = [await addRoom(), await addRoom()];
  const referencePhotoKey = await staff.upload();
  await staff.post(`/rooms/${furnished.id}/checklist-items`, {
    area: 'kitchen',
    label: 'sink',
    referencePhotoKey,
  });
  const apply = `/checklist-templates/${(await addTemplate(['Oven', 'Sink'])).id}/apply`;

  await refused(staff.send('POST', apply, { roomIds: [bare.id, randomUUID()] }), 404, 'not_found');
  assert.deepEqual(await labelsIn(bare), []);
  await Promise.all([1, 2, 3].map(() => staff.post(apply, { roomIds: [bare.id, furnished.id] })));

  assert.deepEqual(
    [await labelsIn(bare), await labelsIn(furnished)],
    [
      ['Oven', 'Sink'],
      ['sink', 'Oven'],
    ],
  );
  assert.equal((await itemsIn(furnished))[0].referencePhotoKey, referencePhotoKey);
});

test('a renamed item reaches the rooms although it keeps its translations, and the reply says what changed', async (t) => {
  const { staff, addRoom, labelsIn } = await installation(t);
  const { id, items } = await staff.post('/checklist-templates/furnished-room');
  const room = await addRoom();
  const apply = async () =>
    (await staff.post(`/checklist-templates/${id}/apply`, { roomIds: [room.id] })).changedRoomCount;
  assert.equal(await apply(), 0);

  const { en, ...translations } = items[0].translations;
  await staff.put(`/checklist-templates/${id}`, { items: [{ ...en, label: 'Doorbell', translations }] });

  assert.equal(await apply(), 1);
  assert.ok((await labelsIn(room)).includes('Doorbell'));
});

test('an item with former names takes the old one’s place and photo, except for stays that have begun', async (t) => {
  const { staff, addCrew, addResident, addTemplate, itemsIn, day, clock } = await installation(t);
  const { id } = await addTemplate(['Ovn', 'Sink'], { isDefault: true });
  const { room, resident } = await addCrew();
  const next = await addResident(room, { start: day(11), end: day(20) });
  const referencePhotoKey = await staff.upload();
  await staff.patch(`/checklist-items/${(await itemsIn(room))[0].id}`, { referencePhotoKey });
  const apply = async () =>
    (await staff.post(`/checklist-templates/${id}/apply`, { roomIds: [room.id] })).changedRoomCount;
  clock.advance(2 * DAY);

  const [oven, sink] = wordings(['Oven', 'Sink']);
  await staff.put(`/checklist-templates/${id}`, {
    items: [{ ...oven, formerNames: wordings(['Ovn', 'Owen']) }, sink],
  });
  assert.deepEqual([await apply(), await apply()], [1, 0]);

  const itemsOf = async (who) =>
    (await who.get(`/stays/${who.stayId}/move-out`)).items.map((item) => [
      item.label,
      item.referencePhotoKey,
    ]);
  assert.deepEqual((await itemsOf(next)).flat(), ['Oven', referencePhotoKey, 'Sink', null]);
  assert.deepEqual((await itemsOf(resident)).flat(), ['Ovn', referencePhotoKey, 'Sink', null]);
  await next.get(`/media/${referencePhotoKey}`);
});

test('the built-in template wants five photos, and staff choose their own by template or by room', async (t) => {
  const { staff, addCrew, itemsIn } = await installation(t);
  const template = await staff.post('/checklist-templates/furnished-room');
  const { room, resident } = await addCrew();
  const wanted = async () =>
    (await resident.get(`/stays/${resident.stayId}/move-out`)).items
      .filter((item) => item.photoWanted)
      .map(({ label }) => label);
  assert.deepEqual(await wanted(), ['Mattress', 'Floor', 'Fridge', 'Oven', 'Shower']);

  const items = template.items.map((item) => ({
    ...item,
    photoWanted: ['Bed', 'Oven'].includes(item.label),
  }));
  await staff.put(`/checklist-templates/${template.id}`, { items });
  await staff.post(`/checklist-templates/${template.id}/apply`, { roomIds: [room.id] });
  await staff.put(`/checklist-items/${(await itemsIn(room))[1].id}/photo-wanted`, { photoWanted: true });

  assert.deepEqual(await wanted(), ['Keys', 'Bed', 'Oven']);
});

test('an edit of a template leaves a colleague’s change alone, and is refused when it would overwrite it', async (t) => {
  const { staff, addTemplate } = await installation(t);
  const { id, name, items } = await addTemplate(['Oven'], { isDefault: true });
  const address = `/checklist-templates/${id}`;
  await staff.put(address, { items: wordings(['Oven', 'Sink']), base: { items } });

  await refused(
    staff.send('PUT', address, { items: wordings(['Hob']), base: { items } }),
    409,
    'changed_meanwhile',
  );
  const renamed = await staff.put(address, { name: 'Flat', base: { name } });
  assert.deepEqual([renamed.name, renamed.items.length, renamed.isDefault], ['Flat', 2, true]);
});

test('a checklist has a limit', async (t) => {
  const { staff, addRoom, addTemplate } = await installation(t);
  await addTemplate(
    Array.from({ length: LIMITS.checklistItems }, (_, index) => `Item ${index}`),
    { isDefault: true },
  );
  const room = await addRoom();
  const { id } = await addTemplate(['Oven']);

  await refused(
    staff.send('POST', `/rooms/${room.id}/checklist-items`, wordings(['Oven'])[0]),
    409,
    'checklist_full',
  );
  await refused(
    staff.send('POST', `/checklist-templates/${id}/apply`, { roomIds: [room.id] }),
    409,
    'checklist_full',
  );
});

test('a template applied later changes no move-out that has begun', async (t) => {
  const server = await installation(t);
  const { resident, room, path, submit } = await addLeavingCrew(server);
  await submit();
  const before = await resident.get(path);

  const { id } = await server.addTemplate(['Kettle']);
  await server.staff.post(`/checklist-templates/${id}/apply`, { roomIds: [room.id] });

  assert.deepEqual(await resident.get(path), before);
});

test('coverage lists the rooms that lack photos, next arrival first, page by page', async (t) => {
  const { staff, day, addProperty, addRoom, addResident, addTemplate, itemsIn } = await installation(t);
  const propertyId = (await addProperty({ name: 'Søhuset' })).id;
  await addRoom({ propertyId, label: '10' });
  await addTemplate(['Oven'], { isDefault: true });
  const rooms = {};
  for (const label of ['2', '3', '4', '5']) rooms[label] = await addRoom({ propertyId, label });
  await addResident(rooms[2]);
  await addResident(rooms[3], { start: day(9) });
  await addResident(rooms[4], { start: day(0) });
  const [oven] = await itemsIn(rooms[5]);
  await staff.patch(`/checklist-items/${oven.id}`, { referencePhotoKey: await staff.upload() });

  const first = await staff.get('/reference-coverage?need=any&limit=3');
  const second = await staff.get(`/reference-coverage?need=any&limit=3&after=${first.next}`);

  assert.deepEqual(
    [...first.items, ...second.items].map((room) => [room.label, room.nextArrival, room.missingCount]),
    [
      ['4', day(0), 1],
      ['3', day(9), 1],
      ['2', null, 1],
      ['10', null, 0],
    ],
  );
  const { counts } = await staff.get(`/reference-coverage/filters?propertyId=${propertyId}`);
  assert.deepEqual(counts, { any: 4, checklist: 1, photos: 3, retakes: 0 });
  assert.deepEqual(await staff.get('/reference-coverage/ids?q=sohuset 5'), { ids: [rooms[5].id] });
});

test('a damaged or missing item asks for a retake, until it has one or is retired', async (t) => {
  const server = await installation(t);
  const { staff } = server;
  const { contact, items, answer, submit } = await addLeavingCrew(server);
  const retakes = async () =>
    (await staff.get('/reference-coverage?need=retakes')).items.map((room) => room.retakeCount);

  await answer(items[0], { condition: 'damaged' });
  await answer(items[1], { condition: 'missing' });
  assert.deepEqual(await retakes(), []);
  await submit();
  assert.deepEqual(await retakes(), [2]);
  await staff.patch(`/checklist-items/${items[0].id}`, { referencePhotoKey: await staff.upload() });
  assert.deepEqual(await retakes(), [1]);
  await staff.post(`/checklist-items/${items[1].id}/retire`);
  assert.deepEqual(await retakes(), []);
  await refused(contact.send('GET', '/reference-coverage'), 403, 'forbidden');
});
