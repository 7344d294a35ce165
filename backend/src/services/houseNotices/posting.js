import { isSameValue } from '@tenant-housing/common/rules/edits';
import { houseNoticeEndsAt } from '@tenant-housing/common/rules/houseNotices';
import { houseNoticeInput } from '@tenant-housing/common/rules/inputs/houseNotices';
import { checkInput } from '@tenant-housing/common/rules/inputs/problems';
import { lockRows, newId, updateRow } from '../../database/rows.js';
import { Refusal } from '../../errors.js';
import { maskAt } from '../../policies/masking/maskCodes.js';
import { refuseStaleEdit } from '../../records/edits.js';
import { announceHouseNotice } from './announcing.js';
import { loadHouseNotice } from './reading.js';

const columnsOf = async (call, { kind, text, start, startTime, end, endTime }, propertyIds) => ({
  kind,
  text: text || null,
  masked: text ? await maskAt(call, text, 'properties', propertyIds) : null,
  start,
  startTime: startTime || null,
  end,
  endTime: endTime || null,
  endsAt: houseNoticeEndsAt({ end, endTime }, call.settings.timeZone),
});

export async function postHouseNotice(call, input) {
  const { db, user, now } = call;
  const propertyIds = [...new Set(input.propertyIds)];
  const known = await db.selectFrom('properties').select('id').where('id', 'in', propertyIds).execute();
  if (known.length < propertyIds.length) throw new Refusal('not_found');

  const notice = {
    id: newId(),
    ...(await columnsOf(call, input, propertyIds)),
    byUserId: user.id,
    createdAt: now,
  };
  await db.insertInto('houseNotices').values(notice).execute();
  await db
    .insertInto('houseNoticePlaces')
    .values(propertyIds.map((propertyId) => ({ noticeId: notice.id, propertyId })))
    .execute();
  if (notice.endsAt > now) await announceHouseNotice(call, notice, 'posted');
  return notice.id;
}

async function lockHouseNotice(call, id) {
  await lockRows(call.db, 'houseNotices', [id]);
  return loadHouseNotice(call, id);
}

export async function changeHouseNotice(call, { id, clientId, base, ...changes }) {
  const notice = await lockHouseNotice(call, id);
  if (notice.endsAt <= call.now) throw new Refusal('notice_ended');
  refuseStaleEdit(notice, { ...changes, base });
  const { value, fields } = checkInput(houseNoticeInput, { ...notice, ...changes });
  if (fields) throw new Refusal('invalid_input', undefined, fields);
  if (Object.keys(changes).every((field) => isSameValue(changes[field], notice[field]))) return id;

  const propertyIds = notice.properties.map((property) => property.id);
  const columns = await columnsOf(call, value, propertyIds);
  await updateRow(call.db, 'houseNotices', id, { ...columns, changedAt: call.now });
  await announceHouseNotice(call, notice, 'changed');
  return id;
}

export async function endHouseNotice(call, { id }) {
  const notice = await lockHouseNotice(call, id);
  if (notice.endsAt <= call.now) return id;
  await updateRow(call.db, 'houseNotices', id, { endsAt: call.now });
  await announceHouseNotice(call, notice, 'ended');
  return id;
}
