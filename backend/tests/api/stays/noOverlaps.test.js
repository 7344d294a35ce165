import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { overlaps } from '@tenant-housing/common/rules/stays';
import fc from 'fast-check';
import { startServer } from '../../support/server.js';

let server;
before(async () => {
  server = await startServer();
});
after(() => server.stop());

let serial = 0;
const someone = () => ({ name: 'Anna Nowak', email: `anna${++serial}@example.com`, language: 'pl' });

async function assertNoOverlaps(rooms) {
  const stays = await server.db
    .selectFrom('stays')
    .select(['id', 'roomId', 'start', 'end'])
    .where(
      'roomId',
      'in',
      rooms.map(({ id }) => id),
    )
    .where('closedAt', 'is', null)
    .execute();
  for (const stay of stays) {
    assert.ok(stay.start <= stay.end);
    const clash = stays.find(
      (other) => other !== stay && other.roomId === stay.roomId && overlaps(stay, other),
    );
    assert.equal(clash, undefined, `overlaps ${JSON.stringify(stay)}`);
  }
}

test('of 50 simultaneous bookings of one room, one wins', async () => {
  const company = await server.addCompany();
  const [room, contact] = [await server.addRoom({ company }), await server.addContact(company)];
  const booking = { roomId: room.id, start: server.day(1), end: server.day(9) };
  const answers = await Promise.all(
    Array.from({ length: 50 }, () => contact.send('POST', '/invites', { ...someone(), ...booking })),
  );

  assert.equal(answers.filter(({ status }) => status === 201).length, 1);
  assert.equal(answers.filter(({ body }) => body.error === 'stay_overlap').length, 49);
  assert.equal((await contact.get('/portfolio/people')).items.length, 2);
});

test('random invites, changes and cancellations, three at a time, never make stays overlap', async () => {
  const company = await server.addCompany();
  const contact = await server.addContact(company);
  const { staff, day } = server;
  const successes = new Set();

  const steps = {
    invite: ({ room, dates, flag }) =>
      contact.send('POST', '/invites', { ...someone(), roomId: room, ...dates, endEarlierStay: flag }),
    block: ({ room, dates }) => staff.send('POST', `/rooms/${room}/blocks`, { ...dates, note: 'Painting' }),
    redate: ({ stay, dates, flag }) =>
      contact.send('PATCH', `/stays/${stay}`, { ...dates, endEarlierStay: flag }),
    move: ({ stay, room, dates, flag }) =>
      contact.send('POST', `/stays/${stay}/move`, { roomId: room, date: dates.start, endEarlierStay: flag }),
    replace: ({ stay }) => contact.send('POST', `/stays/${stay}/replace`, someone()),
    cancel: ({ stay }) => contact.send('POST', `/stays/${stay}/cancel`),
    leave: ({ stay }) => contact.send('POST', `/stays/${stay}/left`, { lastNight: day(-1) }),
    async shiftAll({ stayIds, offset }) {
      const preview = await contact.send('POST', '/stay-changes/preview', {
        stayIds,
        mode: 'shift',
        days: offset - 9,
      });
      const changes = preview.body.rows?.filter(({ problem }) => !problem);
      return changes?.length ? contact.send('POST', '/stay-changes', { changes }) : preview;
    },
  };
  const step = fc.record({
    kind: fc.constantFrom('invite', ...Object.keys(steps)),
    pick: fc.nat(50),
    roomIndex: fc.nat(2),
    offset: fc.nat(24),
    nights: fc.nat(8),
    flag: fc.boolean(),
  });

  async function play(rounds) {
    const rooms = [
      await server.addRoom({ company }),
      await server.addRoom({ company }),
      await server.addRoom({ company }),
    ];
    const first = { roomId: rooms[0].id, start: day(-4), end: day(6) };
    const stayIds = [(await contact.post('/invites', { ...someone(), ...first })).stayId];

    async function take({ kind, pick, roomIndex, offset, nights, flag }) {
      const dates = { start: day(offset - 3), end: day(offset - 3 + nights) };
      const stay = stayIds[pick % stayIds.length];
      const { status, body } = await steps[kind]({
        room: rooms[roomIndex].id,
        stay,
        stayIds,
        dates,
        offset,
        flag,
      });
      assert.ok(status < 500, `${kind} gave ${status}`);
      if (status < 300) successes.add(kind);
      if (status === 201 && body.id) stayIds.push(body.stayId ?? body.id);
    }

    for (const round of rounds) {
      await Promise.all(round.map(take));
      await assertNoOverlaps(rooms);
    }
  }

  const rounds = fc.array(fc.tuple(step, step, step), { minLength: 10, maxLength: 10 });
  await fc.assert(fc.asyncProperty(rounds, play), { seed: 2027, numRuns: 15, endOnFailure: true });
  assert.deepEqual([...successes].sort(), Object.keys(steps).sort());
});
