import { useRef, useState } from 'react';
import { checkForm } from '../../utils/checkForm';

/**
 * What both kinds of form share: checking, sending and the props of each field. `draft` holds the `values`, and
 * has `set`, `clear`, `exists`, `isChanged` and its `key`. Problems show from the first submit on, and go as they are put right.
 */
export function useCheckedForm(schema, draft) {
  const { values, isChanged, check = (held) => checkForm(schema, held) } = draft;
  const [hadDraft, setHadDraft] = useState(draft.exists);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [failure, setFailure] = useState(null);
  // Sending now would leave behind a photo that is still being shrunk.
  const [isAddingPhoto, setIsAddingPhoto] = useState(false);
  const isBusy = useRef(false);

  const problems = { ...failure?.fields, ...(wasSubmitted && check(values).fields) };

  function set(changed) {
    setFailure(null);
    return draft.set(changed);
  }

  function startOver(sent) {
    setHadDraft(false);
    setWasSubmitted(false);
    setFailure(null);
    return draft.clear(sent);
  }

  /** Checks the form and hands its value to `send`. The draft goes only when that succeeds. */
  async function submit(send) {
    if (isAddingPhoto) return false;
    const { value, fields } = check(values);
    setWasSubmitted(true);
    if (fields || isBusy.current) return false;
    isBusy.current = true;
    setIsSubmitting(true);
    setFailure(null);
    try {
      await send(value);
      await startOver(values);
      return true;
    } catch (error) {
      setFailure(error);
      return false;
    } finally {
      isBusy.current = false;
      setIsSubmitting(false);
    }
  }

  const field = (name) => ({
    value: values[name],
    onChange: (value) => set({ [name]: value }),
    problem: problems[name] ?? Object.entries(problems).find(([path]) => path.startsWith(`${name}.`))?.[1],
  });

  return {
    values,
    problems,
    /** Why the last submit failed, when that was not the form's own check. */
    error: failure,
    /** For the banner of a long form, whose field at fault may have scrolled out of sight. */
    errorOrProblems: failure ?? (Object.keys(problems).length > 0 && { code: 'invalid_input' }),
    clearError: () => setFailure(null),
    isSubmitting: isSubmitting || isAddingPhoto,
    isChanged,
    /** It holds what was typed on an earlier visit. */
    isRestored: isChanged && hadDraft,
    field,
    photoField: (name) => ({
      ...field(name),
      onBusyChange: setIsAddingPhoto,
      owner: draft.key && `${draft.key}.${name}`,
    }),
    set,
    submit,
    reset: () => startOver(),
  };
}
