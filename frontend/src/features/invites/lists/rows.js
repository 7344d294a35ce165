// What the screens need to know of a preview's rows.

const isMissingDate = ({ field, code }) => code === 'required' && ['start', 'end'].includes(field);

/** Its errors, but for the dates that the whole list is about to get. */
export const faultsOf = (row, { sharesDates }) =>
  row.errors.filter((error) => !(sharesDates && isMissingDate(error)));

export const isReady = (row) => row.action !== null && row.action !== 'unchanged';

// A row with a tick box keeps its place when it is ticked.
function rankOf({ action, conflict, storedName }) {
  if (conflict || storedName) return 1;
  return { changed: 0, unchanged: 3 }[action] ?? 2;
}

export const changesFirst = (rows) =>
  [...rows].sort((one, other) => rankOf(one) - rankOf(other) || one.line - other.line);

/** A correction belongs to a line as it was read, so it never lands on another person when the list changes. */
export const correctionKey = (given) => JSON.stringify(given);

/** A correction of null leaves its line out. */
export const applyCorrections = (rows, corrections, ticks) =>
  rows.flatMap((given) => {
    const key = correctionKey(given);
    return corrections[key] === null ? [] : [{ ...given, ...corrections[key], ...ticks[key] }];
  });

/** The sound rows, each held to the room and the action that was shown. */
export const toConfirmed = (rows) =>
  rows.filter(({ action }) => action).map(({ given, roomId, action }) => ({ ...given, roomId, action }));
