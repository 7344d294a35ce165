import { randomInt } from 'node:crypto';
import { updateRow } from '../../database/rows.js';
import { lockRoom } from '../../records/rooms.js';
import { earlierSpellings } from './doorCodes.js';

const DRAWS = 20;

/**
 * A random code of the present one's length and signs, or null if none is left. It is stored, because staff set it
 * on the lock first, and may lose their signal or their screen before they save it.
 */
export async function offerCode(call, roomId) {
  const room = await lockRoom(call, roomId);
  if (room.offeredDoorCode) return room.offeredDoorCode;
  for (let draw = 0; draw < DRAWS; draw++) {
    const offeredDoorCode = room.doorCode.replace(/[\p{L}\d]/gu, () => randomInt(10));
    if ((await earlierSpellings(call, room, offeredDoorCode)).length > 0) continue;
    await updateRow(call.db, 'rooms', roomId, { offeredDoorCode });
    return offeredDoorCode;
  }
  return null;
}
