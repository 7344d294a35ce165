import { useEffect, useState } from 'react';
import { Card } from '../../../components/Card';
import { Button } from '../../../components/controls/Button';
import { Banner } from '../../../components/feedback/Banner';
import { useAttempt } from '../../../components/feedback/useAttempt';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/lists/ListRow';
import { RoundIcon } from '../../../components/RoundIcon';
import { Row, Stack } from '../../../components/screen/Layout';
import { Text } from '../../../components/Text';
import { useText } from '../../../contexts/LanguageContext';
import { useSession } from '../../../contexts/SessionContext';
import { copyText } from '../../../platform/device/clipboard';
import { serverAddress } from '../../../platform/device/serverAddress';
import { homeScreenOffer } from '../../../platform/lifecycle/homeScreen';
import { storage } from '../../../platform/storage/storage';
import { useObservable } from '../../../utils/useObservable';

const ANSWERED = 'homeScreenAnswered';

// Each step has the icon that the browser shows for it.
const STEPS = {
  prompt: [],
  shareSheet: [
    { icon: 'export-variant', text: 'install.share' },
    { icon: 'plus-box-outline', text: 'install.addFromShare' },
  ],
  menu: [
    { icon: 'dots-vertical', text: 'install.menu' },
    { icon: 'cellphone-arrow-down', text: 'install.addFromMenu' },
  ],
};

function Invitation({ way, prompt }) {
  const { t } = useText();
  const [isAnswered, setAnswered] = useState(true);
  const [isOpen, setOpen] = useState(false);

  useEffect(() => {
    storage.get(ANSWERED).then(setAnswered, () => {});
  }, []);

  function close() {
    setAnswered(true);
    storage.set(ANSWERED, true).catch(() => {});
  }

  function add() {
    prompt();
    close();
  }

  if (isAnswered) return null;
  return (
    <Card flush>
      <ListRow
        icon="cellphone-arrow-down"
        tone="neutral"
        title={t('install.title')}
        subtitle={t('install.reason')}
        trailing={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} />}
        chevron={false}
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
      />
      {isOpen && (
        <Stack style={{ padding: 12, paddingTop: 4 }}>
          {STEPS[way].map(({ icon, text }) => (
            <Row key={text} gap={12}>
              <RoundIcon icon={icon} tone="green" size={36} />
              <Text>{t(text)}</Text>
            </Row>
          ))}
          <Row wrap justify="flex-end">
            <Button variant="text" label={t('install.dismiss')} onPress={close} />
            {prompt && (
              <Button variant="tonal" icon="cellphone-arrow-down" label={t('install.add')} onPress={add} />
            )}
          </Row>
        </Stack>
      )}
    </Card>
  );
}

function OnlineOnly() {
  const { t } = useText();
  const { user } = useSession();
  const attempt = useAttempt();
  const link = `${serverAddress.get()}/app/sign-in?email=${encodeURIComponent(user.email)}`;
  const copy = {
    label: t('install.copyLink'),
    icon: 'content-copy',
    onPress: () => attempt(copyText(link), t('home.house.copied')),
  };
  return (
    <Banner
      tone="amber"
      title={t('install.onlineOnly')}
      message={t('install.otherBrowser', { address: serverAddress.get() })}
      action={copy}
    />
  );
}

/** Invites a resident, until they answer, to put the web app on the home screen; or says that this browser cannot keep it. */
export function HomeScreenOffer() {
  const offer = useObservable(homeScreenOffer);
  if (!offer) return null;
  return offer.way === 'otherBrowser' ? <OnlineOnly /> : <Invitation {...offer} />;
}
