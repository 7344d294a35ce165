import { useEffect } from 'react';
import { FAILURE_TEXTS } from '../../config/failureTexts';
import { useDeviceLanguages } from '../../platform/device/deviceLanguages';
import { reloadApp } from '../../platform/lifecycle/reload';
import { installation, refreshInstallation } from '../../services/installation';
import { replyLanguage } from '../../services/server/serverStatus';
import { dial } from '../../utils/dial';
import { useObservable } from '../../utils/useObservable';
import { Button } from '../controls/Button';
import { Stack } from '../screen/Layout';
import { EmptyState } from './EmptyState';

/** The fallback for an unexpected error. It needs no session, storage or language pack: any of them may be the cause. */
export function Failure() {
  const languages = [useObservable(replyLanguage), ...useDeviceLanguages(), 'en'];
  const texts = languages.map((language) => FAILURE_TEXTS[language]).find(Boolean);
  const { dutyPhone } = useObservable(installation);

  useEffect(() => {
    refreshInstallation().catch(() => {});
  }, []);

  return (
    <EmptyState
      role="alert"
      icon="alert-circle-outline"
      tone="red"
      title={texts.title}
      message={texts.message}
    >
      <Stack style={{ marginTop: 12 }}>
        <Button icon="refresh" label={texts.reload} onPress={reloadApp} />
        {Boolean(dutyPhone) && (
          <Button
            variant="outline"
            icon="phone-outline"
            label={`${texts.dutyPhone}\n${dutyPhone}`}
            onPress={() => dial(dutyPhone)}
          />
        )}
      </Stack>
    </EmptyState>
  );
}
