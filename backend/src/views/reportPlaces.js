import { groupBy } from '../groupBy.js';
import { visibleProperties, visibleRooms } from '../policies/places.js';

/** Each property with its rooms, as labels by id. */
export async function listReportPlaces({ db, user }) {
  const inUse = (table, policy, columns) =>
    db
      .selectFrom(table)
      .select(columns)
      .where(policy(user))
      .where('archivedAt', 'is', null)
      .orderBy('sortKey')
      .execute();
  const properties = await inUse('properties', visibleProperties, ['id', 'name']);
  const rooms = groupBy(
    await inUse('rooms', visibleRooms, ['id', 'label', 'propertyId']),
    (room) => room.propertyId,
  );
  const labelsIn = (propertyId) =>
    Object.fromEntries((rooms.get(propertyId) ?? []).map(({ id, label }) => [id, label]));
  return { items: properties.map(({ id, name }) => ({ id, name, rooms: labelsIn(id) })), next: null };
}
