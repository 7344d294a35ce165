const everything = (eb) => eb.lit(true);
export const nothing = (eb) => eb.lit(false);

/**
 * Makes a policy, which turns a user into a query filter: `query.where(visibleRooms(user))`.
 * Staff see everything; a role without a rule sees nothing.
 */
export const byRole = (rules) => (user) => (eb) =>
  user.role === 'staff' ? everything(eb) : (rules[user.role] ?? nothing)(eb, user);
