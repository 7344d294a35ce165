import { sql } from 'kysely';
import { prepared } from '../../database/prepared.js';
import { publish } from '../../events/hints.js';

const newestPhoto = sql`(select max("takenAt") from "referencePhotos" where "itemId" = items.id)`;
const itemsWhere = (condition) => sql`count(items.id) filter (where ${condition})`;

const storeCounts = prepared(({ db }, { roomIds }) => {
  const counts = db
    .selectFrom('rooms')
    .leftJoin('checklistItems as items', (join) =>
      join.onRef('items.roomId', '=', 'rooms.id').on('items.retiredAt', 'is', null),
    )
    .select(['rooms.id', sql`count(items.id)`.as('itemCount')])
    .select(itemsWhere(sql`${newestPhoto} is null`).as('missingCount'))
    .select(
      itemsWhere(sql`items."changedAt" is not null and ${newestPhoto} < items."changedAt"`).as('retakes'),
    )
    .where('rooms.id', 'in', roomIds)
    .groupBy('rooms.id');

  return db
    .insertInto('checklistCounts')
    .columns(['roomId', 'itemCount', 'missingCount', 'retakeCount'])
    .expression(counts)
    .onConflict((conflict) =>
      conflict.column('roomId').doUpdateSet(({ ref }) => ({
        itemCount: ref('excluded.itemCount'),
        missingCount: ref('excluded.missingCount'),
        retakeCount: ref('excluded.retakeCount'),
      })),
    );
});

/** Follows every change to the rooms' checklists. The caller holds the rooms' locks. */
export const recount = ({ db }, roomIds) => storeCounts({ db }, { roomIds });

export const announceChecklists = (call, id, roomId) =>
  publish(call, 'status:changed', { staff: true }, { kind: 'checklist', id, roomId });

export async function checklistChanged(call, roomId) {
  await recount(call, [roomId]);
  announceChecklists(call, roomId, roomId);
}
