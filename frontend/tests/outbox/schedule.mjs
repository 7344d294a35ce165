// One seeded day in the field: one or two people use a device on which everything goes wrong, while staff act on
// the same records. Then all is mended.
import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { HOUR, MINUTE } from '@tenant-housing/common/rules/dates';
import { isUnsent } from '../../src/outbox/order.js';
import { addPerson, corrected, createActions, recordsOf } from './actions.mjs';
import { createDevice } from './device.mjs';
import { createNetwork } from './faultyLink.mjs';
import { createSecondActor } from './secondActor.mjs';
import { assertAccountedFor, assertIntact, assertNewsUnread, entriesInSight } from './verdict.mjs';

const STEPS = 24;

function seededRandom(seed) {
  let drawn = 0;
  const next = () => createHash('md5').update(`${seed} ${drawn++}`).digest().readUInt32BE() / 2 ** 32;
  const below = (limit) => Math.floor(next() * limit);
  return { below, chance: (rate) => next() < rate, pick: (items) => items[below(items.length)] };
}

/** `count(event)` is told of each fault, so that the caller can see that all of them happened. */
export async function runSchedule({ server, propertyId, seed, count }) {
  const random = seededRandom(seed);
  const photoBytes = new Map();
  const device = createDevice();
  const network = createNetwork({ url: server.url, random, photoBytes, count });
  const nextAction = createActions({ random, photoBytes });
  const actOn = createSecondActor({ server, random, count });
  const people = [await addPerson(server, propertyId)];
  if (random.chance(1 / 3)) people.push(await addPerson(server, propertyId));
  const actions = [];
  const actionsOf = (user) => actions.filter((action) => action.person === user);
  const steppedAside = new Set();
  let person;
  let tabs;

  function start(user, tabCount = 1 + random.below(2)) {
    device.restart();
    network.isSessionOver = false;
    person = user;
    tabs = Array.from({ length: tabCount }, () => device.open(user.id, network.linkFor(user.token)));
    for (const { entries } of tabs) {
      entries.subscribe((all) => entriesInSight(all).forEach(({ clientId }) => steppedAside.add(clientId)));
    }
    tabs[0].hurry();
  }

  async function act() {
    const action = await nextAction(person, actionsOf(person));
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

  /** The read mark is held up on its way, so that staff may act before it arrives. */
  async function lookAtCase() {
    const reader = person;
    const id = random.pick(Object.values(reader.caseIds));
    const { revision } = await reader.get(`/cases/${id}`);
    reader.news[id].shown = reader.news[id].made;
    network.delayed.push(() => reader.post(`/cases/${id}/read`, { revision }));
  }

  function changeUser() {
    const other = people.find((user) => user !== person);
    if (!other) return;
    count('userChange');
    start(other);
  }

  const steps = [
    ...Array(8).fill(act),
    ...Array(3).fill(() => actOn(person)),
    lookAtCase,
    () => device.passTime(random.pick([10_000, 5 * MINUTE, 2 * HOUR])),
    () => device.passTime(2 * HOUR),
    () => (network.isDown = !network.isDown),
    () => (network.faultRate = random.pick([0, 0.5, 1])),
    () => (network.isSessionOver = true),
    () => (device.isDiskFull = !device.isDiskFull),
    () => (device.writesUntilKill = random.below(6)),
    () => network.deliverDelayed(),
    () => start(person),
    changeUser,
    changeUser,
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
    const own = actionsOf(user);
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
    await assertNewsUnread(user);
    for (const { cameLate } of records) if (cameLate) count(cameLate);
  }
}

/** Does what the outbox screen offers: edits what was refused, and retries the rest. */
async function mend(outbox, device, count) {
  const stuck = () => outbox.entries.get().find(({ state }) => state === 'attention');
  for (let round = 0; stuck() && round < 2 * STEPS; round++) {
    const { clientId, payload, wasRefused, lastError } = stuck();
    if (wasRefused)
      assert.notDeepEqual(corrected(payload), payload, `Sound work was refused: ${lastError.code}`);
    count(wasRefused ? 'refused' : 'gaveUp');
    await (wasRefused ? outbox.edit(clientId, corrected(payload)) : outbox.retry(clientId));
    await device.settle();
  }
}
