import { Button, Row, useAttempt } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useSession } from '../../../contexts/SessionContext';
import { useAssign } from '../../../services/cases';
import { dial } from '../../../utils/dial';

/** What staff do first about a live lock-out. `children` are further buttons. */
export function LockOutActions({ record, children }) {
  const { t } = useText();
  const { user } = useSession();
  const attempt = useAttempt();
  const assign = useAssign(record);
  const { assigneeName, reporterPhone: phone } = record;
  if (assigneeName && !phone && !children) return null;

  return (
    <Row wrap>
      {!assigneeName && (
        <Button
          grow
          icon="run-fast"
          label={t('inbox.lockOut.take')}
          busy={assign.isPending}
          onPress={() => attempt(assign.run(user.id))}
        />
      )}
      {Boolean(phone) && (
        <Button
          grow
          variant="outline"
          icon="phone"
          label={t('home.help.call', { phone })}
          onPress={() => dial(phone)}
        />
      )}
      {children}
    </Row>
  );
}
