import { updateRow } from '../../database/rows.js';
import { notify } from '../../events/notices.js';
import { lockRoom } from '../../records/rooms.js';
import { announceRoom } from '../places/rooms.js';
import { currentStays } from '../stays/running.js';
import { finishTurnovers } from './lockJobs.js';

/** Records the code that is now on the lock. */
export async function changeDoorCode(call, { id, doorCode }) {
  const room = await lockRoom(call, id);
  await finishTurnovers(call, id);
  if (doorCode === room.doorCode) return id;

  await updateRow(call.db, 'rooms', id, { doorCode, doorCodeChangedAt: call.now });
  announceRoom(call, room);
  for (const { userId } of await currentStays(call).where('stays.roomId', '=', id).execute()) {
    await notify(call, userId, {
      text: 'home.notices.codeChanged',
      params: { room: room.label, property: room.propertyName },
      link: '/home',
      mail: true,
    });
  }
  return id;
}
