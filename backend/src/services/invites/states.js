import { inviteStatus } from './inviting.js';

function stateOf(person, invite, now) {
  if (person.deactivatedAt) return 'deactivated';
  if (person.activatedAt) return 'accepted';
  if (!invite?.mailId) return 'held_back';
  // Also a mail that is still being tried: whoever waits for the person should know.
  if (invite.lastError) return 'mail_failed';
  return inviteStatus(invite, now);
}

/** Adds `inviteId` and `inviteState` to people, who need `id`, `activatedAt` and `deactivatedAt`. */
export async function withInvites({ db, now }, people) {
  const waiting = people.filter(({ activatedAt }) => !activatedAt).map(({ id }) => id);
  const invites = await db
    .selectFrom('invites')
    .leftJoin('mails', 'mails.id', 'invites.mailId')
    .select(['invites.id', 'invites.userId', 'mailId', 'expiresAt', 'mails.lastError'])
    .where('invites.userId', 'in', waiting)
    .orderBy((eb) => eb('mailId', 'is not', null))
    .orderBy('expiresAt')
    .execute();
  const latest = new Map(invites.map((invite) => [invite.userId, invite]));
  return people.map((person) => ({
    ...person,
    inviteId: latest.get(person.id)?.id ?? null,
    inviteState: stateOf(person, latest.get(person.id), now),
  }));
}
