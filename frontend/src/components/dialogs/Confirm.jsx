import { createContext, useCallback, useContext, useState } from 'react';
import { useText } from '../../contexts/LanguageContext';
import { Button } from '../controls/Button';
import { Dialog } from './Dialog';
import { Row } from '../screen/Layout';
import { Text } from '../Text';

const ConfirmContext = createContext(null);

/** `await confirm({ title, message, confirmLabel, cancelLabel?, danger? })` gives true or false. */
export const useConfirm = () => useContext(ConfirmContext);

export function ConfirmProvider({ children }) {
  const { t } = useText();
  const [question, setQuestion] = useState(null);
  const confirm = useCallback((asked) => new Promise((resolve) => setQuestion({ ...asked, resolve })), []);

  function answer(isConfirmed) {
    setQuestion(null);
    question.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {question && (
        <Dialog
          visible
          title={question.title}
          onClose={() => answer(false)}
          footer={
            <Row wrap>
              <Button
                grow
                variant="outline"
                label={question.cancelLabel ?? t('ui.cancel')}
                onPress={() => answer(false)}
              />
              <Button
                grow
                variant={question.danger ? 'danger' : 'primary'}
                label={question.confirmLabel}
                onPress={() => answer(true)}
              />
            </Row>
          }
        >
          <Text color="secondary">{question.message}</Text>
        </Dialog>
      )}
    </ConfirmContext>
  );
}
