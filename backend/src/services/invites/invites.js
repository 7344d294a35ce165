import { DAY, later } from '@tenant-housing/common/rules/dates';
import { INVITE_DAYS } from '@tenant-housing/common/rules/limits';
import { found } from '../../errors.js';
import { queueMail } from '../../mail/queue.js';
import { visiblePeople } from '../../policies/people.js';
import { staysWithNames } from '../../records/stays.js';

export const inviteExpiry = (now) => later(now, INVITE_DAYS * DAY);

export function inviteStatus({ activatedAt, expiresAt }, now) {
  if (activatedAt) return 'accepted';
  return expiresAt > now ? 'pending' : 'expired';
}

/** A person's stays that have neither closed nor ended, the earliest first. */
export const staysLeftTo = ({ db, today }, userId) =>
  staysWithNames(db)
    .where('userId', '=', userId)
    .where('closedAt', 'is', null)
    .where('end', '>=', today)
    .orderBy('start');

/** A filter on `invites`. One to a room has lost its point when the person has no stay left. */
export const stillApplies = (call) => (eb) =>
  eb('invites.stayId', 'is', null).or(eb.exists(staysLeftTo(call, eb.ref('invites.userId'))));

/** `booking` is `{ room, property, start, end }`, or nothing for an invite without a room. */
export function mailInvite(call, person, booking) {
  const link = `/sign-in?email=${encodeURIComponent(person.email)}`;
  return queueMail(call, person.id, [
    { text: booking ? 'mail.inviteToRoom' : 'mail.invite', params: booking, link, advice: 'install.inMail' },
  ]);
}

/** What became of the invite's mail. */
function deliveryOf({ email, activatedAt, mailId }, { smtpUrl }) {
  if (!email) return 'no_address';
  if (activatedAt) return 'not_needed';
  if (!mailId) return 'held_back';
  return smtpUrl ? 'sending' : 'no_mail_server';
}

export async function loadInvite({ db, user, now, settings }, id) {
  const invite = await db
    .selectFrom('invites')
    .innerJoin('users', 'users.id', 'invites.userId')
    .selectAll('invites')
    .select(['name', 'email', 'phone', 'language', 'role', 'companyId', 'activatedAt', 'deactivatedAt'])
    .where('invites.id', '=', id)
    .where(visiblePeople(user))
    .executeTakeFirst();
  return { ...found(invite), status: inviteStatus(invite, now), delivery: deliveryOf(invite, settings) };
}

export const loadInviteOfStay = (call, { id, userId }) =>
  loadInvite(
    call,
    call.db.selectFrom('invites').select('id').where('userId', '=', userId).where('stayId', '=', id),
  );
