// Extending or shifting many bookings at once, or giving them a rotation.
import { addDays } from '@tenant-housing/common/rules/dates';
import { hasMovedIn } from '@tenant-housing/common/rules/stays';
import { fold } from '@tenant-housing/common/text/fold';
import { refuseStaleEdit } from '../../records/edits.js';
import { loadBookings, lockBookings } from '../../services/stays/bookings.js';
import { applyPlans } from './applyPlans.js';
import { changesOf, planNewDates } from './plans.js';
import { loadNeighbours, reviewPlans } from './reviewPlans.js';
import { awayInRotation } from './rotations.js';
import { markWarnings } from './warnings.js';

function wantedEnd(stay, { mode, days, end, rotation }) {
  if (mode === 'rotate') return rotation.until > stay.end ? rotation.until : stay.end;
  return mode === 'endOn' ? end : addDays(stay.end, days);
}

/** A shift moves every day that is still to come: the first, those of room changes, and the last. */
function wantedDates(booking, change, today) {
  const { mode, days, end } = change;
  const isShifted = (stay) => mode === 'shift' && stay && !hasMovedIn(stay, today);
  const last =
    mode === 'endOn' ? (booking.findLast(({ start }) => start <= end) ?? booking[0]) : booking.at(-1);
  return booking.flatMap((stay, index) => {
    if (stay !== last && !isShifted(booking[index + 1])) return [];
    const start = isShifted(stay) ? addDays(stay.start, days) : stay.start;
    return { booking, stay, start, end: wantedEnd(stay, change) };
  });
}

const planChanges = (call, wanted, rotation) =>
  planNewDates(call, wanted).map((plan) => ({
    ...plan,
    away: rotation && awayInRotation(call, plan.before, rotation),
  }));

/** The nearest change that would fit, if there is one. */
function remedyFor({ stay, start, end }, conflict, { away }) {
  if (conflict.onlyChangeover) return { start, end, endEarlierStay: true };
  // A rotation is worth having also where the stay cannot be extended at all.
  return (away ? conflict.lastFreeDate >= stay.end : conflict.lastFreeDate > stay.end)
    ? { start, end: conflict.lastFreeDate, endEarlierStay: false }
    : null;
}

function describeChange(wanted, plan, moving) {
  const { refusal, warnings, away = [] } = plan;
  const { stay, start, end } = wanted;
  const conflict = refusal?.code === 'stay_overlap' ? refusal.details : null;
  const problem = Object.values(refusal?.fields ?? {})[0]?.code ?? refusal?.code ?? null;
  const remedy =
    conflict && changesOf(plan).length === 1 && !(conflict.onlyChangeover && moving.has(conflict.stayId))
      ? remedyFor(wanted, conflict, plan)
      : null;
  return {
    ...stay,
    bookingId: plan.before[0].id,
    oldStart: stay.start,
    oldEnd: stay.end,
    start,
    end,
    problem,
    conflict,
    remedy,
    warnings,
    away,
  };
}

const byName = ([one], [other]) =>
  fold(one.userName ?? '').localeCompare(fold(other.userName ?? '')) || one.start.localeCompare(other.start);

/** A row for each stay that would get new dates, with what stands in its booking's way. */
export async function previewChanges(call, { stayIds, ...change }) {
  const bookings = new Set((await loadBookings(call, stayIds)).map(({ booking }) => booking));
  const wanted = [...bookings].sort(byName).flatMap((booking) => wantedDates(booking, change, call.today));
  const plans = planChanges(call, wanted, change.rotation);
  reviewPlans(call, plans, await loadNeighbours(call, plans));
  await markWarnings(call, plans);
  const moving = new Set(
    plans.flatMap((plan) => (plan.refusal ? [] : changesOf(plan))).map(({ after }) => after.id),
  );
  const planOf = new Map(plans.map((plan) => [plan.before, plan]));
  return { rows: wanted.map((dates) => describeChange(dates, planOf.get(dates.booking), moving)) };
}

export async function applyChanges(call, { changes, rotation }) {
  const chosen = await lockBookings(
    call,
    changes.map(({ id }) => id),
  );
  const wanted = changes.map((change, index) => ({ ...chosen[index], ...change }));
  for (const { stay, start, end, oldStart = stay.start, oldEnd = stay.end } of wanted) {
    refuseStaleEdit(stay, { start, end, base: { start: oldStart, end: oldEnd } });
  }
  await applyPlans(call, planChanges(call, wanted, rotation));
}
