import { updateRow } from '../../database/rows.js';
import { invalidField, Refusal } from '../../errors.js';
import { notify } from '../../events/notices.js';
import { withdrawTurnover } from '../turnover.js';
import { lockStay, recordStayChange } from './records.js';
import { refuseOverlap } from './vacancy.js';

export async function changeStayDates(call, stayId, dates) {
  const before = await lockStay(call, stayId);
  if (before.closedAt) throw new Refusal('stay_closed');
  const { start = before.start, end = before.end } = dates;
  if (end < start) throw invalidField(dates.end ? 'end' : 'start', 'end_before_start');
  if (start === before.start && end === before.end) return stayId;

  const stay = { ...before, start, end };
  await refuseOverlap(call, stay);
  await updateRow(call.db, 'stays', stayId, { start, end });
  await recordStayChange(call, stay, 'dates', { start, end, oldStart: before.start, oldEnd: before.end });
  if (end >= call.today) await withdrawTurnover(call, stay);

  if (stay.userId) {
    const params = { room: stay.roomLabel, property: stay.propertyName, start, end };
    await notify(call, stay.userId, {
      text: 'stays.notices.datesChanged',
      params,
      link: '/home',
      mail: true,
    });
  }
  return stayId;
}
