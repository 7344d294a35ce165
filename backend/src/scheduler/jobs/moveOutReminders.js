import { addDays } from '@tenant-housing/common/rules/dates';
import { MOVE_OUT_WINDOW_DAYS } from '@tenant-housing/common/rules/stays';
import { notify } from '../../events/notices.js';
import { moveOutNotice } from '../../services/moveOuts/notices.js';
import { staysWithNames } from '../../records/stays.js';
import { onceWhenDue } from '../dueWork.js';

/** Reminds the residents who end between `soonest` and `latest` days from today, and have not submitted. */
const reminder = (text, soonest, latest) =>
  onceWhenDue({
    kind: text,
    find: ({ db, today }) =>
      staysWithNames(db)
        .select(['stays.id as subjectId', 'end as dueDate'])
        .where('closedAt', 'is', null)
        .where((eb) => eb.between('end', addDays(today, soonest), addDays(today, latest)))
        .where('start', '<=', today)
        .where((eb) => eb.or([eb('moveOutStatus', 'is', null), eb('moveOutStatus', '!=', 'submitted')]))
        .where('users.activatedAt', 'is not', null)
        .where('users.deactivatedAt', 'is', null),
    run: (call, stay) => notify(call, stay.userId, { ...moveOutNotice(text, stay), mail: true }),
  });

const REMINDERS = [
  reminder('moveOut.notices.windowOpen', 1, MOVE_OUT_WINDOW_DAYS),
  reminder('moveOut.notices.lastDay', 0, 0),
];

export default async function remindOfMoveOuts(runtime) {
  for (const remind of REMINDERS) await remind(runtime);
}
