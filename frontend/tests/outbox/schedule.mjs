// One seeded day in the field: two people share a device, on which everything goes wrong. Then all is mended.
import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { HOUR, MINUTE } from '@tenant-housing/common/rules/dates';
import { heldBack, isUnsent, isUrgent } from '../../src/outbox/order.js';
import { corrected, createActions, recordsOf, widthsOf } from './actions.mjs';
import { createDevice } from './device.mjs';
import { createNetwork } from './faultyLink.mjs';

const STEPS = 16;

function seededRandom(seed) {
  let drawn = 0;
  const next = () => createHash('md5').update(`${seed} ${drawn++}`).digest().readUInt32BE() / 2 ** 32;
  const below = (limit) => Math.floor(next() * limit);
  return { below, chance: (rate) => next() < rate, pick: (items) => items[below(items.length)] };
}

async function addPerson(server, propertyId) {
  const person = await server.addResident(await server.addRoom({ propertyId }));
  const { id } = await person.post('/service-requests', { roomId: person.roomId, type: 'repair' });
  return { ...person, caseId: id };
}

/** `count(event)` is told of each fault, so that the caller can see that all of them happened. */
export async function runSchedule({ server, propertyId, seed, count }) {
  const random = seededRandom(seed);
  const photoBytes = new Map();
  const device = createDevice();
  const network = createNetwork({ url: server.url, random, photoBytes, count });
  const nextAction = createActions({ random, photoBytes });
  const people = [await addPerson(server, propertyId), await addPerson(server, propertyId)];
  const actions = [];
  const steppedAside = new Set();
  let person;
  let tabs;

  function start(user, tabCount = 1 + random.below(2)) {
    device.restart();
    network.isSessionOver = false;
    person = user;
    tabs = Array.from({ length: tabCount }, () => device.open(user.id, network.linkFor(user.token)));
    for (const { entries } of tabs) {
      entries.subscribe((all) =>
        [...all.filter(({ state }) => state === 'attention'), ...heldBack(all)].forEach(({ clientId }) =>
          steppedAside.add(clientId),
        ),
      );
    }
    tabs[0].hurry();
  }

  async function act() {
    const action = await nextAction(person);
    actions.push(action);
    const adding = random
      .pick(tabs)
      .add(action.kind, action.payload)
      .catch((error) => {
        assert.equal(error.code, 'storage_full');
        count('fullDisk');
        action.wasDeclined = true;
      });
    action.entry = await device.unlessKilled(adding);
  }

  const steps = [
    ...Array(6).fill(act),
    () => device.passTime(random.pick([10_000, 5 * MINUTE, 2 * HOUR])),
    () => device.passTime(2 * HOUR),
    () => (network.isDown = !network.isDown),
    () => (network.faultRate = random.pick([0, 0.5, 1])),
    () => (network.isSessionOver = true),
    () => (device.isDiskFull = !device.isDiskFull),
    () => (device.writesUntilKill = random.below(6)),
    () => network.deliverDelayed(),
    () => start(random.pick(people)),
  ];

  network.faultRate = random.pick([0.2, 0.5, 0.9]);
  start(people[0]);
  for (let step = 0; step < STEPS; step++) {
    await random.pick(steps)();
    await device.settle();
    if (device.isAlive()) continue;
    count('kill');
    start(person);
    await device.settle();
  }

  Object.assign(network, { faultRate: 0, isDown: false });
  device.isDiskFull = false;
  for (const user of people) {
    const own = actions.filter((action) => action.person === user);
    start(user, 1);
    const [outbox] = tabs;
    await device.settle();
    await network.deliverDelayed();
    assertAccountedFor(own, await recordsOf(user), outbox.entries.get());

    await mend(outbox, device, count);
    assert.deepEqual(outbox.entries.get().filter(isUnsent), []);
    const records = await recordsOf(user);
    assertAccountedFor(own, records, []);
    await assertIntact(own, records, steppedAside);
  }
}

/** Does what the outbox screen offers: edits what was refused, and retries the rest. */
async function mend(outbox, device, count) {
  const stuck = () => outbox.entries.get().find(({ state }) => state === 'attention');
  for (let round = 0; stuck() && round < 2 * STEPS; round++) {
    const { clientId, payload, wasRefused } = stuck();
    count(wasRefused ? 'refused' : 'gaveUp');
    await (wasRefused ? outbox.edit(clientId, corrected(payload)) : outbox.retry(clientId));
    await device.settle();
  }
}

function assertAccountedFor(actions, records, entries) {
  const inSight = [...entries.filter(({ state }) => state === 'attention'), ...heldBack(entries)];
  const strays = records.filter(({ mark }) => !actions.some((action) => action.mark === mark));
  assert.deepEqual(strays, [], 'Sent as the wrong person');

  for (const { mark, entry, wasDeclined } of actions) {
    const copies = records.filter((record) => record.mark === mark).length;
    assert.ok(copies <= (wasDeclined ? 0 : 1), `${mark} is on the server ${copies} times`);
    const isInSight = inSight.some(({ clientId }) => clientId === entry?.clientId);
    assert.ok(!entry || copies === 1 || isInSight, `${mark} is lost`);
  }
}

async function assertIntact(actions, records, steppedAside) {
  const accepted = actions.filter(({ entry }) => entry);
  const recordOf = ({ mark }) => records.find((record) => record.mark === mark);
  for (const action of accepted) {
    assert.deepEqual(
      await widthsOf(action.person, recordOf(action)),
      action.widths,
      `Photos of ${action.mark}`,
    );
  }

  const inLine = accepted.filter(({ entry }) => !isUrgent(entry) && !steppedAside.has(entry.clientId));
  const onOneCase = accepted.filter(({ kind }) => kind === 'caseEvent');
  for (const ordered of [inLine, onOneCase]) {
    const times = ordered.map((action) => recordOf(action).at);
    assert.deepEqual(times, times.toSorted(), `Order of ${ordered.map(({ mark }) => mark)}`);
  }
}
