import { lockRows } from '../../database/rows.js';
import { startCall, transact } from '../../database/write.js';
import { reviewLock, roomsDueForReview } from '../../services/locks/lockJobs.js';

// Not claimed by date, as other scheduled jobs are: the same last day can come twice, by an edit or a wrong clock.
export default async function reviewLocks(runtime) {
  for (const roomId of await roomsDueForReview(startCall(runtime))) {
    await transact(runtime, null, async (call) => {
      await lockRows(call.db, 'rooms', [roomId]);
      await reviewLock(call, roomId);
    });
  }
}
