// What must hold after a schedule. An action with an `entry` is one that the user was told is saved.
import assert from 'node:assert/strict';
import { heldBack, isUrgent } from '../../src/outbox/order.js';
import { widthsOf } from './actions.mjs';

export const entriesInSight = (entries) => [
  ...entries.filter(({ state }) => state === 'attention'),
  ...heldBack(entries),
];

/** The accepted actions, but for answers that a later one, in `isPresent`'s word, has overwritten, and a submit whose round has ended. */
const standing = (actions, isPresent) =>
  actions.filter((action, index) => {
    const {
      entry,
      kind,
      person,
      payload: { itemId },
    } = action;
    if (kind === 'moveOutSubmit' && person.isOvertaken && !isPresent(action)) return false;
    const overwrites = (later) => itemId && later.payload.itemId === itemId && isPresent(later);
    return entry && !actions.slice(index + 1).some(overwrites);
  });

/** Each action is on the server once, or is in sight in the outbox. */
export function assertAccountedFor(actions, records, entries) {
  const copiesOf = ({ mark }) => records.filter((record) => record.mark === mark).length;
  const isInSight = ({ payload }) =>
    entriesInSight(entries).some((entry) => JSON.stringify(entry.payload) === JSON.stringify(payload));
  const isPresent = (action) => copiesOf(action) > 0 || isInSight(action);

  const strays = records.filter(({ mark }) => !actions.some((action) => action.mark === mark));
  assert.deepEqual(strays, [], 'Sent as the wrong person');
  for (const action of actions) {
    assert.ok(
      copiesOf(action) <= (action.wasDeclined ? 0 : 1),
      `${action.mark} is there ${copiesOf(action)} times`,
    );
  }
  for (const action of standing(actions, isPresent)) assert.ok(isPresent(action), `${action.mark} is lost`);
}

/** Photos are the right ones, and only what was urgent or `steppedAside` left its place in the line. */
export async function assertIntact(actions, records, steppedAside) {
  const recordOf = ({ mark }) => records.find((record) => record.mark === mark);
  const arrived = standing(actions, recordOf);
  for (const action of arrived) {
    assert.deepEqual(
      await widthsOf(action.person, recordOf(action)),
      action.widths,
      `Photos of ${action.mark}`,
    );
  }

  const inLine = arrived.filter(({ entry }) => !isUrgent(entry) && !steppedAside.has(entry.clientId));
  const onCase = (type) => arrived.filter(({ payload }) => payload.caseType === type);
  for (const ordered of [inLine, onCase('request'), onCase('defect')]) {
    const times = ordered.map((action) => recordOf(action).at);
    assert.deepEqual(times, times.toSorted(), `Order of ${ordered.map(({ mark }) => mark)}`);
  }
}

/** A case is unread exactly when staff have changed it since its reporter last looked, whatever the outbox sent later. */
export async function assertNewsUnread(person) {
  for (const [caseId, { made, shown }] of Object.entries(person.news)) {
    const { type, unread } = await person.get(`/cases/${caseId}`);
    assert.equal(unread, made > shown, `Unread mark of the ${type}, with ${shown} of ${made} changes shown`);
  }
}
