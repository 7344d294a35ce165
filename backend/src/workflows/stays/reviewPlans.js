// The rules that every change to a stay must pass, whether it comes alone, in bulk or from a list.
import { addDays } from '@tenant-housing/common/rules/dates';
import { BACKDATING_DAYS, hasMovedIn } from '@tenant-housing/common/rules/stays';
import { invalidField, Refusal } from '../../errors.js';
import { groupBy } from '../../groupBy.js';
import { mayChange } from '../../records/stays.js';
import { conflictAmong, openStaysIn } from '../../services/stays/vacancy.js';
import { changesOf } from './plans.js';

const byRoom = (stays) => groupBy(stays, ({ roomId }) => roomId);
const staysAfter = (plan) => changesOf(plan).map(({ after }) => after);

function refusalOfNewStay({ user, today }, stay) {
  if (!stay.isBookable) return new Refusal('room_archived');
  if (stay.end < today && user.role !== 'staff') return invalidField('end', 'in_the_past');
}

const DATE_FIELDS = { left: 'lastNight', moved: 'date', swapped: 'date' };

/** What has been lived is not a contact's to undo. */
function refusalForContact(today, plan, before, after) {
  const isCancelled = after.closeReason === 'cancelled';
  // Where staff moved the person from or to another company's room, that day is not this company's to change.
  const movesHandover =
    (before.leadsToHidden && (isCancelled || after.end !== before.end || plan.entered)) ||
    (before.followsHidden && after.start !== before.start);
  if (movesHandover) return new Refusal('forbidden');
  const wasUsed = before.start <= today && (before.roomCheckedAt || before.moveOutStatus);
  if (isCancelled ? wasUsed : after.start !== before.start && hasMovedIn(before, today)) {
    return new Refusal('stay_begun');
  }
  const end = isCancelled ? addDays(before.start, -1) : after.end;
  if (end < before.end && end < addDays(today, -BACKDATING_DAYS)) {
    return invalidField(DATE_FIELDS[plan.kind] ?? 'end', 'too_far_back');
  }
}

function refusalOfChange({ user, today }, plan, before, after) {
  if (before.closedAt) return new Refusal('stay_closed');
  if (!mayChange(user, before)) return new Refusal('forbidden');
  if (after.end < after.start)
    return invalidField(after.end === before.end ? 'start' : 'end', 'end_before_start');

  // Once a stay has ended, its room may be archived or pass to another company. It must not then get the code again.
  if (before.end < today && after.end > before.end) {
    const { userId, companyId, contractCompanyId, isBookable } = before;
    if (userId && companyId && companyId !== contractCompanyId) return new Refusal('contract_ended');
    if (!isBookable) return new Refusal('room_archived');
  }
  if (user.role !== 'staff') return refusalForContact(today, plan, before, after);
}

/** A plan that is stopped keeps its old dates, which may stop another, so this runs until all is settled. */
function markOverlaps(plans, staysByRoom) {
  const planned = byRoom(plans.flatMap((plan) => staysAfter(plan).map((stay) => ({ ...stay, plan }))));
  const standing = new Set(plans);

  function overlapOf(plan) {
    for (const stay of staysAfter(plan).filter(({ closedAt }) => !closedAt)) {
      const changed = planned
        .get(stay.roomId)
        .filter((other) => other.plan === plan || standing.has(other.plan));
      const unchanged = (staysByRoom.get(stay.roomId) ?? []).filter(({ id }) =>
        changed.every((other) => other.id !== id),
      );
      const others = [...unchanged, ...changed]
        .filter(({ id, closedAt }) => id !== stay.id && !closedAt)
        .sort((one, other) => one.start.localeCompare(other.start));
      const conflict = conflictAmong(others, stay);
      if (conflict) return new Refusal('stay_overlap', { ...conflict, roomId: stay.roomId });
    }
  }

  for (let count = Infinity; standing.size < count;) {
    count = standing.size;
    for (const plan of standing) if (overlapOf(plan)) standing.delete(plan);
  }
  // Of two plans that stopped each other, the first may fit now that the second is out.
  for (const plan of plans.filter((stopped) => !standing.has(stopped))) {
    plan.refusal = overlapOf(plan);
    if (!plan.refusal) standing.add(plan);
  }
}

/** By room, the open stays that these plans could run into. */
export async function loadNeighbours(call, plans) {
  const stays = plans.flatMap(staysAfter).filter(({ closedAt }) => !closedAt);
  const [from] = stays.map(({ start }) => start).sort();
  return byRoom(from ? await openStaysIn(call, [...byRoom(stays).keys()], from) : []);
}

/** Sets `refusal` on each plan that cannot be applied together with the rest. */
export function reviewPlans(call, plans, staysByRoom) {
  for (const plan of plans) {
    plan.refusal = changesOf(plan)
      .map(({ before, after }) =>
        before ? refusalOfChange(call, plan, before, after) : refusalOfNewStay(call, after),
      )
      .find(Boolean);
  }
  markOverlaps(
    plans.filter(({ refusal }) => !refusal),
    staysByRoom,
  );
}
