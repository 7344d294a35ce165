import { useNavigation } from '@react-navigation/native';
import { Banner, Icon, Row, Text } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { isUnsent } from '../../../outbox/order';

const entriesOf = ({ waitingAnswers, waitingSubmit }) => [...waitingAnswers, waitingSubmit].filter(Boolean);

/** Whether the answers are only on this device, or on the server too. */
export function SavedMark({ moveOut }) {
  const { t } = useText();
  const isWaiting = entriesOf(moveOut).some(isUnsent);
  return (
    <Row gap={4} style={{ flexShrink: 1 }}>
      <Icon name={isWaiting ? 'check' : 'cloud-check-outline'} size={16} />
      <Text variant="caption">{isWaiting ? t('moveOut.sending.onDevice') : t('moveOut.sending.saved')}</Text>
    </Row>
  );
}

export function StuckNotice({ moveOut }) {
  const { t, errorText } = useText();
  const navigation = useNavigation();
  const stuck = entriesOf(moveOut).find((entry) => entry.state === 'attention');
  if (!stuck) return null;
  return (
    <Banner
      tone="red"
      title={t('moveOut.sending.stuck')}
      message={errorText(stuck.lastError)}
      action={{ label: t('outbox.title'), onPress: () => navigation.navigate('Outbox') }}
    />
  );
}
