import { Button, useBusyAttempt } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { enqueue } from '../../../services/outbox/outbox';

/** The outbox has a lane of its own for this request, so it never waits behind photos. */
export function AskButton({ stay, again }) {
  const { t } = useText();
  const [isBusy, attempt] = useBusyAttempt();
  const request = { roomId: stay.roomId, stayId: stay.id, type: 'keys', urgent: true };
  return (
    <Button
      size="large"
      variant="danger"
      icon="key-alert-outline"
      label={again ? t('home.help.askAgain') : t('home.help.ask')}
      busy={isBusy}
      onPress={() => attempt(enqueue('request', request, { label: t('home.help.title') }))}
    />
  );
}
