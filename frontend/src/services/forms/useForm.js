import { useCheckedForm } from './useCheckedForm';
import { useDraft } from './useDraft';

/**
 * A form for something new, over one of the schemas that the server parses with. Its draft holds only what the
 * user changed, so `initial` may arrive late.
 */
export function useForm({ schema, initial, draftKey }) {
  const [changes, setChanges, clear] = useDraft(draftKey, {});
  const exists = Object.keys(changes).length > 0;
  return useCheckedForm(schema, {
    key: draftKey,
    values: { ...initial, ...changes },
    exists,
    isChanged: exists,
    set: (changed) => setChanges((current) => ({ ...current, ...changed })),
    clear,
  });
}
