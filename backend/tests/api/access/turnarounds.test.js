import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY } from '@tenant-housing/common/rules/dates';
import { refused } from '../../support/client.js';
import { addLeavingCrew } from '../../support/moveOuts.js';
import { startServer } from '../../support/server.js';

const server = await startServer({ at: '2027-03-01T09:00:00Z' });
const { staff, clock, day } = server;
after(server.stop);

const rowsOf = async ({ propertyId }) => (await staff.get(`/turnarounds?propertyId=${propertyId}`)).items;
const clean = ({ stayId }, body, who = staff) =>
  who.put(`/stays/${stayId}/cleaned`, { cleaned: true, ...body });
const isCleanedFor = async ({ stayId }) => (await staff.get(`/stays/${stayId}`)).readiness.roomCleaned;

/** A house with a room for each of `arrivals`, whose resident's last day is `end`. */
async function addHouse(name, end, arrivals) {
  const { id: propertyId } = await server.addProperty({ name });
  const stayIds = [];
  for (const [index, arrival] of arrivals.entries()) {
    const room = await server.addRoom({ propertyId, label: String(index + 1) });
    stayIds.push((await server.addResident(room, { end: day(end) })).stayId);
    if (arrival) await server.addResident(room, { start: day(arrival), end: day(60) });
  }
  return { propertyId, stayIds };
}

test('rooms are listed by property, the next arrival first, and a lock job leads to the next in its house', async () => {
  await addHouse('Annex', -1, [9, null, 4]);
  await addHouse('Barn', -1, [12, 2]);
  await addHouse('Cottage', 8, [20]);

  const first = await staff.get('/turnarounds?limit=3');
  const rows = [...first.items, ...(await staff.get(`/turnarounds?after=${first.next}`)).items];
  const placeOf = (row) => row && `${row.propertyName} ${row.roomLabel}`;
  assert.deepEqual(rows.map(placeOf), ['Barn 2', 'Barn 1', 'Annex 3', 'Annex 1', 'Annex 2']);

  const { items: folded } = await staff.get('/today?fold=true');
  const locks = folded.filter(({ type }) => type === 'door_code');
  assert.deepEqual(
    locks.map((job) => [placeOf(job), job.alike]),
    [['Barn 2', 5]],
  );
  assert.equal((await staff.get('/today?group=doorCodes&type=door_code')).items.length, 5);

  for (const [index, { roomId }] of rows.entries()) {
    const { job } = await staff.get(`/rooms/${roomId}/lock`);
    assert.equal(placeOf(job.next), placeOf(rows[index + 1] ?? null));
    await staff.put(`/rooms/${roomId}/door-code`, { doorCode: job.doorCode });
  }
});

test('a row follows its room from leaving to ready, and then goes', async () => {
  const { room, resident, contact, path, submit } = await addLeavingCrew(server, { end: day(1) });
  const next = await server.addResident(room, { start: day(9), end: day(40) });
  async function state() {
    const [row] = await rowsOf(room);
    return [row.hasLeft, row.isInspected, row.isCleaned, row.lock, await isCleanedFor(next)];
  }
  clock.advance(DAY);
  assert.deepEqual(await state(), [false, false, false, 'in_use', false]);

  await submit({ leavesAt: clock.now().toISOString() });
  await staff.post(`${path}/inspections`, { comment: 'Fine' });
  await clean(resident);
  assert.deepEqual(await state(), [true, true, true, 'in_use', true]);

  await contact.post(`${path}/approve`, { round: 1 });
  assert.equal((await state())[3], 'due');
  await staff.put(`/rooms/${room.id}/door-code`, { doorCode: '905511' });
  assert.equal((await state())[3], 'changed');
  clock.advance(3 * DAY);
  assert.deepEqual(await rowsOf(room), []);
});

test('a cleaning does not count for a stay extended since, and a late undo leaves a colleague’s newer one', async () => {
  const { room, resident } = await server.addCrew({ end: day(0) });
  const next = await server.addResident(room, { start: day(9), end: day(40) });
  await staff.patch(`/stays/${resident.stayId}`, { end: day(3) });
  await clean(resident, { end: day(0) });
  assert.equal(await isCleanedFor(next), false);

  const writtenAt = clock.now().toISOString();
  clock.advance(1000);
  await clean(resident, {}, await server.addStaff());
  await clean(resident, { cleaned: false, writtenAt });
  assert.equal(await isCleanedFor(next), true);
  await clean(resident, { cleaned: false });
  assert.equal(await isCleanedFor(next), false);
});

test('rooms assigned together bring their lock jobs, also those that open later', async () => {
  const [left, leaving] = [await addHouse('Depot', -1, [5]), await addHouse('Ferry', 0, [6])];
  const colleague = await server.addStaff();
  const stayIds = [...left.stayIds, ...leaving.stayIds];
  const outsider = await server.addResident();
  await refused(
    staff.send('POST', '/turnaround-assignments', { stayIds, assigneeId: outsider.id }),
    400,
    'invalid_input',
  );

  await staff.post('/turnaround-assignments', { stayIds, assigneeId: colleague.id });
  clock.advance(DAY);
  await server.sweep();

  const { items } = await colleague.get('/today?group=mine&type=door_code');
  assert.deepEqual(
    items.map(({ stayId }) => stayId),
    stayIds,
  );
  assert.deepEqual(
    (await colleague.get('/turnarounds?mine=true')).items.map(({ id }) => id),
    stayIds,
  );
  const { properties } = await colleague.get('/turnarounds/counts');
  assert.deepEqual(
    properties.filter(({ mine }) => mine).map(({ name, unfinished }) => [name, unfinished]),
    [
      ['Depot', 1],
      ['Ferry', 1],
    ],
  );
});

test('a room that was vacated before cleaning was recorded, or never lived in, waits for none', async () => {
  const [old, fresh] = [await server.addCrew({ end: day(-3) }), await server.addCrew({ end: day(-1) })];
  const upgrade = [
    { key: 'cleaningCountsFrom', value: `${day(-2)}T12:00:00.000Z` },
    { key: 'cleaningCountsFromDay', value: day(-2) },
  ];
  await server.runtime.database.transact((db) => db.insertInto('installation').values(upgrade).execute());

  const answers = [];
  for (const room of [old.room, fresh.room, await server.addRoom()])
    answers.push(await isCleanedFor(await server.addResident(room, { start: day(3), end: day(9) })));
  assert.deepEqual(answers, [true, false, true]);
});
