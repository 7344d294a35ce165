import { nothing } from './byRole.js';

/** Contacts who can act: they have signed in, and are not deactivated. */
export const activeContacts = (db) =>
  db
    .selectFrom('users as contact')
    .where('contact.role', '=', 'company')
    .where('contact.activatedAt', 'is not', null)
    .where('contact.deactivatedAt', 'is', null);

/** A filter for a query on `cases`: its company has a contact who can act. */
export const companyDecides = (eb) =>
  eb.exists(activeContacts(eb).select('contact.id').whereRef('contact.companyId', '=', 'cases.companyId'));

/** The cases that the user decides: a company its own, and staff those with no company or no active contact. */
export const decidableCases = (user) => (eb) => {
  if (user.role === 'company') return eb('cases.companyId', '=', user.companyId);
  if (user.role !== 'staff') return nothing(eb);
  return eb.not(companyDecides(eb));
};

export async function mayDecide({ db, user }, record) {
  const own = db.selectFrom('cases').select('id').where('id', '=', record.id).where(decidableCases(user));
  return Boolean(await own.executeTakeFirst());
}
