// Which entry goes next. Entries are oldest first, and are `waiting`, need `attention` or are `sent`.
import { KINDS } from './kinds.js';

const subjectOf = ({ kind, payload }) => KINDS[kind].subject?.(payload);
const isWithin = (inner, outer) => `${inner}/`.startsWith(`${outer}/`);

function areRelated(one, other) {
  const [a, b] = [subjectOf(one), subjectOf(other)];
  return Boolean(a && b) && (isWithin(a, b) || isWithin(b, a));
}

export const isUnsent = (entry) => entry.state !== 'sent';

export const isUrgent = ({ kind, payload }) => KINDS[kind].isUrgent?.(payload) ?? false;

/** The entries that cannot go because they depend, directly or not, on one that needs attention. */
export function heldBack(entries) {
  const stuck = [];
  for (const entry of entries.filter(isUnsent)) {
    if (entry.state === 'attention' || stuck.some((earlier) => areRelated(earlier, entry))) stuck.push(entry);
  }
  return stuck.filter((entry) => entry.state === 'waiting');
}

/** The earlier entry that must go before this one can, if there is one. */
export function waitsFor(entry, entries) {
  const held = heldBack(entries);
  const isStuck = (other) => other.state === 'attention' || held.includes(other);
  const ahead = held.includes(entry)
    ? entries.find((other) => isStuck(other) && areRelated(other, entry))
    : entries.find((other) => isUnsent(other) && !isStuck(other) && isUrgent(other) === isUrgent(entry));
  return ahead === entry ? undefined : ahead;
}

export function firstInLine(entries) {
  const held = heldBack(entries);
  return entries.find((entry) => entry.state === 'waiting' && !held.includes(entry));
}

/** The entry that `newer` makes needless. One that may have reached the server must still get its echo. */
export function replacedBy(newer, entries) {
  if (!KINDS[newer.kind].replaces) return undefined;
  const last = entries.filter((entry) => isUnsent(entry) && areRelated(entry, newer)).at(-1);
  return last?.kind === newer.kind && !last.mayBeStored ? last : undefined;
}
