import { useState } from 'react';
import { useText } from '../../contexts/LanguageContext';
import { Question } from '../dialogs/Confirm';
import { Banner } from '../feedback/Banner';
import { discardQuestion } from './leaving';

/** Above a form that opens with what was typed on an earlier visit. */
export function DraftNotice({ form }) {
  const { t } = useText();
  const [isAsking, setAsking] = useState(false);
  if (!form.isRestored) return null;

  function answer(isDiscarded) {
    setAsking(false);
    if (isDiscarded) form.reset();
  }

  const action = { label: t('ui.edit.discardDraft'), onPress: () => setAsking(true) };
  return (
    <>
      <Banner icon="pencil-outline" message={t('ui.edit.restored')} action={action} />
      {isAsking && <Question {...discardQuestion(t)} onAnswer={answer} />}
    </>
  );
}
