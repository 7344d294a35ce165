import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY } from '@tenant-housing/common/rules/dates';
import fc from 'fast-check';
import { refused } from '../../support/client.js';
import { startServer } from '../../support/server.js';

const server = await startServer({ at: '2027-03-01T09:00:00Z' });
const { staff, clock, day, db } = server;
after(server.stop);

const sendCode = (room, doorCode) => staff.send('PUT', `/rooms/${room.id}/door-code`, { doorCode });
const changeCode = (room, doorCode) => staff.put(`/rooms/${room.id}/door-code`, { doorCode });
const leftYesterday = ({ stayId }) => staff.post(`/stays/${stayId}/left`, { lastNight: day(-1) });
const isChangedFor = async ({ stayId }) => (await staff.get(`/stays/${stayId}`)).readiness.doorCodeChanged;

async function jobsIn(room) {
  const jobs = db.selectFrom('cases').select('status').where('type', '=', 'door_code');
  return (await jobs.where('roomId', '=', room.id).orderBy('id').execute()).map(({ status }) => status);
}

async function moveClock(days) {
  clock.advance(days * DAY);
  await server.sweep();
}

async function vacatedRoom() {
  const crew = await server.addCrew();
  await leftYesterday(crew.resident);
  return { ...crew, next: await server.addResident(crew.room, { start: day(12), end: day(20) }) };
}

test('a resident who saw the new code between two departures leaves a second job', async () => {
  const { room, resident, next } = await vacatedRoom();
  await changeCode(room, '905511');
  assert.equal(await isChangedFor(next), true);
  await staff.patch(`/stays/${resident.stayId}`, { end: day(3) });

  await leftYesterday(resident);

  assert.deepEqual([await jobsIn(room), await isChangedFor(next)], [['done', 'new'], false]);
  for (const known of ['905511', '482916', '48 29 16#']) {
    const { fields } = await refused(sendCode(room, known), 400, 'invalid_input');
    assert.equal(fields.doorCode.code, 'code_used_before');
  }
  assert.deepEqual(await jobsIn(room), ['done', 'new']);
});

test('going back to an earlier code brings the job back', async () => {
  const { room } = await vacatedRoom();
  await changeCode(room, '905511');
  await changeCode(room, '482916');
  assert.deepEqual(await jobsIn(room), ['done', 'new']);
});

test('a job closed with a reason stays closed, and readiness says "not changed" until there is a new code', async () => {
  const { room, resident, next } = await vacatedRoom();
  const giveUp = (reason) => staff.send('POST', `/rooms/${room.id}/lock/unchanged`, { reason });
  await refused(giveUp(' '), 400, 'invalid_input');

  await giveUp('The battery is dead');
  await staff.post(`/stays/${resident.stayId}/close`, { reason: 'Gone' });
  await server.sweep();

  assert.deepEqual([await jobsIn(room), await isChangedFor(next)], [['cancelled'], false]);
  await refused(giveUp('Again'), 409, 'status_not_allowed');
  await changeCode(room, '905511');
  assert.equal(await isChangedFor(next), true);
});

