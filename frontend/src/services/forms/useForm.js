import { useRef, useState } from 'react';
import { checkForm } from '../../utils/checkForm';
import { useDraft } from './useDraft';

/**
 * A form over one of the schemas that the server parses with. Its draft holds only what the user changed, so
 * `initial` may arrive late. Problems show from the first submit on, and go as they are put right.
 */
export function useForm({ schema, initial, draftKey }) {
  const [changes, setChanges, clearChanges] = useDraft(draftKey, {});
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [failure, setFailure] = useState(null);
  // Sending now would leave behind a photo that is still being shrunk.
  const [isAddingPhoto, setIsAddingPhoto] = useState(false);
  const isBusy = useRef(false);

  const values = { ...initial, ...changes };
  const problems = { ...failure?.fields, ...(wasSubmitted && checkForm(schema, values).fields) };

  function set(changed) {
    setFailure(null);
    return setChanges((current) => ({ ...current, ...changed }));
  }

  function reset() {
    setWasSubmitted(false);
    setFailure(null);
    return clearChanges();
  }

  /** Checks the form and hands its value to `send`. The draft goes only when that succeeds. */
  async function submit(send) {
    if (isAddingPhoto) return false;
    const { value, fields } = checkForm(schema, values);
    setWasSubmitted(true);
    if (fields || isBusy.current) return false;
    isBusy.current = true;
    setIsSubmitting(true);
    setFailure(null);
    try {
      await send(value);
      await reset();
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
    isSubmitting: isSubmitting || isAddingPhoto,
    isChanged: Object.keys(changes).length > 0,
    field,
    photoField: (name) => ({
      ...field(name),
      onBusyChange: setIsAddingPhoto,
      owner: draftKey && `${draftKey}.${name}`,
    }),
    set,
    submit,
    reset,
  };
}
