import { fold } from '@tenant-housing/common/text/fold';
import { newId } from '../../database/rows.js';
import { Refusal } from '../../errors.js';

/** Why `inviter` cannot invite this known person, as a refusal's code; null when they can. */
export function obstacleToInviting(inviter, person, { withRoom }) {
  if (inviter?.role === 'company' && (person.companyId !== inviter.companyId || person.deactivatedAt)) {
    return 'ask_operator';
  }
  if (person.deactivatedAt) return 'person_deactivated';
  return (withRoom || inviter?.role === 'company') && person.role !== 'resident' ? 'not_a_resident' : null;
}

/**
 * The person with this address, created if new. A known person keeps their name, role and company, and is
 * locked, so that they are not erased or given another address meanwhile.
 */
export async function personToInvite({ db, now, user }, { name, email, language, role, companyId }, options) {
  const person = await db
    .insertInto('users')
    .values({
      id: newId(),
      name,
      searchText: fold(name),
      email,
      language,
      role,
      companyId,
      inboxReadAt: '',
      createdAt: now,
    })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returningAll()
    .executeTakeFirst();

  const obstacle = obstacleToInviting(user, person, options);
  if (obstacle) throw new Refusal(obstacle);
  return person;
}
