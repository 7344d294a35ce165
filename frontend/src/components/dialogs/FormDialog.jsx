import { useText } from '../../contexts/LanguageContext';
import { Button } from '../controls/Button';
import { Dialog } from './Dialog';
import { ErrorBanner } from '../feedback/ErrorBanner';
import { showToast } from '../feedback/showToast';

/** Sends `form` with `send`, says any `done`, and closes. `extra` is added to what the form holds. */
export async function submitAndClose({ form, send, done, onClose }, extra) {
  if (!(await form.submit((input) => send({ ...input, ...extra })))) return;
  if (done) showToast(done);
  onClose();
}

/** A dialog around one form. With `explainsError`, its children show the refusal. */
export function FormDialog({ title, submitLabel, danger, explainsError, children, ...submission }) {
  const { t } = useText();
  const { form, onClose } = submission;
  const submit = () => submitAndClose(submission);
  return (
    <Dialog
      visible
      title={title}
      onClose={onClose}
      onSubmit={submit}
      footer={
        <>
          {!explainsError && <ErrorBanner error={form.error} />}
          <Button
            size="large"
            variant={danger ? 'danger' : 'primary'}
            label={submitLabel ?? t('ui.save')}
            busy={form.isSubmitting}
            onPress={submit}
          />
        </>
      }
    >
      {children}
    </Dialog>
  );
}
