import { isSameValue } from '@tenant-housing/common/rules/edits';
import { Refusal } from '../errors.js';

/**
 * Refuses an edit of fields that no longer hold what its `base` says, unless they already hold what it asks for.
 * The refusal quotes their present values, so `record` must be as the caller may see it, and its row locked.
 */
export function refuseStaleEdit(record, { base = {}, ...changes }) {
  const isStale = (field) =>
    Object.hasOwn(base, field) &&
    Object.hasOwn(record, field) &&
    !isSameValue(record[field], base[field]) &&
    !isSameValue(record[field], changes[field]);
  const problems = Object.keys(changes)
    .filter(isStale)
    .map((field) => [field, { code: 'changed_meanwhile', current: record[field] ?? null }]);
  if (problems.length > 0) throw new Refusal('changed_meanwhile', undefined, Object.fromEntries(problems));
}
