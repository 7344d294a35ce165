import { useState } from 'react';
import { useText } from '../../contexts/LanguageContext';
import { Button } from '../controls/Button';
import { Question } from './Confirm';
import { Dialog } from './Dialog';
import { ErrorBanner } from '../feedback/ErrorBanner';
import { showToast } from '../feedback/showToast';
import { DraftNotice } from '../forms/DraftNotice';
import { discardQuestion } from '../forms/leaving';

/** Sends `form` with `send`, says any `done`, and closes. `extra` is added to what the form holds. */
export async function submitAndClose({ form, send, done, onClose }, extra) {
  if (!(await form.submit((input, all) => send({ ...input, ...extra }, all)))) return;
  if (done) showToast(done);
  onClose();
}

/** A dialog around one form. Closing an edit discards it, after a question. With `explainsError`, its children show the refusal. A `summary` stays in sight above the button. */
export function FormDialog({ title, submitLabel, danger, explainsError, summary, children, ...submission }) {
  const { t } = useText();
  const { form, onClose } = submission;
  const submit = () => submitAndClose(submission);
  const [isAsking, setAsking] = useState(false);
  const close = () => (form.isEdit && form.isChanged && !form.isSubmitting ? setAsking(true) : onClose());

  function answer(isDiscarded) {
    setAsking(false);
    if (!isDiscarded) return;
    form.reset();
    onClose();
  }

  return (
    <Dialog
      visible
      title={title}
      onClose={close}
      onSubmit={submit}
      footer={
        <>
          {summary}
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
      <DraftNotice form={form} />
      {children}
      {isAsking && <Question {...discardQuestion(t)} onAnswer={answer} />}
    </Dialog>
  );
}
