import { visiblePeople } from '../../policies/people.js';
import { inviteStatus, stillApplies } from './invites.js';

function stateOf(person, invite, now) {
  if (person.deactivatedAt) return 'deactivated';
  if (person.activatedAt) return 'accepted';
  if (invite?.visibleId && !invite.email) return 'no_address';
  if (!invite?.mailId) return !invite || invite.applies ? 'held_back' : 'expired';
  // Also a mail that is still being tried: whoever waits for the person should know.
  if (invite.lastError) return 'mail_failed';
  return inviteStatus(invite, now);
}

/**
 * Adds `inviteState` to people, who need `id`, `activatedAt` and `deactivatedAt`. An invite that still waits, and
 * that the user may act on, also gives its `inviteId` and `inviteEmail`.
 */
export async function withInvites(call, people) {
  const { db, now, user } = call;
  const waiting = people.filter(({ activatedAt }) => !activatedAt).map(({ id }) => id);
  const invites = await db
    .selectFrom('invites')
    .leftJoin('mails', 'mails.id', 'invites.mailId')
    .leftJoin('users', (join) => join.onRef('users.id', '=', 'invites.userId').on(visiblePeople(user)))
    .select(['invites.id', 'invites.userId', 'mailId', 'expiresAt', 'mails.lastError', 'users.email'])
    .select((eb) => ['users.id as visibleId', stillApplies(call)(eb).as('applies')])
    .where('invites.userId', 'in', waiting)
    .orderBy((eb) => eb('mailId', 'is not', null))
    .orderBy('expiresAt')
    .execute();
  const latest = new Map(invites.map((invite) => [invite.userId, invite]));
  return people.map((person) => {
    const invite = latest.get(person.id);
    return {
      ...person,
      inviteState: stateOf(person, invite, now),
      inviteId: invite?.visibleId ? invite.id : null,
      inviteEmail: invite?.email ?? null,
    };
  });
}
