import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { dateIn } from '@tenant-housing/common/rules/dates';
import { instantAt, timeIn } from '@tenant-housing/common/rules/timeClock';
import { refused } from '../../support/client.js';
import { startServer } from '../../support/server.js';

const server = await startServer({ at: '2030-03-04T18:00:00Z' });
after(server.stop);
const [north, south] = [
  await server.addProperty({ name: 'North' }),
  await server.addProperty({ name: 'South' }),
];

const at = (time) => `2030-03-04T${time}:00.000Z`;
const start = (worker, property, time) =>
  worker.post('/time-entries', { propertyId: property.id, startedAt: at(time) });
const dayOf = async (worker) =>
  (await worker.get(`/time-entries?staffId=${worker.id}`)).items
    .map(({ propertyName, startedAt, endedAt }) => [
      propertyName,
      startedAt.slice(11, 16),
      endedAt?.slice(11, 16),
    ])
    .reverse();

test('starting on one property ends the running entry at the time of the tap', async () => {
  const worker = await server.addStaff();
  await start(worker, north, '08:00');
  await start(worker, south, '09:30');
  assert.deepEqual(await dayOf(worker), [
    ['North', '08:00', '09:30'],
    ['South', '09:30', undefined],
  ]);
});

test('the total follows the filters, and leaves out the running entry', async () => {
  const worker = await server.addStaff();
  await start(worker, north, '08:00');
  await start(worker, south, '09:30');
  await start(worker, north, '10:15');
  const total = async (filter) =>
    (await worker.get(`/time-entries/total?staffId=${worker.id}&${filter}`)).minutes;
  assert.equal(await total('from=2030-03-04&to=2030-03-04'), 135);
  assert.equal(await total(`propertyId=${north.id}`), 90);
  assert.equal(await total('from=2030-03-05'), 0);
});

test('taps that arrive late take their place in the day', async () => {
  const worker = await server.addStaff();
  await start(worker, south, '11:00');
  await start(worker, north, '08:00');
  await worker.post('/time-entries/stop', { endedAt: at('10:00') });
  assert.deepEqual(await dayOf(worker), [
    ['North', '08:00', '10:00'],
    ['South', '11:00', undefined],
  ]);
});

test('twenty simultaneous starts leave one entry running', async () => {
  const worker = await server.addStaff();
  await Promise.all(
    Array.from({ length: 20 }, (_, minute) => start(worker, north, `08:${10 + ((minute * 7) % 20)}`)),
  );
  assert.deepEqual(
    (await dayOf(worker)).filter(([, , end]) => !end),
    [['North', '08:29', undefined]],
  );
});

test('a correction keeps the original, and cannot overlap or touch a colleague’s entry', async () => {
  const worker = await server.addStaff();
  const { id } = await start(worker, north, '08:00');
  await start(worker, south, '10:00');
  const entry = `/time-entries/${id}`;

  await worker.patch(entry, { startedAt: at('07:00') });
  const { startedAt, original } = await worker.patch(entry, { startedAt: at('07:30') });
  assert.deepEqual([startedAt, original.startedAt], [at('07:30'), at('08:00')]);
  await refused(worker.send('PATCH', entry, { endedAt: at('10:30') }), 409, 'time_overlap');
  await refused(server.staff.send('PATCH', entry, { startedAt: at('06:00') }), 403, 'forbidden');
});

test('a start typed as the minute in which the entry before it ends is no overlap', async () => {
  const worker = await server.addStaff();
  await start(worker, north, '08:00');
  await worker.post('/time-entries/stop', { endedAt: '2030-03-04T09:30:20.000Z' });
  const { id } = await start(worker, south, '10:00');
  const { startedAt } = await worker.patch(`/time-entries/${id}`, { startedAt: at('09:30') });
  assert.equal(startedAt, '2030-03-04T09:30:20.000Z');
});

test('a typed time cannot lie in the future, and a fast phone’s tap is taken as now', async () => {
  const worker = await server.addStaff();
  const { id } = await start(worker, north, '08:00');
  for (const field of ['startedAt', 'endedAt']) {
    const answer = worker.send('PATCH', `/time-entries/${id}`, { [field]: at('23:00') });
    assert.deepEqual((await refused(answer, 400, 'invalid_input')).fields, {
      [field]: { code: 'in_the_future' },
    });
  }
  await start(worker, south, '23:00');
  await worker.post('/time-entries/stop', { endedAt: '2031-01-01T00:00:00Z' });
  const [latest] = (await worker.get(`/time-entries?staffId=${worker.id}`)).items;
  assert.equal(
    latest.startedAt,
    (await server.db.selectFrom('timeEntries').selectAll().where('id', '=', latest.id).executeTakeFirst())
      .createdAt,
  );
  assert.ok(latest.startedAt <= latest.endedAt && latest.endedAt <= server.clock.now().toISOString());
});

