import { fold, naturalSortKey } from '@tenant-housing/common/text/fold';
import { sql } from 'kysely';
import { pageOf } from '../../database/paging.js';
import { lockRows, newId, updateRow } from '../../database/rows.js';
import { holdsWords } from '../../database/search.js';
import { Refusal } from '../../errors.js';
import { publish } from '../../events/hints.js';
import { refuseStaleEdit } from '../../records/edits.js';
import { lockRoom, roomsOf } from '../../records/rooms.js';
import { giveDefaultChecklist } from '../checklists/copying.js';
import { archiveChange, isArchived, refuseStaysAhead, staysAhead } from './archiving.js';
import { loadCompany } from './companies.js';
import { beginContract, recordContracts } from './contracts.js';
import { loadProperty } from './properties.js';

export const announceRoom = (call, room, about) =>
  publish(
    call,
    'status:changed',
    { staff: true, companyId: room.contractCompanyId },
    { kind: 'room', id: room.id, about, roomId: room.id, propertyId: room.propertyId },
  );

const labelling = (label) => ({ label, sortKey: naturalSortKey(label), searchText: fold(label) });

const labelTaken = (label) => new Refusal('room_exists', { label }, { label: { code: 'taken' } });

export async function createRoom(call, { propertyId, label, doorCode, contractCompanyId = null }) {
  const property = await loadProperty(call, propertyId);
  if (contractCompanyId) await loadCompany(call, contractCompanyId);

  const room = { id: newId(), propertyId, label, doorCode, contractCompanyId };
  const { numInsertedOrUpdatedRows: inserted } = await call.db
    .insertInto('rooms')
    .values({ ...room, ...labelling(label), createdAt: call.now })
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirst();
  if (!inserted) throw labelTaken(label);

  if (!property.archivedAt) await beginContract(call, room);
  await giveDefaultChecklist(call, room.id);
  announceRoom(call, room);
  return room.id;
}

export const listRooms = (call, { propertyId, q, archived, ...page }) =>
  pageOf(
    roomsOf(call)
      .where('rooms.propertyId', '=', propertyId)
      .where(isArchived('rooms', archived))
      .where(holdsWords(q, ['rooms.searchText'])),
    page,
    { sortKey: 'rooms.sortKey', id: 'rooms.id' },
  );

async function refuseTakenLabel({ db }, { propertyId }, label) {
  await lockRows(db, 'properties', [propertyId]);
  const namesake = db
    .selectFrom('rooms')
    .select('id')
    .where((eb) => eb.and({ propertyId, label }));
  if (await namesake.executeTakeFirst()) throw labelTaken(label);
}

async function handOverContract(call, room, companyId) {
  if (companyId) await loadCompany(call, companyId);
  const ahead = staysAhead(call, [room.id]);
  const ofAnotherCompany = ahead.where('userId', 'is not', null).where('companyId', '!=', companyId ?? '');
  if (await ofAnotherCompany.limit(1).executeTakeFirst()) throw new Refusal('contract_in_use');

  // A block belongs to the room, so whoever has the room next must see it. Its note stays with staff.
  await call.db
    .updateTable('stays')
    .set({ companyId, note: null, staffNote: sql`coalesce(note, "staffNote")` })
    .where('id', 'in', ahead.where('userId', 'is', null))
    .execute();
  announceRoom(call, room);
}

export async function changeRoom(call, { id, ...changes }) {
  const room = await lockRoom(call, id);
  refuseStaleEdit(room, changes);
  const { label = room.label, contractCompanyId = room.contractCompanyId, archived } = changes;
  if (label !== room.label) await refuseTakenLabel(call, room, label);
  if (contractCompanyId !== room.contractCompanyId) await handOverContract(call, room, contractCompanyId);
  if (archived) await refuseStaysAhead(call, [id]);

  await updateRow(call.db, 'rooms', id, {
    ...labelling(label),
    contractCompanyId,
    ...archiveChange(call, archived),
  });
  await recordContracts(call, 'rooms.id', id);
  announceRoom(call, { id, contractCompanyId });
  return id;
}
