import { View } from 'react-native';
import { Icon, Row, Stack, Text, Touchable, useIsWide } from '../../../components';
import { Photo } from '../../../components/photos';
import { useStyles } from '../../../contexts/ThemeContext';
import { useMoveOutText } from '../useMoveOutText';

function Caption({ title, date }) {
  return (
    <Row grow wrap gap={4} align="baseline" style={{ rowGap: 0, alignContent: 'flex-start' }}>
      <Text variant="secondary" weight="semibold" color="text">
        {title}
      </Text>
      <Text variant="caption">{date}</Text>
    </Row>
  );
}

const counterOf = (t, index, total) => total > 1 && t('moveOut.countOf', { number: index + 1, total });

/** "1 of 2", in the corner of a photo that has others behind it. */
export function Counter({ index, total }) {
  const styles = useStyles(makeStyles);
  const counter = counterOf(useMoveOutText().t, index, total);
  return (
    counter && (
      <Text variant="pill" color="onBrand" style={styles.counter}>
        {counter}
      </Text>
    )
  );
}

export function Blank({ icon, label, onPress, aspectRatio }) {
  const styles = useStyles(makeStyles);
  const Frame = onPress ? Touchable : View;
  const color = onPress ? 'link' : 'secondary';
  return (
    <Frame onPress={onPress} style={[styles.blank, onPress && styles.inviting, { aspectRatio }]}>
      <Icon name={icon} size={28} color={color} />
      <Text variant="pill" color={color} align="center">
        {label}
      </Text>
    </Frame>
  );
}

/** An item's dated reference beside one of `photos`, the one at `index`. With `onTake`, an empty half is the camera. */
export function PhotoPair({
  item,
  photos,
  index = 0,
  title,
  date,
  aspectRatio: givenRatio,
  size = 'full',
  onOpen,
  onTake,
  children,
}) {
  const styles = useStyles(makeStyles);
  const { t, referenceDate } = useMoveOutText();
  const usualRatio = useIsWide() ? 4 / 3 : 1;
  const aspectRatio = givenRatio ?? usualRatio;
  const picture = (photo, label, total) => (
    <Touchable
      aria-label={[item.label, label, counterOf(t, index, total)].filter(Boolean).join(': ')}
      onPress={onOpen}
      style={styles.picture}
    >
      <Photo photo={photo} size={size} style={{ aspectRatio }}>
        <Counter index={index} total={total} />
      </Photo>
    </Touchable>
  );
  const noPhoto = onTake
    ? { icon: 'camera-plus-outline', label: t('outbox.photos.take'), onPress: onTake }
    : { icon: 'camera-off-outline', label: t('moveOut.item.noPhoto') };

  return (
    <Stack gap={6}>
      <Row align="flex-start">
        <Caption title={t('moveOut.item.referenceShort')} date={referenceDate(item)} />
        <Caption title={title} date={photos.length > 0 ? date : ''} />
      </Row>
      <Row align="flex-start">
        <View style={styles.half}>
          {item.referencePhotoKey ? (
            picture(item.referencePhotoKey, t('moveOut.item.reference'))
          ) : (
            <Blank icon="image-off-outline" label={t('moveOut.item.noReference')} aspectRatio={aspectRatio} />
          )}
        </View>
        <View style={styles.half}>
          {photos.length > 0 ? (
            picture(photos[index], title, photos.length)
          ) : (
            <Blank {...noPhoto} aspectRatio={aspectRatio} />
          )}
          {children}
        </View>
      </Row>
    </Stack>
  );
}

const makeStyles = ({ colors, tones, radius }) => ({
  half: { flex: 1 },
  picture: { borderRadius: radius.photo },
  blank: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    padding: 8,
    borderRadius: radius.photo,
    backgroundColor: tones.neutral.bg,
  },
  inviting: {
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  counter: {
    position: 'absolute',
    left: 6,
    bottom: 6,
    overflow: 'hidden',
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: 8,
    backgroundColor: colors.hero,
  },
});
