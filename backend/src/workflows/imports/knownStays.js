// The same list comes again next week. A row that overlaps its person's stay is that stay, never a second one.
import { addDays, dateIn } from '@tenant-housing/common/rules/dates';
import { hasMovedIn, overlaps } from '@tenant-housing/common/rules/stays';
import { changesOf, planNewDates } from '../stays/plans.js';
import { loadNeighbours, reviewPlans } from '../stays/reviewPlans.js';
import { addConflict, redate } from './calendar.js';
import { addError, addNotice, hasSameDates, isSound } from './entries.js';
import { decisionAgainst, lastDecisionOn, onceCovered, overrules } from './laterDecisions.js';

function coversEntry({ settings }, stay, entry) {
  if (stay.closeReason === 'cancelled' || !overlaps(stay, entry)) return false;
  return !stay.closedAt || entry.start < dateIn(settings.timeZone, stay.closedAt);
}

const isOpen = ({ closedAt }) => !closedAt;

const isUnbroken = (stays) =>
  stays.every((stay, index) => !index || stay.start <= addDays(stays[index - 1].end, 1));

/** Whether the decision stands, which leaves the whole row unchanged. */
function yieldsTo(entry, decision) {
  entry.isHeld = !overrules(entry, { start: entry.start, end: entry.end }, decision);
  if (entry.isHeld) entry.action = 'unchanged';
  return entry.isHeld;
}

/** A stay that is closed or cancelled never opens again. Choosing its row books another, from `start`. */
function offerRebooking(call, entry, stay, start) {
  if (entry.end < call.today || entry.obstacle) {
    entry.action = 'unchanged';
    addNotice(entry, 'stay_over');
  } else if (!yieldsTo(entry, lastDecisionOn(stay))) {
    Object.assign(entry, { action: 'rotation', start, stays: [], bookedRoom: undefined });
  }
}

function compareWithEnded(call, entry, stays) {
  const last = stays.at(-1);
  const isHoused = entry.person.stays.some((stay) => isOpen(stay) && overlaps(stay, entry));
  if (isHoused) addNotice(entry, 'stay_over');
  else offerRebooking(call, entry, last, entry.start < call.today ? call.today : entry.start);
  if (entry.action === 'unchanged') Object.assign(entry, { start: stays[0].start, end: last.end });
}

/** The first day of someone who has moved in, and a last day that was given up for a changeover. */
function keepSettledDays(call, entry, first, last) {
  if (entry.start !== first.start && (hasMovedIn(first, call.today) || first.closedAt)) {
    entry.start = first.start;
    addNotice(entry, 'already_arrived', { start: first.start });
  }
  const isChangeoverDay = (stay) => stay.start === entry.end && entry.end === addDays(last.end, 1);
  if (entry.bookedRoom.stays.some(isChangeoverDay)) {
    entry.end = last.end;
    addNotice(entry, 'ends_for_changeover', { end: last.end });
  }
}

/** After a room change one period is several stays: the row's start is the first one's, its end the last one's. */
function compare(call, entry, stays, roomById) {
  const [first, last] = [stays[0], stays.at(-1)];
  Object.assign(entry, { action: 'unchanged', stays, bookedRoom: roomById.get(last.roomId) });
  if (last.closedAt || !entry.bookedRoom) return compareWithEnded(call, entry, stays);

  const held = entry.bookedRoom.stays.find(({ id }) => id === last.id);
  if (held) held.entry = entry;
  keepSettledDays(call, entry, first, last);

  const stored = { start: first.start, end: last.end };
  const isSplit = !isUnbroken(stays.filter(isOpen));
  const decision =
    decisionAgainst(entry, 'end', isSplit ? first : last) ?? decisionAgainst(entry, 'start', first);
  if (decision && yieldsTo(entry, decision)) return Object.assign(entry, stored);
  if (isSplit) return addError(entry, 'start', 'several_stays');

  entry.changes = [...new Set([first, last])]
    .map((stay) => ({
      stay,
      start: stay === first ? entry.start : stay.start,
      end: stay === last ? entry.end : stay.end,
    }))
    .filter((change) => !hasSameDates(change, change.stay));
  if (entry.changes.length > 0) Object.assign(entry, { action: 'changed', previous: stored });
}

/** A row that no stay covers: its stay has been cancelled or moved to other days, or it is a new one. */
function placeUncovered(call, entry, entryByStay, roomById) {
  const { person, cutFrom } = entry;
  const former = (!cutFrom || cutFrom.isHeld) && person.stays.findLast((stay) => onceCovered(stay, entry));
  const isLeftOver = (stay) => isOpen(stay) && stay.end >= call.today && !entryByStay.has(stay);
  const moved = person.stays.filter((stay) => stay.history === former?.history && isLeftOver(stay));
  for (const stay of moved) entryByStay.set(stay, entry);

  if (moved.length > 0) {
    if (!yieldsTo(entry, lastDecisionOn(former))) return compare(call, entry, moved, roomById);
    const { end, roomId } = moved.at(-1);
    Object.assign(entry, { start: moved[0].start, end, bookedRoom: roomById.get(roomId) });
  } else if (former) offerRebooking(call, entry, former, entry.start);
  else if (entry.end < call.today) addError(entry, 'end', 'in_the_past', { end: entry.end });
  else
    entry.action = person.stays.some(({ closeReason }) => closeReason !== 'cancelled') ? 'rotation' : 'new';
}

function addRefusal(entry, { code, details, fields }, roomById) {
  if (code === 'stay_overlap') return addConflict(entry, roomById.get(details.roomId), details);
  const [[field, problem]] = Object.entries(fields ?? { stay: { code } });
  addError(entry, field, problem.code);
}

/** Returns the plans that can be applied. The entries of the others get an error. */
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
  const entryByStay = new Map(entries.map((entry) => [entry.sameStay, entry]));
  for (const entry of entries) {
    const { person, sameStay } = entry;
    const covering = person.stays.filter(
      (stay) => !sameStay && !entryByStay.get(stay)?.sameStay && coversEntry(call, stay, entry),
    );
    const stays = sameStay ? [sameStay] : covering.filter((stay) => !entryByStay.has(stay));
    for (const stay of stays) entryByStay.set(stay, entry);
    entry.cutFrom = covering.map((stay) => entryByStay.get(stay)).find((other) => other !== entry);
    entry.keepsEnd = entry.end === call.today;
    if (stays.length > 0) compare(call, entry, stays, roomById);
  }
  for (const entry of entries.filter(({ action }) => !action))
    placeUncovered(call, entry, entryByStay, roomById);

  const changed = entries.filter((entry) => entry.action === 'changed' && isSound(entry));
  const plans = await planChanges(call, changed, roomById, readBookings);
  // A stay split over two rows: the second is free to book only once the first has made room for it.
  for (const entry of entries.filter(({ cutFrom, isHeld }) => cutFrom && !isHeld)) {
    const { cutFrom } = entry;
    if (!isSound(cutFrom) || overlaps(cutFrom, entry))
      addError(entry, 'email', 'duplicate', { line: cutFrom.line });
  }
  return plans;
}
