import { addDays } from '@tenant-housing/common/rules/dates';
import { unindexed, updateRow } from '../../database/rows.js';
import { invalidField, Refusal } from '../../errors.js';
import { notify } from '../../events/notices.js';
import { visibleStays } from '../../policies/stays.js';
import { followStayChange } from '../../services/moveOuts/stayChanges.js';
import { loadRoom } from '../../records/rooms.js';
import { openTurnover, withdrawTurnover } from '../../services/locks/lockJobs.js';
import { withdrawExtension } from './closeStay.js';
import { lockOpenStay, recordStayChange } from '../../records/stays.js';
import { tellResident } from '../../services/stays/residentNotices.js';
import { refuseOverlap } from '../../services/stays/vacancy.js';

/** The resident may have had the door code, so a stay that no longer covers today leaves a lock to change. */
async function followWithTurnover(call, before, stay) {
  if (stay.end < call.today) await openTurnover(call, stay);
  else if (stay.start > call.today) await openTurnover(call, before);
  else if (before.end < call.today) await withdrawTurnover(call, stay);
}

/** Once a stay has ended, its room may be archived or pass to another company. It must not then get the code again. */
async function refuseLostRoom(call, { roomId, userId, companyId }) {
  const room = await call.db
    .selectFrom('rooms')
    .select('contractCompanyId')
    .where('id', '=', roomId)
    .executeTakeFirst();
  if (userId && companyId && companyId !== room.contractCompanyId) throw new Refusal('contract_ended');
  if (!(await loadRoom(call, roomId)).isBookable) throw new Refusal('room_archived');
}

/** Gives a locked stay other dates, with all that follows from it but telling the resident. */
export async function redateStay(call, before, { start = before.start, end }, kind = 'dates') {
  const stay = { ...before, start, end };
  if (before.end < call.today && end > before.end) await refuseLostRoom(call, stay);
  await refuseOverlap(call, stay);
  await updateRow(call.db, 'stays', stay.id, { start, end });
  await recordStayChange(call, stay, kind, { start, end, oldStart: before.start, oldEnd: before.end });
  await followWithTurnover(call, before, stay);
  await followStayChange(call, stay, before.end);
  if (end !== before.end) await withdrawExtension(call, stay);
  return stay;
}

/** A same-day changeover: the resident whose last day is `arriving.start` leaves the day before. Both are told. */
export async function endStayBefore(call, arriving) {
  const earlier = await call.db
    .selectFrom('stays')
    .select('id')
    .where((eb) => eb.and({ roomId: arriving.roomId, end: arriving.start }))
    .where('id', '!=', arriving.id)
    .where('start', '<', arriving.start)
    .where('closedAt', 'is', null)
    .where('userId', 'is not', null)
    .where(unindexed(visibleStays(call.user)))
    .executeTakeFirst();
  if (!earlier) return;

  const end = addDays(arriving.start, -1);
  const stay = await redateStay(call, await lockOpenStay(call, earlier.id), { end }, 'changeover');
  await tellResident(call, stay, 'stays.notices.leaveForChangeover', { nextDate: arriving.start });
  if (!arriving.userId) return;
  await notify(call, arriving.userId, {
    text: 'stays.notices.arriveAtChangeover',
    params: { room: stay.roomLabel, start: arriving.start, end },
    link: '/home',
  });
}

export async function changeStayDates(call, stayId, { endEarlierStay, ...dates }) {
  const before = await lockOpenStay(call, stayId);
  const { start = before.start, end = before.end } = dates;
  if (end < start) throw invalidField(dates.end ? 'end' : 'start', 'end_before_start');
  if (start === before.start && end === before.end) return stayId;

  if (endEarlierStay) await endStayBefore(call, { ...before, start, end });
  const stay = await redateStay(call, before, { start, end });
  await tellResident(call, stay, 'stays.notices.datesChanged');
  return stayId;
}

export async function recordDeparture(call, { id, lastNight }) {
  const before = await lockOpenStay(call, id);
  if (lastNight > call.today) throw invalidField('lastNight', 'in_the_future');
  if (lastNight < before.start || lastNight > before.end) throw invalidField('lastNight', 'outside_stay');
  const stay = await redateStay(call, before, { end: lastNight }, 'left');
  await tellResident(call, stay, 'stays.notices.left');
  return id;
}
