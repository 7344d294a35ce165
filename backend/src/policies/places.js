import { byRole } from './byRole.js';

const openStaysOf = (eb, user) =>
  eb.selectFrom('stays as own').where('own.userId', '=', user.id).where('own.closedAt', 'is', null);

export const visibleRooms = byRole({
  company: (eb, user) => eb('rooms.contractCompanyId', '=', user.companyId),
  resident: (eb, user) => eb('rooms.id', 'in', openStaysOf(eb, user).select('own.roomId')),
});

const withVisibleRoom = (eb, user) =>
  eb('properties.id', 'in', eb.selectFrom('rooms').select('rooms.propertyId').where(visibleRooms(user)));

export const visibleProperties = byRole({ company: withVisibleRoom, resident: withVisibleRoom });
