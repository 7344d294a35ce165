import { Refusal } from '../../errors.js';
import { notify } from '../../events/notices.js';
import { issueHandedCode } from '../../services/auth/codes.js';
import { inviteExpiry } from '../../services/invites/invites.js';
import { announceInvite } from '../../services/people/announcing.js';
import { lockPerson } from './changePerson.js';

/** A sign-in code for someone whose mail does not arrive. It renews their invite, and they are told of it. */
export async function handOverCode(call, { id }) {
  const person = await lockPerson(call, id);
  if (person.deactivatedAt) throw new Refusal('person_deactivated');
  if (!person.email) throw new Refusal('no_address');

  await call.db
    .updateTable('invites')
    .set({ expiresAt: inviteExpiry(call.now) })
    .where('userId', '=', id)
    .execute();
  await notify(call, id, {
    text: 'admin.notices.codeIssued',
    params: { name: call.user.name },
    link: '/settings',
    mail: true,
  });
  announceInvite(call, person);
  return issueHandedCode(call, id);
}
