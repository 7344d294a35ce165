import { isSameValue } from '@tenant-housing/common/rules/edits';
import { useCheckedForm } from './useCheckedForm';
import { useDraft } from './useDraft';

/** What was added to a draft while `sent` was on its way, if anything. */
function addedSince(sent, changes) {
  const rest = (value, before) =>
    typeof value === 'string' && before && value.startsWith(before) ? value.slice(before.length) : value;
  const added = Object.entries(changes)
    .filter(([name, value]) => value !== sent[name])
    .map(([name, value]) => [name, rest(value, sent[name])]);
  return added.length > 0 ? Object.fromEntries(added) : undefined;
}

/**
 * A form for something new, over one of the schemas that the server parses with. Its draft holds only what the
 * user changed, so `initial` may arrive late. `pinned` are initial values that the first change puts in the draft
 * too. One that `staysOpen` keeps what is typed while it is being sent. `check(values)` can take a schema's place.
 */
export function useForm({ schema, check, initial, pinned, staysOpen, draftKey }) {
  const [changes, setChanges] = useDraft(draftKey, {});
  const blank = { ...initial, ...pinned };
  return useCheckedForm(schema, {
    check,
    key: draftKey,
    values: { ...blank, ...changes },
    exists: Object.keys(changes).length > 0,
    isChanged: Object.keys(changes).some((name) => !isSameValue(changes[name], blank[name])),
    set: (changed) => setChanges((current) => ({ ...pinned, ...current, ...changed })),
    clear: (sent) => setChanges((current) => (sent && staysOpen ? addedSince(sent, current) : undefined)),
  });
}
