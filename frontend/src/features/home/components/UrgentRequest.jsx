import { useNavigation } from '@react-navigation/native';
import { HOUR } from '@tenant-housing/common/rules/dates';
import { useState } from 'react';
import { Banner, Button, Card, ErrorBanner, Stack, Text } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useSession } from '../../../contexts/SessionContext';
import { enqueue, hurryOutbox, outboxEntries, retryEntries } from '../../../services/outbox/outbox';
import { useObservable } from '../../../utils/useObservable';

/** One that has not gone, or that went within the hour: a second tap would only double it. */
const isStanding = ({ kind, payload, state, sentAt }, stayId) =>
  kind === 'request' &&
  payload.urgent &&
  payload.stayId === stayId &&
  (state !== 'sent' || Date.now() - sentAt < HOUR);

function Progress({ entry }) {
  const { t } = useText();
  const navigation = useNavigation();
  const { dutyPhone } = useSession().settings;

  if (entry.state === 'sent') {
    const follow = {
      label: t('home.help.follow'),
      onPress: () => navigation.navigate('Case', { id: entry.recordId }),
    };
    return (
      <Banner tone="green" title={t('home.help.sent')} message={t('home.help.sentDetail')} action={follow} />
    );
  }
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

/** The outbox has a lane of its own for this, so it never waits behind photos. */
export function UrgentRequest({ stay }) {
  const { t } = useText();
  const [{ isSaving, error }, setSaving] = useState({});
  const entry = useObservable(outboxEntries).find((other) => isStanding(other, stay.id));

  function send() {
    setSaving({ isSaving: true });
    const request = { roomId: stay.roomId, stayId: stay.id, type: 'keys', urgent: true };
    enqueue('request', request, { label: t('home.help.title') }).then(
      () => setSaving({}),
      (failure) => setSaving({ error: failure }),
    );
  }

  return (
    <Card>
      <Stack gap={2}>
        <Text variant="section" heading={2}>
          {t('home.help.askTitle')}
        </Text>
        <Text color="secondary">{t('home.help.askDetail')}</Text>
      </Stack>
      <ErrorBanner error={error} />
      {entry ? (
        <Progress entry={entry} />
      ) : (
        <Button
          size="large"
          variant="danger"
          icon="key-alert-outline"
          label={t('home.help.ask')}
          busy={isSaving}
          onPress={send}
        />
      )}
    </Card>
  );
}
