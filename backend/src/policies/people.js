import { byRole } from './byRole.js';

export const visiblePeople = byRole({
  company: (eb, user) => eb('users.companyId', '=', user.companyId),
  resident: (eb, user) => eb('users.id', '=', user.id),
});

/** Whose messages and signatures the user may see. Contacts see nobody's. */
export const confidants = byRole({ resident: (eb, user) => eb('users.id', '=', user.id) });
