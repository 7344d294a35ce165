/**
 * A status as said of `subject`, a type of case or 'stay'. Where subjects of unlike gender share a status,
 * `status.of` holds the forms that differ from the usual word.
 */
export const statusText = (t, subject, status) =>
  t(`status.of.${subject}.${status}`, { defaults: [{ scope: `status.${status}` }] });
