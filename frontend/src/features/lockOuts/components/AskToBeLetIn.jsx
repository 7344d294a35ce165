import { Banner, Card, Stack, Text } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useSession } from '../../../contexts/SessionContext';
import { hurryOutbox, retryEntries } from '../../../services/outbox/outbox';
import { useOwnLockOut } from '../useOwnLockOut';
import { AskButton } from './AskButton';
import { Conversation } from './Conversation';

function OnItsWay({ entry }) {
  const { t } = useText();
  const { dutyPhone } = useSession().settings;
  if (entry.state === 'sent')
    return <Banner tone="green" title={t('home.help.sent')} message={t('home.help.sentDetail')} />;

  const isStuck = entry.state === 'attention';
  const advice = [dutyPhone && t('home.help.callInstead'), !isStuck && t('home.help.keepsTrying')];
  const retry = {
    label: t('ui.retry'),
    busy: entry.state === 'sending',
    onPress: () => (isStuck ? retryEntries(entry.clientId) : hurryOutbox()),
  };
  return (
    <Banner
      tone={isStuck ? 'red' : 'amber'}
      icon="cloud-off-outline"
      title={t('home.help.notSent')}
      message={advice.filter(Boolean).join(' ')}
      action={retry}
    />
  );
}

/** A resident's lock-out, from the first tap to its outcome. */
export function AskToBeLetIn({ stay }) {
  const { t } = useText();
  const { latest, entry, now } = useOwnLockOut(stay);

  return (
    <Card>
      <Stack gap={2}>
        <Text variant="section" heading={2}>
          {t('home.help.askTitle')}
        </Text>
        {!latest && <Text color="secondary">{t('home.help.askDetail')}</Text>}
      </Stack>
      {entry && <OnItsWay entry={entry} />}
      {!entry &&
        (latest ? (
          <Conversation key={latest.id} row={latest} stay={stay} now={now} />
        ) : (
          <AskButton stay={stay} />
        ))}
    </Card>
  );
}
