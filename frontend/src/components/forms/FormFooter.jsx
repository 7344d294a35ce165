import { Button } from '../controls/Button';
import { ErrorBanner } from '../feedback/ErrorBanner';
import { showToast } from '../feedback/showToast';

/** Sends `form` with `send`, says any `done`, and closes. `extra` is added to what the form holds. */
export async function submitAndClose({ form, send, done, onClose }, extra) {
  if (!(await form.submit((input, all) => send({ ...input, ...extra }, all)))) return;
  if (done) showToast(done);
  onClose();
}

/** A form's main button, under the reason why it last failed. Further props are the button's. */
export function FormFooter({ form, send, done, onClose, error = form.error, ...button }) {
  const submit = () => submitAndClose({ form, send, done, onClose });
  return (
    <>
      <ErrorBanner error={error} />
      <Button size="large" busy={form.isSubmitting} onPress={submit} {...button} />
    </>
  );
}
