// A staff member who moves a resident's cases and stay on, while that resident's work waits on the phone.
import assert from 'node:assert/strict';

/** Returns `actOn(person)`. It notes in `person.news` how often it changed each case, and sets `isOvertaken` when it ends their round. */
export function createSecondActor({ server, random, count }) {
  /** A step that is no longer possible is refused, and then has not happened. */
  async function tryTo(method, path, body) {
    const answer = await server.staff.send(method, path, body);
    assert.ok(answer.status < 300 || answer.status === 409, `${path}: ${JSON.stringify(answer.body)}`);
    return answer.status < 300 && answer.body;
  }

  async function moveCase(person, caseId, to) {
    const event = await tryTo('POST', `/cases/${caseId}/events`, { to });
    if (event) person.news[caseId].made++;
    return event;
  }

  async function changeStay(person, method, path, body) {
    const reply = await tryTo(method, `/stays/${person.stayId}${path}`, body);
    if (reply) person.isOvertaken = true;
    return reply;
  }

  /** Where the resident's submit has not arrived, staff fill the round in themselves first. */
  async function returnRound(person) {
    const path = `/stays/${person.stayId}/move-out`;
    const { status, round, stay } = await person.get(path);
    if (round > 1 || stay.closedAt) return false;
    if (status === 'draft') {
      for (const id of person.itemIds)
        await tryTo('PUT', `${path}/answers/${id}`, { round, condition: 'ok' });
      await changeStay(person, 'POST', '/move-out/submit', { round });
    }
    const returned = await changeStay(person, 'POST', '/move-out/return', {
      round,
      note: 'Oven not cleaned',
    });
    if (returned) person.news[returned.id] = { made: 1, shown: 0 };
    return returned;
  }

  const deeds = {
    resolved: (person) => moveCase(person, person.caseIds.defect, 'resolved'),
    cancelled: (person) => moveCase(person, person.caseIds.request, 'cancelled'),
    extended: (person) => changeStay(person, 'PATCH', '', { end: server.day(30) }),
    closed: (person) => changeStay(person, 'POST', '/close', { reason: 'Left early' }),
    returned: returnRound,
  };

  return async (person) => {
    const deed = random.pick(Object.keys(deeds));
    if (await deeds[deed](person)) count(deed);
  };
}
