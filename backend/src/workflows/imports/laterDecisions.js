// A list has no date of writing, so it never overrules a person, nor goes back to dates that a stay has left behind.
import { overlaps } from '@tenant-housing/common/rules/stays';

const formerPeriodsOf = (stay) =>
  stay.history
    .filter((change) => change.stay === stay && change.oldStart)
    .map(({ oldStart, oldEnd }) => ({ start: oldStart, end: oldEnd }));

/** Whether the row tells of this stay as it once was. A row that begins later is someone coming back. */
export function onceCovered(stay, entry) {
  const isCancelled = stay.closeReason === 'cancelled';
  return [stay, ...formerPeriodsOf(stay)].some(
    (period) => overlaps(period, entry) && (isCancelled || entry.start <= period.start),
  );
}

export const lastDecisionOn = (stay) => stay.history.findLast(({ kind }) => kind !== 'project');

/** What `field` of the booking was before this change, if the change moved it. `edge` is the stay that now has it. */
function formerDay(change, field, edge) {
  const { kind, stay } = change;
  if (change.reason === 'cancelled') {
    const reachedFurther = field === 'start' ? stay.start < edge.start : stay.end > edge.end;
    return reachedFurther ? stay[field] : undefined;
  }
  if (['moved', 'swapped'].includes(kind) && stay !== edge) return undefined;
  const former = field === 'start' ? change.oldStart : change.oldEnd;
  return former === change[field] ? undefined : former;
}

/** The change that the entry's `start` or `end` would undo on this stay, if any. */
export function decisionAgainst(entry, field, edge) {
  if (entry[field] === edge[field]) return undefined;
  const changes = edge.history.filter((change) => formerDay(change, field, edge));
  const isOutdated = changes.some((change) => formerDay(change, field, edge) === entry[field]);
  return isOutdated || !changes.at(-1)?.fromList ? changes.at(-1) : undefined;
}

/** Notes who did what, and what is `listed` against it. Returns whether the user has chosen the row all the same. */
export function overrules(entry, listed, decision) {
  entry.conflict = { ...entry.conflict, ...listed };
  entry.decision ??= decision && { event: decision.event, byName: decision.byName, at: decision.at };
  return Boolean(entry.given.overrules);
}
