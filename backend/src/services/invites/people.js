import { fold } from '@tenant-housing/common/text/fold';
import { newId, updateRow } from '../../database/rows.js';
import { Refusal } from '../../errors.js';

export const phoneColumns = (phone) => ({
  phone: phone || null,
  phoneDigits: phone?.replace(/\D/g, '') || null,
});

/** Why `inviter` cannot invite this known person in this role, as a refusal's code; null when they can. */
export function obstacleToInviting(inviter, person, { role = 'resident', companyId, roomId } = {}) {
  if (inviter?.role === 'company' && (person.companyId !== inviter.companyId || person.deactivatedAt)) {
    return 'ask_operator';
  }
  if (person.deactivatedAt) return 'person_deactivated';
  if ((roomId || role === 'resident') && person.role !== 'resident') return 'not_a_resident';
  if (person.role !== role) return 'other_role';
  return role === 'company' && person.companyId !== companyId ? 'other_company' : null;
}

/**
 * The person with this address, created if new. A known person keeps their name, role and company, and is
 * locked, so that they are not erased or given another address meanwhile.
 */
export async function personToInvite({ db, now, user }, invite) {
  const { name, email = null, phone, language, role, companyId } = invite;
  const person = await db
    .insertInto('users')
    .values({
      id: newId(),
      name,
      searchText: fold(name),
      email,
      ...phoneColumns(phone),
      language,
      role,
      companyId,
      inboxReadAt: '',
      createdAt: now,
    })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returningAll()
    .executeTakeFirst();

  const obstacle = obstacleToInviting(user, person, invite);
  if (obstacle) throw new Refusal(obstacle);
  // Under another name the number may be someone else's.
  if (phone && phone !== person.phone && fold(name) === person.searchText) {
    await updateRow(db, 'users', person.id, phoneColumns(phone));
  }
  return person;
}
