import { Refusal } from '../../errors.js';

export const isArchived = (table, archived) => (eb) =>
  eb(`${table}.archivedAt`, archived ? 'is not' : 'is', null);

/** The columns to set for an input's `archived`, which may be left out. */
export const archiveChange = ({ now }, archived) =>
  archived === undefined ? {} : { archivedAt: archived ? now : null };

/** Current and upcoming stays in these rooms, which must be locked. */
export const staysAhead = ({ db, today }, roomIds) =>
  db
    .selectFrom('stays')
    .select('id')
    .where('roomId', 'in', roomIds)
    .where('closedAt', 'is', null)
    .where('end', '>=', today);

export async function refuseStaysAhead(call, roomIds) {
  const booked = staysAhead(call, roomIds).where('userId', 'is not', null);
  if (await booked.limit(1).executeTakeFirst()) throw new Refusal('has_stays');
}
