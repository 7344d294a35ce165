// The same list comes again next week. A row that overlaps its person's stay is that stay, never a second one.
import { addDays, dateIn } from '@tenant-housing/common/rules/dates';
import { overlaps } from '@tenant-housing/common/rules/stays';
import { addConflict, conflictIn } from './calendar.js';
import { addError, addNotice, isSound } from './entries.js';

function coversEntry({ settings }, stay, entry) {
  return overlaps(stay, entry) && (!stay.closedAt || entry.start < dateIn(settings.timeZone, stay.closedAt));
}

const isUnbroken = (stays) =>
  stays.every((stay, index) => !index || stay.start <= addDays(stays[index - 1].end, 1));

/** After a room change one period is several stays: the row's start is the first one's, its end the last one's. */
function compare(call, entry, stays, roomById) {
  const [first, last] = [stays[0], stays.at(-1)];
  entry.bookedRoom = roomById.get(last.roomId);
  entry.action = 'unchanged';
  if (last.closedAt || !entry.bookedRoom) {
    Object.assign(entry, { start: first.start, end: last.end });
    return addNotice(entry, 'stay_over');
  }
  if (!isUnbroken(stays)) return addError(entry, 'start', 'several_stays');

  const held = entry.bookedRoom.stays.find(({ id }) => id === last.id);
  if (held) held.entry = entry;

  if (entry.start !== first.start && (first.start <= call.today || first.closedAt)) {
    entry.start = first.start;
    addNotice(entry, 'already_arrived', { start: first.start });
  }
  const isChangeoverDay = (stay) => stay.start === entry.end && entry.end === addDays(last.end, 1);
  if (entry.bookedRoom.stays.some(isChangeoverDay)) {
    entry.end = last.end;
    addNotice(entry, 'ends_for_changeover', { end: last.end });
  }

  entry.changes = [...new Set([first, last])]
    .map((stay) => ({
      stay,
      start: stay === first ? entry.start : stay.start,
      end: stay === last ? entry.end : stay.end,
    }))
    .filter(({ stay, start, end }) => start !== stay.start || end !== stay.end);
  if (entry.changes.length === 0) return;
  Object.assign(entry, { action: 'changed', previous: { start: first.start, end: last.end } });
}

/** Makes an entry's changes on the calendar if all of them fit; else gives the first that does not. */
function tryChanges({ changes }, roomById) {
  const moves = changes.map((change) => {
    const room = roomById.get(change.stay.roomId);
    const held = room.stays.find(({ id }) => id === change.stay.id) ?? {};
    return { change, room, held, conflict: conflictIn(room, change, held) };
  });
  const blocked = moves.find(({ conflict }) => conflict);
  if (blocked) return blocked;
  for (const { change, held } of moves) Object.assign(held, { start: change.start, end: change.end });
}

/** When a whole crew slips, one stay can move only after the next has. Gives the entries in an order that works. */
function orderChanges(entries, roomById) {
  const ordered = [];
  let waiting = entries;
  for (let before = Infinity; waiting.length < before;) {
    before = waiting.length;
    waiting = waiting.filter((entry) => tryChanges(entry, roomById) || !ordered.push(entry));
  }
  for (const entry of waiting) {
    const { room, conflict } = tryChanges(entry, roomById);
    addConflict(entry, room, conflict);
  }
  return ordered;
}

/** Sets each entry's `action`, and gives the changes of dates in the order in which to write them. */
export function matchKnownStays(call, entries, roomById) {
  const entryByStay = new Map();
  for (const entry of entries) {
    const covering = entry.knownStays.filter((stay) => coversEntry(call, stay, entry));
    const stays = covering.filter((stay) => !entryByStay.has(stay));
    for (const stay of stays) entryByStay.set(stay, entry);
    entry.cutFrom = covering.map((stay) => entryByStay.get(stay)).find((other) => other !== entry);
    entry.keepsEnd = entry.end === call.today;
    if (stays.length > 0) compare(call, entry, stays, roomById);
    else if (entry.end < call.today) addError(entry, 'end', 'in_the_past', { value: entry.end });
    else entry.action = entry.knownStays.length > 0 ? 'rotation' : 'new';
  }

  const changed = entries.filter((entry) => entry.action === 'changed' && isSound(entry));
  const changes = orderChanges(changed, roomById).flatMap((entry) => entry.changes);
  // A stay split over two rows: the second is free to book only once the first has made room for it.
  for (const entry of entries.filter(({ cutFrom }) => cutFrom)) {
    const { cutFrom } = entry;
    if (!isSound(cutFrom) || overlaps(cutFrom, entry))
      addError(entry, 'email', 'duplicate', { line: cutFrom.line });
  }
  return changes;
}
