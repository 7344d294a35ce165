import { createContext, useCallback, useContext, useState } from 'react';
import { useText } from '../../contexts/LanguageContext';
import { Button } from '../controls/Button';
import { Dialog } from './Dialog';
import { Row } from '../screen/Layout';
import { Text } from '../Text';

const ConfirmContext = createContext(null);

/** `await confirm({ title, message, confirmLabel, cancelLabel?, danger? })` gives true or false. */
export const useConfirm = () => useContext(ConfirmContext);

/** The dialog that `confirm` opens. Render it directly to ask from inside another dialog. */
export function Question({ title, message, confirmLabel, cancelLabel, danger, onAnswer }) {
  const { t } = useText();
  return (
    <Dialog
      visible
      title={title}
      onClose={() => onAnswer(false)}
      footer={
        <Row wrap>
          <Button
            grow
            variant="outline"
            label={cancelLabel ?? t('ui.cancel')}
            onPress={() => onAnswer(false)}
          />
          <Button
            grow
            variant={danger ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => onAnswer(true)}
          />
        </Row>
      }
    >
      <Text color="secondary">{message}</Text>
    </Dialog>
  );
}

export function ConfirmProvider({ children }) {
  const [question, setQuestion] = useState(null);
  const confirm = useCallback((asked) => new Promise((resolve) => setQuestion({ ...asked, resolve })), []);

  function answer(isConfirmed) {
    setQuestion(null);
    question.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {question && <Question {...question} onAnswer={answer} />}
    </ConfirmContext>
  );
}
