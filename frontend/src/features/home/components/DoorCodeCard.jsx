import { useNavigation } from '@react-navigation/native';
import { dateIn } from '@tenant-housing/common/rules/dates';
import { AccessibilityInfo, View } from 'react-native';
import { Banner } from '../../../components/feedback/Banner';
import { Button } from '../../../components/controls/Button';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/screen/Layout';
import { Pill } from '../../../components/Pill';
import { Skeleton } from '../../../components/feedback/Skeleton';
import { Text } from '../../../components/Text';
import { useText } from '../../../contexts/LanguageContext';
import { useSession } from '../../../contexts/SessionContext';
import { useCodes, useHome } from '../../../services/home';
import { useIsOnline } from '../../../services/server/useConnection';
import { letteringOf, MASK, spoken } from '../spelling';
import { useReveal } from '../useReveal';
import { CodeTiles } from './CodeTiles';
import { FeatureCard } from './FeatureCard';

export function CantGetInButton({ stay, ...props }) {
  const { t } = useText();
  const navigation = useNavigation();
  return (
    <Button
      variant="outline"
      icon="help-circle-outline"
      label={t('home.help.title')}
      onPress={() => navigation.navigate('CantGetIn', { stayId: stay.id })}
      {...props}
    />
  );
}

function ChangedToday({ at, today, style }) {
  const { t } = useText();
  const { timeZone } = useSession().settings;
  if (!at || dateIn(timeZone, at) !== today) return null;
  return <Pill tone="amber" icon="autorenew" label={t('home.code.changedToday')} style={style} />;
}

function Codes({ stay, held: { doorCode, entranceCode, isStored } }) {
  const { t } = useText();
  const [isShown, toggle] = useReveal();
  const spellDoorCode = (aloud) => spoken(t, t('home.code.title'), doorCode, aloud);

  function toggleAloud() {
    if (!isShown) AccessibilityInfo.announceForAccessibility(spellDoorCode(true));
    toggle();
  }

  return (
    <>
      {/* A browser has no way to announce, but tells a screen reader when a status changes. */}
      <View role="status">
        <CodeTiles code={doorCode} isShown={isShown} label={spellDoorCode(isShown)} onPress={toggleAloud} />
      </View>
      {Boolean(entranceCode) && (
        <Row
          wrap
          accessible
          role="img"
          aria-label={spoken(t, t('home.code.entrance'), entranceCode, isShown)}
          justify="space-between"
        >
          <Text color="secondary">{t('home.code.entrance')}</Text>
          <Text variant="title" style={[{ letterSpacing: 2 }, letteringOf(entranceCode)]}>
            {isShown ? entranceCode : MASK}
          </Text>
        </Row>
      )}
      {Boolean(entranceCode) && (
        <ChangedToday at={stay.entranceCodeChangedAt} today={stay.today} style={{ marginTop: -8 }} />
      )}
      {!isStored && <Banner tone="amber" message={t('home.code.unsaved')} />}
      <Row wrap>
        <Button
          grow
          icon={isShown ? 'eye-off-outline' : 'eye-outline'}
          label={isShown ? t('home.code.hide') : t('home.code.reveal')}
          onPress={toggleAloud}
        />
        <CantGetInButton grow stay={stay} />
      </Row>
    </>
  );
}

/** The window is open, but the code is not here: no connection since midnight, or the cache has lost its key. */
function MissingCode({ stay }) {
  const { t } = useText();
  const { refetch, isFetching } = useHome();
  return (
    <>
      <Banner
        tone="amber"
        icon="cloud-download-outline"
        title={t('home.code.missingTitle')}
        message={t('home.code.missingMessage')}
      />
      <Row wrap>
        <Button grow icon="refresh" label={t('ui.retry')} busy={isFetching} onPress={() => refetch()} />
        <CantGetInButton grow stay={stay} />
      </Row>
    </>
  );
}

export function DoorCodeCard({ stay }) {
  const { t, format } = useText();
  const held = useCodes(stay.id);
  const isOffline = !useIsOnline();

  return (
    <FeatureCard>
      <Row wrap justify="space-between" gap={4}>
        <Row>
          <Icon name="key" color="link" />
          <Text variant="section" heading={3}>
            {t('home.code.title')}
          </Text>
        </Row>
        <Text variant="caption">
          {isOffline && held.doorCode
            ? t('home.code.checked', { time: format.recentTime(held.checkedAt) })
            : t('home.code.validTo', { date: format.day(stay.end) })}
        </Text>
      </Row>
      <ChangedToday at={stay.doorCodeChangedAt} today={stay.today} />
      {Boolean(held.doorCode) && <Codes stay={stay} held={held} />}
      {!held.doorCode && held.isRead && <MissingCode stay={stay} />}
      {!held.isRead && (
        <>
          <Skeleton height={64} radius={12} />
          <CantGetInButton stay={stay} />
        </>
      )}
    </FeatureCard>
  );
}
