import { addDays } from '@tenant-housing/common/rules/dates';
import { inTurns } from '../../database/inTurns.js';
import { insertRow } from '../../database/prepared.js';
import { isBookable } from '../../records/rooms.js';

export const beginContract = (call, room, position = 0) =>
  insertRow(call, 'roomContracts', {
    roomId: room.id,
    position,
    companyId: room.contractCompanyId,
    start: call.today,
  });

/**
 * Brings the history up to date for the locked rooms whose `column` is `id`, after they changed hands, were archived
 * or came back. Tonight is the first night under the new contract.
 */
export async function recordContracts(call, column, id) {
  const { db, today } = call;
  const rooms = await db
    .selectFrom('rooms')
    .innerJoin('properties', 'properties.id', 'rooms.propertyId')
    .leftJoin('roomContracts as present', (join) =>
      join.onRef('present.roomId', '=', 'rooms.id').on('present.end', 'is', null),
    )
    .select(['rooms.id', 'contractCompanyId', isBookable, 'present.companyId', 'present.start'])
    .select((eb) =>
      eb
        .selectFrom('roomContracts')
        .select(eb.fn.countAll().as('count'))
        .whereRef('roomContracts.roomId', '=', 'rooms.id')
        .as('periodCount'),
    )
    .where(column, '=', id)
    .execute();

  await inTurns(rooms, async (room) => {
    if (room.isBookable && room.start && room.companyId === room.contractCompanyId) return;
    await db
      .updateTable('roomContracts')
      .set({ end: addDays(today, -1) })
      .where('roomId', '=', room.id)
      .where((eb) => eb.or([eb('end', 'is', null), eb('end', '>=', today)]))
      .execute();
    if (room.isBookable) await beginContract(call, room, room.periodCount);
  });
}