test('a job offers everyone the same random code, and the room then says who set it', async () => {
  const room = await server.addRoom({ doorCode: '4711#' });
  await leftYesterday(await server.addResident(room));
  const colleague = await server.addStaff({ name: 'Mikkel Juhl' });
  const { doorCode } = (await staff.get(`/rooms/${room.id}/lock`)).job;
  assert.match(doorCode, /^(?!4711)\d{4}#$/);
  assert.equal((await colleague.get(`/rooms/${room.id}/lock`)).job.doorCode, doorCode);

  await colleague.put(`/rooms/${room.id}/door-code`, { doorCode });

  const lock = await staff.get(`/rooms/${room.id}/lock`);
  assert.deepEqual([lock.doorCode, lock.doorCodeChangedByName, lock.job], [doorCode, 'Mikkel Juhl', null]);
});

test('after a clock that was a month ahead, a false job is withdrawn and the real end gives one', async () => {
  const [finished, untouched] = [await server.addCrew(), await server.addCrew()];
  const jobs = async () => [await jobsIn(finished.room), await jobsIn(untouched.room)];
  await moveClock(30);
  await changeCode(finished.room, '905511');
  await moveClock(-30);
  assert.deepEqual(await jobs(), [['done'], ['withdrawn']]);

  await moveClock(11);

  assert.deepEqual(await jobs(), [
    ['done', 'new'],
    ['withdrawn', 'new'],
  ]);
});

const book = ({ room, person, from, length }) => [
  'POST',
  '/invites',
  {
    name: person.name,
    email: person.email,
    language: 'en',
    roomId: room.id,
    start: day(from),
    end: day(from + length),
  },
];
const onStay = (path, body) => (step) => ['POST', `/stays/${step.stay.id}/${path}`, body?.(step)];

// Each gives a request, which the server may refuse.
const REQUESTS = {
  book,
  redate: ({ stay, from, length }) => [
    'PATCH',
    `/stays/${stay.id}`,
    { start: day(from), end: day(from + length) },
  ],
  extend: ({ stay, length }) => ['PATCH', `/stays/${stay.id}`, { end: day(length) }],
  leave: onStay('left', () => ({ lastNight: day(-1) })),
  move: onStay('move', ({ room, from }) => ({ roomId: room.id, date: day(from) })),
  replace: onStay('replace', ({ person }) => ({ name: person.name, email: person.email, language: 'en' })),
  cancel: onStay('cancel'),
  noShow: onStay('no-show'),
  close: onStay('close', () => ({ reason: 'Gone' })),
  swap: ({ stay, otherStay }) => ['POST', '/stay-swaps', { stayIds: [stay.id, otherStay.id], date: day(0) }],
  deactivate: ({ person }) => ['PATCH', `/users/${person.id}`, { deactivated: true }],
  reactivate: ({ person }) => ['PATCH', `/users/${person.id}`, { deactivated: false }],
  setCode: ({ room, pick }) => ['PUT', `/rooms/${room.id}/door-code`, { doorCode: `700${pick % 4}` }],
  giveUp: ({ room }) => ['POST', `/rooms/${room.id}/lock/unchanged`, { reason: 'Jammed' }],
};

const anyStep = fc.record({
  kind: fc.constantFrom(...Object.keys(REQUESTS), 'book', 'redate', 'setCode', 'clock', 'clock'),
  room: fc.nat(1),
  person: fc.nat(2),
  pick: fc.nat(11),
  from: fc.integer({ min: -3, max: 2 }),
  length: fc.nat(4),
});

const staysIn = (rooms) =>
  db
    .selectFrom('stays')
    .innerJoin('users', 'users.id', 'userId')
    .innerJoin('rooms', 'rooms.id', 'stays.roomId')
    .leftJoin('cases', (join) =>
      join.onRef('stayId', '=', 'stays.id').on('type', '=', 'door_code').on('isOpen', '=', 1),
    )
    .select([
      'stays.id',
      'stays.roomId',
      'userId',
      'start',
      'end',
      'closedAt',
      'deactivatedAt',
      'doorCode',
      'cases.id as jobId',
    ])
    .where(
      'rooms.id',
      'in',
      rooms.map(({ id }) => id),
    )
    .orderBy('stays.id')
    .execute();

/** Notes in `seen` what each resident can read now, checks those without the room, and gives how many owed a job. */
function checkLocks(stays, seen) {
  let owed = 0;
  for (const { roomId, userId, doorCode } of stays) {
    const key = `${roomId} ${doorCode} ${userId}`;
    const own = stays.filter((stay) => stay.roomId === roomId && stay.userId === userId);
    const holds = own.some(
      (stay) => !stay.closedAt && !stay.deactivatedAt && stay.start <= day() && day() <= stay.end,
    );
    const jobs = own.filter(({ jobId }) => jobId).length;
    if (holds) seen.add(key);
    if (seen.has(key)) assert.equal(jobs, holds ? 0 : 1);
    owed += Number(seen.has(key) && !holds);
  }
  return owed;
}

test('whoever could have seen the present code and lacks the room has a job, or one closed with a reason', async () => {
  const taken = new Set();
  let owed = 0;
  const walk = fc.asyncProperty(fc.array(anyStep, { minLength: 30, maxLength: 40 }), async (steps) => {
    const rooms = [await server.addRoom({ doorCode: '7000' }), await server.addRoom({ doorCode: '7000' })];
    const people = [];
    for (const [index, room] of rooms.entries())
      people.push(await server.addResident(room, { start: day(-2 * index), end: day(2) }));
    people.push(await server.addResident());
    const seen = new Set();
    let stays = await staysIn(rooms);
    checkLocks(stays, seen);

    for (const step of steps) {
      const open = stays.filter(({ closedAt }) => !closedAt);
      const [stay, otherStay] = [0, 1].map((next) => open[(step.pick + next) % open.length] ?? stays[0]);
      const room = rooms[step.room];
      if (step.kind === 'clock') await moveClock(step.from + 1);
      else {
        const { status } = await staff.send(
          ...REQUESTS[step.kind]({ ...step, room, person: people[step.person], stay, otherStay }),
        );
        if (status < 300) taken.add(step.kind);
        if (status < 300 && step.kind === 'giveUp') {
          const { doorCode } = stays.find(({ roomId }) => roomId === room.id);
          for (const { id } of people) seen.delete(`${room.id} ${doorCode} ${id}`);
        }
      }
      stays = await staysIn(rooms);
      owed += checkLocks(stays, seen);
    }
  });

  await fc.assert(walk, { seed: 16, numRuns: 15, endOnFailure: true });
  assert.deepEqual([...taken].sort(), Object.keys(REQUESTS).sort());
  assert.ok(owed > 100, `only ${owed} jobs were checked`);
});
