import { useState } from 'react';
import { useText } from '../../contexts/LanguageContext';
import { FormFooter, submitAndClose } from '../forms/FormFooter';
import { Question } from './Confirm';
import { Dialog } from './Dialog';
import { DraftNotice } from '../forms/DraftNotice';
import { discardQuestion } from '../forms/leaving';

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
          <FormFooter
            {...submission}
            error={!explainsError && form.error}
            variant={danger ? 'danger' : 'primary'}
            label={submitLabel ?? t('ui.save')}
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
