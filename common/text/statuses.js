/**
 * A status as said of `subject`, a type of case or 'stay'. Where subjects of unlike gender share a status,
 * `status.of` holds the forms that differ from the usual word.
 */
export const statusText = (t, subject, status) =>
  t(`status.of.${subject}.${status}`, { defaults: [{ scope: `status.${status}` }] });

/** A case's status, or the reason for it where it has one: "Already reported" rather than "Resolved". */
export const caseStatusText = (t, { type, status, reason }) =>
  reason ? t(`inbox.events.${reason}`) : statusText(t, type, status);