test('a voided entry counts nowhere and frees its hours, and can be brought back while they are free', async () => {
  const worker = await server.addStaff();
  const mine = `staffId=${worker.id}`;
  const stray = `/time-entries/${(await start(worker, north, '08:00')).id}`;
  await worker.patch(stray, { voided: true });
  assert.deepEqual(await dayOf(worker), []);
  const [kept] = (await worker.get(`/time-entries?${mine}&withVoided=true`)).items;
  assert.deepEqual([kept.voided, kept.original.startedAt], [true, at('08:00')]);

  const shift = { propertyId: south.id, startedAt: at('09:00'), endedAt: at('10:30') };
  const added = await worker.post('/time-entries/missed', shift);
  assert.deepEqual([added.original, added.correctedBy], [null, worker.id]);
  assert.equal((await worker.get(`/time-entries/total?${mine}`)).minutes, 90);
  assert.doesNotMatch(String(await worker.get(`/time-entries.csv?${mine}`)), /North/);
  await refused(worker.send('POST', '/time-entries/missed', shift), 409, 'time_overlap');
  await refused(worker.send('PATCH', stray, { voided: false }), 409, 'time_overlap');
  await worker.patch(stray, { voided: false, endedAt: at('09:00') });
  assert.equal((await worker.get(`/time-entries/total?${mine}`)).minutes, 150);
});

test('deactivation stops the clock, and colleagues can then put the hours right under their own name', async () => {
  const { staff } = server;
  const worker = await server.addStaff();
  const entry = `/time-entries/${(await start(worker, north, '08:00')).id}`;
  const shift = { staffId: worker.id, propertyId: north.id, startedAt: at('06:00'), endedAt: at('07:00') };
  await refused(staff.send('POST', '/time-entries/missed', shift), 403, 'forbidden');
  await staff.patch(`/users/${worker.id}`, { deactivated: true });

  const stale = staff.send('PATCH', entry, { endedAt: at('12:00'), base: { endedAt: null } });
  const { fields } = await refused(stale, 409, 'changed_meanwhile');
  assert.equal(fields.endedAt.current, (await staff.get(`/users/${worker.id}`)).deactivatedAt);
  const corrected = await staff.patch(entry, { propertyId: south.id, endedAt: at('12:00') });
  assert.deepEqual([corrected.original.propertyName, corrected.correctorName], ['North', staff.name]);
  assert.equal((await staff.post('/time-entries/missed', shift)).staffId, worker.id);
});

test('the export follows the filters, in the operator’s time, and a name stays text', async () => {
  const worker = await server.addStaff({ name: '=Łukasz' });
  await start(worker, north, '08:00');
  await start(worker, south, '09:30');
  await start(worker, north, '11:00');
  const linesOf = async (filters) =>
    String(await server.staff.get(`/time-entries.csv?staffId=${worker.id}&${filters}`))
      .trim()
      .split('\r\n');

  assert.deepEqual(await linesOf(`propertyId=${north.id}&from=2030-03-04&to=2030-03-04&language=da`), [
    'Person;Ejendom;Start;Slut;Minutter;Rettet',
    "'=Łukasz;North;2030-03-04 12:00;;;",
    "'=Łukasz;North;2030-03-04 09:00;2030-03-04 10:30;90;",
  ]);
  assert.equal((await linesOf('from=2030-03-05')).length, 1);
  const { contact } = await server.addCrew();
  await refused(contact.send('GET', '/time-entries.csv'), 403, 'forbidden');
});

test('a typed time means the operator’s clock, also on the days when it is changed', () => {
  for (const date of ['2030-03-04', '2030-03-31', '2030-10-27']) {
    for (const time of ['00:00', '01:59', '03:00', '12:30', '23:45']) {
      const instant = instantAt('Europe/Copenhagen', date, time);
      assert.deepEqual(
        [dateIn('Europe/Copenhagen', instant), timeIn('Europe/Copenhagen', instant)],
        [date, time],
      );
    }
  }
});
