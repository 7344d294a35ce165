import { byRole } from './byRole.js';
import { visibleRooms } from './places.js';
import { visibleStays } from './stays.js';

// A stay keeps the photos from its own time. Those taken afterwards are the next occupant's.
const takenForOwnStay = (eb, user) =>
  eb.exists(
    eb
      .selectFrom('stays')
      .select('stays.id')
      .whereRef('stays.roomId', '=', 'referencePhotos.roomId')
      .where(visibleStays(user))
      .where(({ or, ref }) =>
        or([eb('takenOn', '<=', ref('stays.end')), eb('takenOn', '<=', ref('stays.bookedOn'))]),
      )
      .where(({ or, ref }) => or([eb('closedAt', 'is', null), eb('takenAt', '<=', ref('closedAt'))])),
  );

export const visibleReferencePhotos = byRole({
  company: (eb, user) =>
    eb.or([
      eb('referencePhotos.roomId', 'in', eb.selectFrom('rooms').select('id').where(visibleRooms(user))),
      takenForOwnStay(eb, user),
    ]),
  resident: takenForOwnStay,
});
