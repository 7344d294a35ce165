/** "Havnehuset · Room 102", once the room is known. */
export const placeOf = (t, room) =>
  room && t('checklists.place', { property: room.propertyName, room: room.roomLabel ?? room.label });
