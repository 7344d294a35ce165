import { staysWithNames } from '../../records/stays.js';
import { knowsOfTheApp } from './residentNotices.js';

/** The stays under way or ahead whose resident can be told something. */
export const runningStays = ({ db, today }) =>
  staysWithNames(db)
    .where('stays.closedAt', 'is', null)
    .where('stays.end', '>=', today)
    .where('stays.userId', 'is not', null)
    .where('users.deactivatedAt', 'is', null)
    .where(knowsOfTheApp);

/** Those of them whose resident has the door code today. */
export const currentStays = (call) => runningStays(call).where('stays.start', '<=', call.today);
