import { staysWithNames } from '../stays/records.js';

/** The stays under way or ahead whose resident can be told something. */
export const runningStays = ({ db, today }) =>
  staysWithNames(db)
    .where('stays.closedAt', 'is', null)
    .where('stays.end', '>=', today)
    .where('stays.userId', 'is not', null)
    .where('users.deactivatedAt', 'is', null)
    .where((eb) => eb.or([eb('users.activatedAt', 'is not', null), eb.exists(sentInvite(eb))]));

// Someone whose invite is held back has not heard of the app yet.
const sentInvite = (eb) =>
  eb
    .selectFrom('invites')
    .select('invites.id')
    .whereRef('invites.userId', '=', 'stays.userId')
    .where('invites.mailId', 'is not', null);

/** Those of them whose resident has the door code today. */
export const currentStays = (call) => runningStays(call).where('stays.start', '<=', call.today);
