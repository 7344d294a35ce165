import { addDays, dateIn, DAY, later } from '@tenant-housing/common/rules/dates';
import { INVITE_DAYS } from '@tenant-housing/common/rules/limits';
import { issueAfresh, waitingInvites } from '../../workflows/invites/resendInvite.js';
import { onceWhenDue } from '../dueWork.js';

const DAYS_BEFORE_ARRIVAL = 3;

export default onceWhenDue({
  kind: 'arrivalInvite',
  find: ({ db, today }) =>
    db
      .selectFrom('stays')
      .innerJoin('users', 'users.id', 'stays.userId')
      .select(['stays.userId as subjectId', 'start as dueDate'])
      .where('closedAt', 'is', null)
      .where((eb) => eb.between('start', today, addDays(today, DAYS_BEFORE_ARRIVAL)))
      .where('activatedAt', 'is', null),
  async run(call, { subjectId, dueDate }) {
    const invite = await waitingInvites(call.db)
      .where('invites.userId', '=', subjectId)
      .orderBy('expiresAt', 'desc')
      .executeTakeFirst();
    if (!invite) return;
    // An invite from these last days is fresh already, or was held back with the arrival in sight.
    const issuedOn = dateIn(call.settings.timeZone, later(invite.expiresAt, -INVITE_DAYS * DAY));
    if (issuedOn < addDays(dueDate, -DAYS_BEFORE_ARRIVAL)) await issueAfresh(call, invite);
  },
});
