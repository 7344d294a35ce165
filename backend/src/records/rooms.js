import { sql } from 'kysely';
import { lockRows } from '../database/rows.js';
import { found } from '../errors.js';
import { visibleRooms } from '../policies/places.js';

export const isBookable = sql`coalesce(rooms."archivedAt", properties."archivedAt") is null`.as('isBookable');

/** These rows hold the door code, so only a reply for staff may list that field. */
export const roomsOf = ({ db, user }) =>
  db
    .selectFrom('rooms')
    .innerJoin('properties', 'properties.id', 'rooms.propertyId')
    .leftJoin('companies', 'companies.id', 'rooms.contractCompanyId')
    .selectAll('rooms')
    .select(['properties.name as propertyName', 'companies.name as companyName'])
    .select(isBookable)
    .where(visibleRooms(user));

export const loadRoom = async (call, id) =>
  found(await roomsOf(call).where('rooms.id', '=', id).executeTakeFirst());

export async function lockRoom(call, roomId) {
  await lockRows(call.db, 'rooms', [roomId]);
  return loadRoom(call, roomId);
}
