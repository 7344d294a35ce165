import { isSameValue } from '@tenant-housing/common/rules/edits';
import { useState } from 'react';
import { useCheckedForm } from './useCheckedForm';
import { useDraft } from './useDraft';

const UNTOUCHED = { changes: {}, base: {} };

// An emptied field is null, since JSON would leave out undefined.
const pick = (values, names) => Object.fromEntries(names.map((name) => [name, values[name] ?? null]));
const without = (values, name) =>
  pick(
    values,
    Object.keys(values).filter((other) => other !== name),
  );

/**
 * A form that edits the record `stored`, which may arrive late. Untouched fields follow the record. `submit(send)`
 * calls `send(difference, all)`, where `difference` holds the changed fields and their `base`, or nothing at all
 * when no field differs. A field that someone else changed meanwhile then shows both values, and the user either
 * takes theirs or saves again.
 */
export function useEditForm({ schema, stored, draftKey }) {
  const key = draftKey && `edit:${draftKey}`;
  const [draft, setDraft, clearDraft] = useDraft(key, UNTOUCHED);
  const [theirs, setTheirs] = useState({});

  const values = { ...stored, ...draft.changes };
  const differing = Object.keys(draft.changes).filter(
    (name) => name in theirs || !isSameValue(values[name], stored?.[name]),
  );

  const form = useCheckedForm(schema, {
    key,
    values,
    exists: draft !== UNTOUCHED,
    isChanged: differing.length > 0,
    set: (changed) =>
      setDraft(({ changes, base }) => ({
        changes: { ...changes, ...pick(changed, Object.keys(changed)) },
        base: { ...pick(values, Object.keys(changed)), ...base },
      })),
    clear() {
      setTheirs({});
      return clearDraft();
    },
  });

  const submit = (send) =>
    form.submit(async (all) => {
      if (differing.length === 0) return;
      try {
        await send({ ...pick(all, differing), base: pick({ ...draft.base, ...theirs }, differing) }, all);
      } catch (error) {
        if (error.code === 'changed_meanwhile') {
          const found = Object.entries(error.fields).map(([name, { current }]) => [name, current]);
          setTheirs({ ...theirs, ...Object.fromEntries(found) });
        }
        throw error;
      }
    });

  function takeTheirs(name) {
    form.clearError();
    setTheirs(without(theirs, name));
    setDraft(({ changes, base }) => ({ changes: without(changes, name), base: without(base, name) }));
  }

  const withConflict = (propsOf) => (name) => {
    const props = propsOf(name);
    const isInvalid = props.problem && props.problem.code !== 'changed_meanwhile';
    if (isInvalid || !(name in theirs)) return props;
    return {
      ...props,
      problem: { code: 'changed_meanwhile', current: theirs[name], take: () => takeTheirs(name) },
    };
  };

  return {
    ...form,
    isEdit: true,
    submit,
    field: withConflict(form.field),
    photoField: withConflict(form.photoField),
  };
}
