import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { DAY } from '@tenant-housing/common/rules/dates';
import fc from 'fast-check';
import { assertSoundBookings, openHouse, someone, STEPS, takeStep } from '../../support/randomBookings.js';
import { startServer } from '../../support/server.js';

let server;
before(async () => {
  server = await startServer({ at: '2027-02-01T11:00:00Z' });
});
after(() => server.stop());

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

test('random changes to bookings, three at a time as the days pass, keep every booking sound', async (t) => {
  const step = fc.record({
    kind: fc.oneof(
      ...Object.entries(STEPS).map(([kind, { weight }]) => ({ weight, arbitrary: fc.constant(kind) })),
    ),
    picks: fc.tuple(fc.nat(99), fc.nat(99)),
    offset: fc.nat(16),
    nights: fc.nat(12),
    flag: fc.boolean(),
    isByStaff: fc.boolean(),
  });
  const successes = Object.fromEntries(Object.keys(STEPS).map((kind) => [kind, 0]));

  async function play(rounds) {
    const house = await openHouse(server);
    for (const [index, round] of rounds.entries()) {
      const outcomes = await Promise.all(round.map((one) => takeStep(house, one)));
      round.forEach(({ kind }, place) => (successes[kind] += outcomes[place]));
      if (index % 4 === 3) server.clock.advance(DAY);
      await assertSoundBookings(house);
    }
  }

  const rounds = fc.array(fc.tuple(step, step, step), { minLength: 16, maxLength: 16 });
  await fc.assert(fc.asyncProperty(fc.noBias(rounds), play), { seed: 2027, numRuns: 12, endOnFailure: true });
  t.diagnostic(JSON.stringify(successes));
  assert.deepEqual(
    Object.entries(successes).filter(([kind, count]) => count < 2 * STEPS[kind].weight),
    [],
  );
});
