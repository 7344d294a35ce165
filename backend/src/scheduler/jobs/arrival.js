import { notify } from '../../events/notices.js';
import { runningStays } from '../../services/stays/running.js';
import { onceWhenDue } from '../dueWork.js';

// The code is never sent early, so the phone must be online once today, before it reaches a door with no signal.
export default onceWhenDue({
  kind: 'arrival',
  find: (call) =>
    runningStays(call)
      .where('stays.start', '=', call.today)
      .select(['stays.id as subjectId', 'stays.start as dueDate']),
  run: (call, stay) =>
    notify(call, stay.userId, {
      text: 'home.notices.arrival',
      params: { room: stay.roomLabel, property: stay.propertyName },
      link: '/home',
      mail: true,
    }),
});
