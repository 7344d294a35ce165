import { DAY, later } from '@tenant-housing/common/rules/dates';
import { pageOf } from '../database/paging.js';
import { visibleCases } from '../policies/cases.js';
import { visiblePeople } from '../policies/people.js';
import { visibleStays } from '../policies/stays.js';
import { withInvites } from '../services/invites/states.js';
import { moveOutCases } from '../services/moveOuts/state.js';
import { loadPerson } from '../services/people/directory.js';
import { loadRoom } from '../records/rooms.js';
import { withProjectAsTyped } from '../services/stays/remarks.js';
import { readinessOf } from './portfolio/readiness.js';
import { noteFor, staysWithNames, withStatus } from '../records/stays.js';
import { mayUndoArrival } from '../services/stays/arrival.js';
import { withAway } from '../services/stays/away.js';
import { loadBookings } from '../services/stays/bookings.js';

const historyOf = ({ db }, stayId) =>
  db
    .selectFrom('stayChanges')
    .leftJoin('users', 'users.id', 'stayChanges.byUserId')
    .select(['stayChanges.id', 'kind', 'details', 'at', 'users.name as byName'])
    .where('stayId', '=', stayId)
    .orderBy('at')
    .orderBy('stayChanges.id')
    .execute();

/** A reason for closing is masked for the closed room's codes, so a room change that it cancelled does not show it. */
function withDetails(change) {
  const details = JSON.parse(change.details);
  return { ...change, details: details.reason === 'cancelled' ? { reason: details.reason } : details };
}

/** Null for a block, and for someone who has since gone to another company. */
async function personOf(call, stay) {
  const people = await call.db
    .selectFrom('users')
    .select(['id', 'email', 'phone', 'language', 'activatedAt', 'deactivatedAt'])
    .where('id', '=', stay.userId)
    .where('erasedAt', 'is', null)
    .where(visiblePeople(call.user))
    .execute();
  return (await withInvites(call, people))[0] ?? null;
}

const moveOutInBrief = async ({ db, user }, stayId) =>
  (await moveOutCases(db)
    .select(['status', 'findingCount'])
    .where('stayId', '=', stayId)
    .where(visibleCases(user))
    .executeTakeFirst()) ?? null;

/** A slip is noticed soon, so only a recent mark is offered for taking back. */
const wasJustMarked = ({ arrivedAt, arrivedBy }, now) =>
  Boolean(arrivedBy) && arrivedAt > later(now, -3 * DAY);

export async function loadStayDetail(call, { id }) {
  const [{ stay, booking }] = await loadBookings(call, [id]);
  const index = booking.indexOf(stay);
  // Outside its booking, a stay is linked to the one that it replaced, or that replaced it.
  const linked = async (column, value) =>
    (await staysWithNames(call.db)
      .where(column, '=', value)
      .where(visibleStays(call.user))
      .orderBy('stays.id', 'desc')
      .executeTakeFirst()) ?? null;
  return {
    ...withStatus(withProjectAsTyped(call.user, stay), call.today),
    note: noteFor(call.user, stay),
    booking: booking.map((own) => withStatus(own, call.today)),
    mayUndoArrival: !stay.closedAt && wasJustMarked(stay, call.now) && mayUndoArrival(call.user, stay),
    person: await personOf(call, stay),
    moveOut: await moveOutInBrief(call, id),
    readiness: (await readinessOf(call, [id])).get(id) ?? null,
    previous: booking[index - 1] ?? (await linked('stays.id', stay.previousStayId)),
    following:
      stay.closeReason === 'cancelled'
        ? await linked('stays.previousStayId', id)
        : (booking[index + 1] ?? null),
    history: (await historyOf(call, id)).map(withDetails),
  };
}

/** The latest first. */
async function listStaysBy(column, call, { id, ...page }) {
  const stays = staysWithNames(call.db).where(column, '=', id).where(visibleStays(call.user));
  const { items, next } = await pageOf(stays, page, { start: 'stays.start', id: 'stays.id' }, 'desc');
  return { items: (await withAway(call, items)).map((stay) => withStatus(stay, call.today)), next };
}

export async function listRoomStays(call, input) {
  await loadRoom(call, input.id);
  return listStaysBy('stays.roomId', call, input);
}

export async function listPersonStays(call, input) {
  await loadPerson(call, input.id);
  return listStaysBy('stays.userId', call, input);
}
