import { byRole } from './byRole.js';

const openStaysOf = (eb, user) =>
  eb.selectFrom('stays as own').where('own.userId', '=', user.id).where('own.closedAt', 'is', null);

export const visibleRooms = byRole({
  company: (eb, user) => eb('rooms.contractCompanyId', '=', user.companyId),
  resident: (eb, user) => eb('rooms.id', 'in', openStaysOf(eb, user).select('own.roomId')),
});

const roomsSeenBy = (eb, user) => eb.selectFrom('rooms').select('rooms.propertyId').where(visibleRooms(user));

// A company can have thousands of rooms, so each property looks for one of them.
export const visibleProperties = byRole({
  company: (eb, user) => eb.exists(roomsSeenBy(eb, user).whereRef('rooms.propertyId', '=', 'properties.id')),
  resident: (eb, user) => eb('properties.id', 'in', roomsSeenBy(eb, user)),
});
