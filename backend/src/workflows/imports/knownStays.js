// The same list comes again next week. A row that overlaps its person's stay is that stay, never a second one.
import { addDays, dateIn } from '@tenant-housing/common/rules/dates';
import { hasMovedIn, overlaps } from '@tenant-housing/common/rules/stays';
import { changesOf, planNewDates } from '../stays/plans.js';
import { loadNeighbours, reviewPlans } from '../stays/reviewPlans.js';
import { addConflict, redate } from './calendar.js';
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

  if (entry.start !== first.start && (hasMovedIn(first, call.today) || first.closedAt)) {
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

function addRefusal(entry, { code, details, fields }, roomById) {
  if (code === 'stay_overlap') return addConflict(entry, roomById.get(details.roomId), details);
  const [[field, problem]] = Object.entries(fields ?? { stay: { code } });
  addError(entry, field, problem.code);
}

/** Gives the plans that can be applied. The entries of the others get an error. */
async function planChanges(call, entries, roomById, readBookings) {
  const changes = entries.flatMap((entry) => entry.changes.map((change) => ({ ...change, entry })));
  const chosen = await readBookings(
    call,
    changes.map(({ stay }) => stay.id),
  );
  const wanted = changes.map((change, index) => ({ ...change, ...chosen[index] }));
  const plans = planNewDates(call, wanted);
  reviewPlans(call, plans, await loadNeighbours(call, plans));

  const refusals = new Map(plans.map(({ before, refusal }) => [before, refusal]));
  for (const { entry, booking } of wanted) {
    if (refusals.get(booking) && isSound(entry)) addRefusal(entry, refusals.get(booking), roomById);
  }
  const sound = plans.filter(({ refusal }) => !refusal);
  for (const { after } of sound.flatMap(changesOf)) redate(roomById.get(after.roomId), after);
  return sound;
}

/** Sets each entry's `action`, and gives the plans for new dates. `readBookings` loads or locks bookings. */
export async function matchKnownStays(call, entries, roomById, readBookings) {
  const entryByStay = new Map();
  for (const entry of entries) {
    const covering = entry.knownStays.filter((stay) => coversEntry(call, stay, entry));
    const stays = covering.filter((stay) => !entryByStay.has(stay));
    for (const stay of stays) entryByStay.set(stay, entry);
    entry.cutFrom = covering.map((stay) => entryByStay.get(stay)).find((other) => other !== entry);
    entry.keepsEnd = entry.end === call.today;
    if (stays.length > 0) compare(call, entry, stays, roomById);
    else if (entry.end < call.today) addError(entry, 'end', 'in_the_past', { end: entry.end });
    else entry.action = entry.knownStays.length > 0 ? 'rotation' : 'new';
  }

  const changed = entries.filter((entry) => entry.action === 'changed' && isSound(entry));
  const plans = await planChanges(call, changed, roomById, readBookings);
  // A stay split over two rows: the second is free to book only once the first has made room for it.
  for (const entry of entries.filter(({ cutFrom }) => cutFrom)) {
    const { cutFrom } = entry;
    if (!isSound(cutFrom) || overlaps(cutFrom, entry))
      addError(entry, 'email', 'duplicate', { line: cutFrom.line });
  }
  return plans;
}
