// The shortlists that lists of rooms can start from. See database/shortlists.js.
import { anyOf, rowidsWhere } from '../../database/shortlists.js';
import { idsWith, rowidsWith } from '../../database/wordIndex.js';

/** The rooms that have the word in their label or their property's name. */
export const roomsNamed = (db, word) =>
  anyOf(rowidsWith('rooms', [word]), rowidsWhere('rooms', 'propertyId', idsWith(db, 'properties', word)));

export const roomsOfOpen = (stays) =>
  rowidsWhere('rooms', 'id', stays.select('stays.roomId as id').where('stays.closedAt', 'is', null));

export const roomsOfPeopleNamed = (db, word) =>
  roomsOfOpen(
    db
      .selectFrom(idsWith(db, 'users', word).as('people'))
      .crossJoin('stays')
      .whereRef('stays.userId', '=', 'people.id'),
  );
