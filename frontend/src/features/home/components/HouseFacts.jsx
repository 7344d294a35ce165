import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { ListCard } from '../../../components/Card';
import { IconButton } from '../../../components/controls/IconButton';
import { Row, Stack } from '../../../components/screen/Layout';
import { ListRow } from '../../../components/lists/ListRow';
import { Photo } from '../../../components/photos/Photo';
import { RoundIcon } from '../../../components/RoundIcon';
import { showToast } from '../../../components/feedback/showToast';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/controls/Touchable';
import { useText } from '../../../contexts/LanguageContext';
import { useSession } from '../../../contexts/SessionContext';
import { copyText } from '../../../platform/device/clipboard';
import { useCodes } from '../../../services/home';
import { dial } from '../../../utils/dial';
import { letteringOf, MASK, spoken } from '../spelling';
import { useReveal } from '../useReveal';

function CopyButton({ label, text }) {
  const { t } = useText();
  const copy = () =>
    copyText(text).then(
      () => showToast(t('home.house.copied'), { icon: 'content-copy' }),
      () => showToast(t('errors.unknown'), { tone: 'red' }),
    );
  return <IconButton icon="content-copy" color="link" label={label} onPress={copy} />;
}

/** The photo is small until it is tapped, unless the reader stands at the door. */
function WayIn({ text, photo, startsLarge = false }) {
  const { t } = useText();
  const [isLarge, setLarge] = useState(startsLarge);
  return (
    <Row wrap gap={12} style={{ padding: 12 }}>
      <RoundIcon icon="door-open" />
      <Stack gap={1} needs={150}>
        <Text variant="caption">{t('home.house.wayIn')}</Text>
        {Boolean(text) && <Text>{text}</Text>}
      </Stack>
      {Boolean(photo) && (
        <Touchable
          aria-label={t('home.house.entrancePhoto')}
          aria-expanded={isLarge}
          onPress={() => setLarge(!isLarge)}
          style={{ width: isLarge ? '100%' : 64, maxWidth: 420 }}
        >
          <Photo photo={photo} size="full" style={{ aspectRatio: isLarge ? 4 / 3 : 1 }} />
        </Touchable>
      )}
    </Row>
  );
}

function Wifi({ name, password }) {
  const { t } = useText();
  const [isShown, toggle] = useReveal();
  const controls = password && (
    <Row gap={0}>
      <IconButton
        icon={isShown ? 'eye-off-outline' : 'eye-outline'}
        color="link"
        label={isShown ? t('home.house.hidePassword') : t('home.house.showPassword')}
        onPress={toggle}
      />
      <CopyButton label={t('home.house.copyPassword')} text={password} />
    </Row>
  );
  return (
    <ListRow
      icon="wifi"
      overline={name && t('home.house.wifi')}
      title={name ?? t('home.house.wifi')}
      needs={96}
      trailing={controls}
    >
      {Boolean(password) && (
        <View accessible role="img" aria-label={spoken(t, t('home.house.wifiPassword'), password, isShown)}>
          <Text style={letteringOf(password)}>{isShown ? password : MASK}</Text>
        </View>
      )}
    </ListRow>
  );
}

/** Where the house is and how to get in. `forTheDoor` leaves out the rest. Without a `stay` it is the duty phone alone. */
export function HouseFacts({ stay = {}, heading, forTheDoor }) {
  const { t, language } = useText();
  const { dutyPhone } = useSession().settings;
  const { wifiPassword } = useCodes(stay.id);
  const { address, entrancePhotoKey, wifiName } = stay;
  const wayIn = stay.wayInTranslations?.[language] ?? stay.wayIn;

  const rows = [
    address && (
      <ListRow
        key="address"
        icon="map-marker-outline"
        overline={t('home.house.address')}
        title={address}
        trailing={<CopyButton label={t('home.house.copyAddress')} text={address} />}
      />
    ),
    (wayIn || entrancePhotoKey) && (
      <WayIn key="way in" text={wayIn} photo={entrancePhotoKey} startsLarge={forTheDoor} />
    ),
    !forTheDoor && stay.hasCode && (wifiName || wifiPassword) && (
      <Wifi key="wifi" name={wifiName} password={wifiPassword} />
    ),
    !forTheDoor && dutyPhone && (
      <ListRow
        key="phone"
        icon="phone"
        overline={t('home.house.dutyPhone')}
        title={dutyPhone}
        needs={140}
        trailing={<Button variant="tonal" label={t('home.house.call')} onPress={() => dial(dutyPhone)} />}
      />
    ),
  ].filter(Boolean);

  return (
    rows.length > 0 && (
      <>
        {heading}
        <ListCard>{rows}</ListCard>
      </>
    )
  );
}
