import { updateRow } from '../../database/rows.js';
import { Refusal } from '../../errors.js';
import { queueMail } from '../../mail/queue.js';
import { refuseStaleEdit } from '../../records/edits.js';
import { endAllSessions } from '../../services/auth/sessions.js';
import { announcePerson } from '../../services/people/announcing.js';
import { issueAfresh, lockWaitingInvite, waitingInvites } from '../invites/resendInvite.js';

/** Whoever reads the new address gets the person's door codes, so a contact must be in charge of all their stays. */
async function refuseUnlessInCharge({ db, user }, person) {
  if (user.role === 'staff') return;
  if (person.activatedAt || person.role !== 'resident') throw new Refusal('forbidden');
  const stays = await db.selectFrom('stays').select('companyId').where('userId', '=', person.id).execute();
  if (stays.some(({ companyId }) => companyId !== user.companyId)) throw new Refusal('ask_operator');
}

async function refuseKnownAddress({ db, user }, email) {
  const owner = await db
    .selectFrom('users')
    .select('companyId')
    .where('email', '=', email)
    .executeTakeFirst();
  if (!owner) return;
  throw new Refusal(
    user.role === 'staff' || owner.companyId === user.companyId ? 'address_in_use' : 'ask_operator',
  );
}

async function tellBothAddresses(call, person, email) {
  const notice = { text: 'stays.notices.addressChanged', params: { email } };
  await queueMail(call, person.id, [{ ...notice, to: person.email }]);
  await queueMail(call, person.id, [{ ...notice, link: `/sign-in?email=${encodeURIComponent(email)}` }]);
}

/** An invite that was held back stays so. One that only lacked an address goes out now. */
async function redirectInvite(call, person) {
  const invites = await waitingInvites(call.db)
    .where('invites.userId', '=', person.id)
    .orderBy('expiresAt')
    .execute();
  const invite = invites.findLast(({ mailId }) => mailId || !person.email);
  if (invite) await issueAfresh(call, invite);
}

async function keepFormerAddress({ db }, { id, email }) {
  const stored = await db.selectFrom('users').select('formerEmails').where('id', '=', id).executeTakeFirst();
  const formerEmails = JSON.stringify([...new Set([...JSON.parse(stored.formerEmails), email])]);
  await updateRow(db, 'users', id, { formerEmails });
}

/** Gives a locked person their first address, or another. */
export async function changeAddress(call, person, email) {
  await refuseUnlessInCharge(call, person);
  await refuseKnownAddress(call, email);
  if (person.email) await keepFormerAddress(call, person);
  await updateRow(call.db, 'users', person.id, { email, wrongCodes: 0, pushToken: null });
  // A code that went to the old address must not open the account.
  await endAllSessions(call, person.id);
  await (person.activatedAt ? tellBothAddresses(call, person, email) : redirectInvite(call, person));
  announcePerson(call, person);
}

export async function correctInviteAddress(call, { id, email, base }) {
  const invite = await lockWaitingInvite(call, id);
  refuseStaleEdit(invite, { email, base });
  const person = { ...invite, id: invite.userId };
  await (email === person.email ? redirectInvite(call, person) : changeAddress(call, person, email));
  return id;
}
