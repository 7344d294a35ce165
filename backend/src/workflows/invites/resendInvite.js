import { inTurns } from '../../database/inTurns.js';
import { lockRows, updateRow } from '../../database/rows.js';
import { Refusal } from '../../errors.js';
import { visiblePeople } from '../../policies/people.js';
import { ofCompany } from '../../records/companies.js';
import { announceInvite } from '../../services/people/announcing.js';
import { stayParams } from '../../services/stays/residentNotices.js';
import {
  inviteExpiry,
  loadInvite,
  mailInvite,
  staysLeftTo,
  stillApplies,
} from '../../services/invites/invites.js';

/** Starts the invite's 14 days again and mails it, in place of any mail that never got through. */
export async function issueAfresh(call, { id, userId, email, companyId, mailId }) {
  await call.db.deleteFrom('mails').where('id', '=', mailId).where('status', '!=', 'sent').execute();
  const stay = await staysLeftTo(call, userId).executeTakeFirst();
  await updateRow(call.db, 'invites', id, {
    mailId: await mailInvite(call, { id: userId, email }, stay && stayParams(stay)),
    expiresAt: inviteExpiry(call.now),
  });
  announceInvite(call, { id: userId, companyId });
}

/** The lock keeps the person from signing in between the check and the change. */
export async function lockWaitingInvite(call, id) {
  await lockRows(call.db, 'users', call.db.selectFrom('invites').select('userId').where('id', '=', id));
  const invite = await loadInvite(call, id);
  if (call.user.role === 'company' && invite.role !== 'resident') throw new Refusal('forbidden');
  if (invite.activatedAt) throw new Refusal('invite_accepted');
  if (invite.deactivatedAt) throw new Refusal('person_deactivated');
  return invite;
}

export async function resendInvite(call, { id }) {
  const invite = await lockWaitingInvite(call, id);
  if (!invite.email) throw new Refusal('no_address');
  await issueAfresh(call, invite);
  return id;
}

/** The invites of people who have an address and have yet to sign in. */
export const waitingInvites = (db) =>
  db
    .selectFrom('invites')
    .innerJoin('users', 'users.id', 'invites.userId')
    .select(['invites.id', 'invites.userId', 'mailId', 'expiresAt', 'email', 'users.companyId'])
    .where('email', 'is not', null)
    .where('activatedAt', 'is', null)
    .where('deactivatedAt', 'is', null);

export async function resendInvites(call, { inviteIds }) {
  const { db, user } = call;
  const asked = (invites) => invites.where('invites.id', 'in', inviteIds).where(visiblePeople(user));
  const people = await asked(db.selectFrom('invites').innerJoin('users', 'users.id', 'invites.userId'))
    .select(['users.id', 'users.role'])
    .execute();
  if (people.length < new Set(inviteIds).size) throw new Refusal('not_found');
  if (user.role === 'company' && people.some(({ role }) => role !== 'resident'))
    throw new Refusal('forbidden');

  const userIds = people.map(({ id }) => id);
  await lockRows(db, 'users', userIds);
  const invites = await asked(waitingInvites(db)).where('mailId', 'is not', null).execute();
  await inTurns(invites, (invite) => issueAfresh(call, invite));
}

/** One invite to each person who has never been mailed one, if it still applies. */
export async function sendHeldInvites(call, { companyId }) {
  const invites = await waitingInvites(call.db)
    .$if(Boolean(companyId), (all) => all.where(ofCompany('users.companyId', companyId)))
    .where((eb) => eb('mailId', 'is not', null).or(stillApplies(call)(eb)))
    .orderBy((eb) => eb('mailId', 'is not', null))
    .execute();
  const onePerPerson = new Map(invites.map((invite) => [invite.userId, invite]));
  const held = [...onePerPerson.values()].filter(({ mailId }) => !mailId);
  await inTurns(held, (invite) => issueAfresh(call, invite));
}
