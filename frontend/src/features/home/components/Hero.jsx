import { useDeferredValue, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { Defs, LinearGradient, Rect, Stop, Svg } from 'react-native-svg';
import { Icon } from '../../../components/Icon';
import { Photo } from '../../../components/photos/Photo';
import { Text } from '../../../components/Text';
import { useText } from '../../../contexts/LanguageContext';
import { useStyles, useTheme } from '../../../contexts/ThemeContext';
import { useIsTextLarge, useIsWide } from '../../../styles/layout';

/** Dark behind the text, and clear over the house. */
function Shade() {
  const { hero } = useTheme().colors;
  const id = `shade${useId().replace(/\W/g, '')}`;
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id={id} x1="0" y1="0" x2="1" y2="0">
          <Stop offset="0" stopColor={hero} stopOpacity={1} />
          <Stop offset="0.2" stopColor={hero} stopOpacity={0.8} />
          <Stop offset="0.55" stopColor={hero} stopOpacity={0.14} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${id})`} />
    </Svg>
  );
}

export function Hero({ stay }) {
  const styles = useStyles(makeStyles);
  const { t } = useText();
  // The photo's libraries load after the door code is rendered.
  const photoKey = useDeferredValue(stay.photoKey, null);
  const isWide = useIsWide();
  // On a phone, large text needs the picture's room too.
  const hasPicture = !useIsTextLarge() || isWide;
  return (
    <View style={[styles.hero, isWide && styles.tall]}>
      {hasPicture && Boolean(photoKey) && (
        <Photo photo={photoKey} size="full" style={styles.photo}>
          <Shade />
        </Photo>
      )}
      {hasPicture && !stay.photoKey && (
        <Icon name="home-city-outline" size={56} color="onBrand" style={styles.mark} />
      )}
      <View style={[styles.texts, hasPicture && styles.besidePicture]}>
        <Text variant="title" color="onBrand" heading={2}>
          {t('home.room', { label: stay.roomLabel })}
        </Text>
        <Text variant="secondary" weight="semibold" color="onBrand">
          {`${stay.propertyName}, ${stay.city}`}
        </Text>
      </View>
    </View>
  );
}

const makeStyles = ({ colors, radius, dark }) => ({
  hero: {
    minHeight: 88,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: dark ? 1 : 0,
    borderColor: colors.cardBorder,
    backgroundColor: colors.hero,
  },
  tall: { minHeight: 132 },
  photo: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: '56%',
    borderRadius: 0,
    backgroundColor: colors.hero,
  },
  mark: { position: 'absolute', right: 20, opacity: 0.3 },
  texts: { gap: 2, paddingVertical: 12, paddingHorizontal: 16 },
  besidePicture: { maxWidth: '60%', paddingRight: 0 },
});
