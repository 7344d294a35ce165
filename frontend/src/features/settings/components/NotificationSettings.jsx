import { useEffect, useState } from 'react';
import { Button, Card, Divider, Pill, Row, Stack, Switch, Text, useAttempt } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useSession } from '../../../contexts/SessionContext';
import { onForeground } from '../../../platform/lifecycle/foreground';
import { notifications } from '../../../platform/notifications/notifications';
import { openSystemSettings } from '../../../platform/device/systemSettings';
import { updateProfile } from '../../../services/account';

function DevicePermission() {
  const { t } = useText();
  const [permission, setPermission] = useState(null);

  // The user may have changed it in the phone's settings.
  useEffect(() => {
    const read = () => notifications.permission().then(setPermission);
    read();
    return onForeground(read);
  }, []);

  return (
    <Row wrap justify="flex-end">
      <Stack gap={0} needs={160}>
        <Text weight="medium">{t('settings.onDevice')}</Text>
        {permission && <Text variant="secondary">{t(`settings.permission.${permission}`)}</Text>}
      </Stack>
      {permission === 'granted' && <Pill tone="green" icon="check" label={t('settings.on')} />}
      {permission === 'unasked' && (
        <Button
          variant="tonal"
          label={t('settings.turnOn')}
          onPress={() => notifications.askPermission(t('updates.title')).then(setPermission)}
        />
      )}
      {permission === 'denied' && openSystemSettings && (
        <Button variant="outline" label={t('settings.openSystem')} onPress={openSystemSettings} />
      )}
    </Row>
  );
}

export function NotificationSettings() {
  const { t } = useText();
  const { user } = useSession();
  const attempt = useAttempt();
  const [unconfirmed, setUnconfirmed] = useState(null);

  async function setWantsMail(wantsMail) {
    setUnconfirmed(wantsMail);
    await attempt(updateProfile({ wantsMail }));
    setUnconfirmed(null);
  }

  return (
    <Card>
      <Switch
        label={t('settings.mail')}
        hint={t('settings.mailHint')}
        value={unconfirmed ?? user.wantsMail}
        onChange={setWantsMail}
      />
      <Divider />
      <DevicePermission />
    </Card>
  );
}
