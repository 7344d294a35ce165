import { ROLES } from '@tenant-housing/common/rules/limits';

/** Makes the routes that these roles may open. `more` holds any `parse`, `options` or `useBadge`. */
export const forRoles =
  (...roles) =>
  (name, path, getComponent, more) => ({ name, path, roles, getComponent, ...more });

export const forEveryone = forRoles(...ROLES);
export const forResidents = forRoles('resident');
export const forContactsAndStaff = forRoles('company', 'staff');
export const forStaff = forRoles('staff');
