import { byRole } from './byRole.js';
import { visibleProperties } from './places.js';

/** A filter on `stays` beside `houseNotices`: the resident lives there now, or will while the notice lasts. */
export const concernsStay = (today) => (eb) =>
  eb.and([
    eb('stays.closedAt', 'is', null),
    eb('stays.end', '>=', today),
    eb('stays.start', '<=', eb.ref('houseNotices.end')),
    eb('stays.start', '<=', today).or('stays.end', '>=', eb.ref('houseNotices.start')),
  ]);

/** A filter on `properties` beside `houseNotices`: where the user is among those whom the notice is for. */
export const noticedProperties = ({ user, today }) =>
  byRole({
    company: (eb) => visibleProperties(user)(eb),
    resident: (eb) =>
      eb(
        'properties.id',
        'in',
        eb
          .selectFrom('stays')
          .innerJoin('rooms', 'rooms.id', 'stays.roomId')
          .select('rooms.propertyId')
          .where('stays.userId', '=', user.id)
          .where(concernsStay(today)),
      ),
  })(user);
