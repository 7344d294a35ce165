import { View } from 'react-native';
import { useText } from '../../contexts/LanguageContext';
import { useStyles } from '../../contexts/ThemeContext';
import { useIsTextLarge, useRoomForText } from '../../styles/layout';
import { Icon } from '../Icon';
import { RoundIcon } from '../RoundIcon';
import { Text } from '../Text';
import { Touchable } from '../controls/Touchable';

/** `leading` replaces the round icon, and `children` go under the subtitle. `trailing` leaves the texts a width of `needs`. */
export function ListRow({
  icon,
  tone,
  leading,
  overline,
  title,
  subtitle,
  trailing,
  unread,
  selected,
  onPress,
  chevron = Boolean(onPress),
  lines,
  needs = 120,
  children,
  style,
  ...props
}) {
  const styles = useStyles(makeStyles);
  const { t } = useText();
  const isTextLarge = useIsTextLarge();
  const roomForBody = useRoomForText(96);
  const roomForTexts = useRoomForText(needs);
  const Frame = onPress ? Touchable : View;
  return (
    <Frame
      {...(onPress && { onPress, 'aria-current': selected || undefined })}
      {...props}
      style={[styles.row, selected && styles.selected, style]}
    >
      <View style={[styles.wrapping, styles.content]}>
        {leading ?? (icon && !isTextLarge && <RoundIcon icon={icon} tone={tone} />)}
        <View style={[styles.wrapping, roomForBody]}>
          <View style={[styles.texts, roomForTexts]}>
            {Boolean(overline) && <Text variant="caption">{overline}</Text>}
            <Text variant="rowTitle" weight={unread ? 'bold' : undefined} numberOfLines={lines}>
              {title}
            </Text>
            {Boolean(subtitle) && (
              <Text variant="secondary" numberOfLines={lines}>
                {subtitle}
              </Text>
            )}
            {children}
          </View>
          {trailing}
        </View>
      </View>
      {unread && <View role="img" aria-label={t('ui.unread')} style={styles.dot} />}
      {chevron && <Icon name="chevron-right" />}
    </Frame>
  );
}

const makeStyles = ({ colors, tones }) => ({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: 8,
  },
  selected: { backgroundColor: tones.green.bg, boxShadow: `inset 4px 0 0 ${colors.link}` },
  // Where the texts would be squeezed, `leading` wraps above them and `trailing` below.
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8, rowGap: 4 },
  content: { flex: 1, columnGap: 12 },
  texts: { gap: 1 },
  dot: { width: 10, height: 10, borderRadius: 5, backgroundColor: colors.link },
});
