import { fold, naturalSortKey } from '@tenant-housing/common/text/fold';
import { newId } from '../../database/rows.js';
import { found, Refusal } from '../../errors.js';
import { publish } from '../../events/hints.js';
import { visibleRooms } from '../../policies/places.js';
import { giveDefaultChecklist } from '../checklists/copying.js';
import { loadCompany } from './companies.js';
import { loadProperty } from './properties.js';

export const announceRoom = (call, room) =>
  publish(
    call,
    'status:changed',
    { staff: true, companyId: room.contractCompanyId },
    { kind: 'room', id: room.id },
  );

export async function createRoom(call, { propertyId, label, doorCode, contractCompanyId = null }) {
  await loadProperty(call, propertyId);
  if (contractCompanyId) await loadCompany(call, contractCompanyId);

  const room = { id: newId(), propertyId, label, doorCode, contractCompanyId };
  const { numInsertedOrUpdatedRows: inserted } = await call.db
    .insertInto('rooms')
    .values({ ...room, sortKey: naturalSortKey(label), searchText: fold(label), createdAt: call.now })
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirst();
  if (!inserted) throw new Refusal('room_exists', { label }, { label: { code: 'taken' } });

  await giveDefaultChecklist(call, room.id);
  announceRoom(call, room);
  return room.id;
}

/** The room with its door code, so only a reply for staff may list that field. */
export const loadRoom = async ({ db, user }, id) =>
  found(
    await db
      .selectFrom('rooms')
      .innerJoin('properties', 'properties.id', 'rooms.propertyId')
      .selectAll('rooms')
      .select('properties.name as propertyName')
      .where('rooms.id', '=', id)
      .where(visibleRooms(user))
      .executeTakeFirst(),
  );
