import { escalateLockOut, neglectedLockOuts } from '../../services/cases/lockOuts.js';
import { onceWhenDue } from '../dueWork.js';

export default onceWhenDue({
  kind: 'lockOutEscalation',
  find: (call) => neglectedLockOuts(call).select(['id as subjectId', 'createdAt as dueDate']),
  run: (call, { subjectId }) => escalateLockOut(call, subjectId),
});
