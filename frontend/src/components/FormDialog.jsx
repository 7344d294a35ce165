import { useText } from '../contexts/LanguageContext';
import { Banner } from './Banner';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { showToast } from './Toasts';

/** Sends `form` with `send`, then says `done` and closes. `extra` is added to what the form holds. */
export async function submitAndClose({ form, send, done, onClose }, extra) {
  if (!(await form.submit((input) => send({ ...input, ...extra })))) return;
  showToast(done);
  onClose();
}

/** A dialog around one form. With `explainsError`, its children show the refusal. */
export function FormDialog({ title, submitLabel, danger, explainsError, children, ...submission }) {
  const { t, errorText } = useText();
  const { form, onClose } = submission;
  return (
    <Dialog
      visible
      title={title}
      onClose={onClose}
      footer={
        <>
          {form.error && !explainsError && <Banner tone="red" message={errorText(form.error)} />}
          <Button
            size="large"
            variant={danger ? 'danger' : 'primary'}
            label={submitLabel ?? t('ui.save')}
            busy={form.isSubmitting}
            onPress={() => submitAndClose(submission)}
          />
        </>
      }
    >
      {children}
    </Dialog>
  );
}
