import { damageOf, evidenceRows } from '@tenant-housing/common/rules/evidence';
import { inLanguage } from '@tenant-housing/common/rules/checklists';
import { found, Refusal } from '../../errors.js';
import { announceStay } from '../../records/stays.js';
import { createCase } from '../cases/lifecycle.js';
import { linkPhotos } from '../photos.js';
import { readEvidence } from './evidence.js';
import { lockMoveOut } from './state.js';

/** Returns the defect's id. An item becomes one defect, however many ask. */
export async function turnItemIntoDefect(call, { id, itemId, text }) {
  const moveOut = await lockMoveOut(call, id);
  const { stay } = moveOut;
  const link = { stayId: id, itemId };
  const earlier = await call.db
    .selectFrom('moveOutDefects')
    .select('defectId')
    .where((eb) => eb.and(link))
    .executeTakeFirst();
  if (earlier) return earlier.defectId;

  const row = found(evidenceRows(await readEvidence(call, moveOut)).find(({ item }) => item.id === itemId));
  const damage = damageOf(row);
  if (!damage) throw new Refusal('status_not_allowed');

  const photoKeys = damage.photoKeys.length > 0 ? damage.photoKeys : (row.answers[0]?.photoKeys ?? []);
  const defect = await createCase(call, {
    type: 'defect',
    roomId: stay.roomId,
    propertyId: stay.propertyId,
    companyId: stay.companyId,
    reporterId: call.user.id,
    text,
    location: inLanguage(row.item, call.user.language).area,
    photoKeys,
  });
  await linkPhotos(call, photoKeys, 'case', defect.id);
  await call.db
    .insertInto('moveOutDefects')
    .values({ ...link, defectId: defect.id })
    .execute();
  announceStay(call, stay);
  return defect.id;
}
