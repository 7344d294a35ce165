// Extending or shifting many stays at once.
import { addDays } from '@tenant-housing/common/rules/dates';
import { inTurns } from '../../database/inTurns.js';
import { lockRows, unindexed } from '../../database/rows.js';
import { found } from '../../errors.js';
import { groupBy } from '../../groupBy.js';
import { visibleStays } from '../../policies/stays.js';
import { changeStayDates } from './changeDates.js';
import { mayChange, staysWithNames } from '../../records/stays.js';
import { conflictAmong, openStaysIn } from '../../services/stays/vacancy.js';

async function loadChosen({ db, user }, ids) {
  const stays = await staysWithNames(db)
    .where('stays.id', 'in', ids)
    .where(unindexed(visibleStays(user)))
    .orderBy('users.searchText')
    .orderBy('start')
    .execute();
  return found(stays.length === new Set(ids).size && stays);
}

/** Someone who has arrived keeps their first day, so a shift moves only their last. */
function wantedDates(stay, { mode, days, end }, today) {
  if (mode === 'endOn') return { start: stay.start, end };
  const movesStart = mode === 'shift' && stay.start >= today;
  return { start: movesStart ? addDays(stay.start, days) : stay.start, end: addDays(stay.end, days) };
}

/** The stays that end with a move which this change leaves in place. A later end would hold two rooms. */
async function endingInAMove({ db, today }, ids, { mode }) {
  const following = await db
    .selectFrom('stays')
    .select(['id', 'previousStayId', 'start'])
    .where('previousStayId', 'in', ids)
    .where((eb) => eb.or([eb('closeReason', 'is', null), eb('closeReason', '!=', 'cancelled')]))
    .execute();
  const staysPut = ({ id, start }) => !(mode === 'shift' && start >= today && ids.includes(id));
  return new Set(following.filter(staysPut).map(({ previousStayId }) => previousStayId));
}

function problemOf(user, stay, { start, end }, movedOn) {
  if (stay.closedAt) return 'stay_closed';
  if (!mayChange(user, stay)) return 'forbidden';
  if (movedOn.has(stay.id)) return 'stay_continues';
  return end < start ? 'end_before_start' : null;
}

/** The nearest change that would fit, if there is one. */
function remedyFor({ start, end, oldEnd, conflict }) {
  if (conflict.onlyChangeover) return { start, end, endEarlierStay: true };
  return conflict.lastFreeDate > oldEnd ? { start, end: conflict.lastFreeDate, endEarlierStay: false } : null;
}

/** A stay that cannot move keeps its old dates, which may stop the next one, so this runs until all is settled. */
function markConflicts(rows, stays) {
  const moving = new Map(rows.map((row) => [row.id, row]));
  const conflictOf = (row) => {
    const others = stays
      .filter(({ id }) => id !== row.id)
      .map((stay) => ({ ...stay, ...moving.get(stay.id) }));
    others.sort((one, other) => one.start.localeCompare(other.start));
    return conflictAmong(others, row);
  };
  for (let stopped; (stopped = [...moving.values()].find(conflictOf));) moving.delete(stopped.id);

  for (const row of rows.filter(({ id }) => !moving.has(id))) {
    row.conflict = conflictOf(row);
    if (row.conflict) Object.assign(row, { problem: 'stay_overlap', remedy: remedyFor(row) });
  }
}

/** Each stay's new dates, or what stands in their way. It writes nothing. */
export async function previewChanges(call, { stayIds, ...change }) {
  const chosen = await loadChosen(call, stayIds);
  const movedOn = await endingInAMove(call, stayIds, change);
  const rows = chosen.map((stay) => {
    const dates = wantedDates(stay, change, call.today);
    const outcome = { problem: problemOf(call.user, stay, dates, movedOn), conflict: null, remedy: null };
    return { ...stay, oldStart: stay.start, oldEnd: stay.end, ...dates, ...outcome };
  });
  const byRoom = (items) => groupBy(items, ({ roomId }) => roomId);
  const movable = byRoom(rows.filter(({ problem }) => !problem));
  const from = rows.flatMap(({ start, oldStart }) => [start, oldStart]).sort()[0];
  const staysByRoom = byRoom(await openStaysIn(call, [...movable.keys()], from));
  for (const [roomId, roomRows] of movable) markConflicts(roomRows, staysByRoom.get(roomId) ?? []);
  return { rows };
}

/** All of the changes, or none. Stays that follow each other in a room move in the order that makes way. */
export async function applyChanges(call, { changes }) {
  const ids = changes.map(({ id }) => id);
  await lockRows(call.db, 'rooms', call.db.selectFrom('stays').select('roomId').where('id', 'in', ids));
  const starts = new Map((await loadChosen(call, ids)).map(({ id, start }) => [id, start]));

  const inOrder = changes.toSorted((one, other) => one.start.localeCompare(other.start));
  if (!changes.some(({ id, start }) => start < starts.get(id))) inOrder.reverse();
  await inTurns(inOrder, ({ id, ...dates }) => changeStayDates(call, id, dates));
}
