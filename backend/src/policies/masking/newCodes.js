// Staff may announce a code before they set it. What was masked when it was written is then masked again.
import { fold } from '@tenant-housing/common/text/fold';
import { updateRow } from '../../database/rows.js';
import { codesThatMayBeIn, maskAt } from './maskCodes.js';
import { noteMaskedTextsAt } from './maskedSearch.js';

async function maskProjects(call, { roomId, propertyId }, mayQuote) {
  const stays = await call.db
    .selectFrom('stays')
    .innerJoin('rooms', 'rooms.id', 'stays.roomId')
    .select(['roomId', 'userId', 'project', 'staffProject'])
    .where((eb) => eb.and(roomId ? { roomId } : { propertyId }))
    .where('staffProject', 'is not', null)
    .execute();
  for (const stay of stays.filter(({ project }) => mayQuote(project))) {
    const project = await maskAt(call, stay.project, 'rooms', [stay.roomId]);
    // The project has gone along to the person's later rooms.
    await call.db
      .updateTable('stays')
      .set({ project, projectKey: fold(project) })
      .where((eb) => eb('userId', '=', stay.userId).or('roomId', '=', stay.roomId))
      .where('staffProject', '=', stay.staffProject)
      .execute();
  }
}

async function maskHouseNotices(call, { propertyId }, mayQuote) {
  const notices = await call.db
    .selectFrom('houseNotices')
    .innerJoin('houseNoticePlaces', 'noticeId', 'houseNotices.id')
    .select(['id', 'masked'])
    .where('propertyId', '=', propertyId)
    .where('endsAt', '>', call.now)
    .execute();
  for (const { id, masked } of notices.filter((notice) => notice.masked && mayQuote(notice.masked)))
    await updateRow(call.db, 'houseNotices', id, {
      masked: await maskAt(call, masked, 'properties', [propertyId]),
    });
}

/** Call it once `codes` are stored. `place` is `{ propertyId }`, with `roomId` for a door code. */
export async function maskNewCodes(call, place, codes) {
  const mayQuote = (text) => codesThatMayBeIn(text, codes).length > 0;
  for (const mask of [noteMaskedTextsAt, maskProjects, maskHouseNotices]) await mask(call, place, mayQuote);
}
