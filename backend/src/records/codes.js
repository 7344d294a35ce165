// Which codes a place has had, and who was given which. Lock jobs and masking both rest on this.

const insertNew = (db, table, rows) =>
  rows.length > 0 &&
  db
    .insertInto(table)
    .values(rows)
    .onConflict((conflict) => conflict.doNothing())
    .execute();

/** Keeps the codes that a room or a property is about to lose. */
export const keepPastCodes = ({ db }, placeId, codes) =>
  insertNew(
    db,
    'pastCodes',
    codes.filter(Boolean).map((code) => ({ placeId, code })),
  );

/** Notes that a resident can read the room's present door code, entrance code and Wi-Fi password. */
export async function noteCodesGiven({ db }, userId, roomId) {
  const codes = await db
    .selectFrom('rooms')
    .innerJoin('properties', 'properties.id', 'rooms.propertyId')
    .select(['doorCode', 'entranceCode', 'wifiPassword'])
    .where('rooms.id', '=', roomId)
    .executeTakeFirst();
  const given = Object.values(codes).filter(Boolean);
  await insertNew(
    db,
    'givenCodes',
    given.map((code) => ({ userId, code })),
  );
}
