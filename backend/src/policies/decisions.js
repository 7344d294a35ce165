import { nothing } from './byRole.js';

/** Contacts who can act: they have signed in, and are not deactivated. */
export const activeContacts = (db) =>
  db
    .selectFrom('users as contact')
    .where('contact.role', '=', 'company')
    .where('contact.activatedAt', 'is not', null)
    .where('contact.deactivatedAt', 'is', null);

/** The cases that the user decides: a company its own, and staff those with no company or no active contact. */
export const decidableCases = (user) => (eb) => {
  if (user.role === 'company') return eb('cases.companyId', '=', user.companyId);
  if (user.role !== 'staff') return nothing(eb);
  const contacts = activeContacts(eb)
    .select('contact.id')
    .whereRef('contact.companyId', '=', 'cases.companyId');
  return eb.not(eb.exists(contacts));
};
