import { View } from 'react-native';
import { Icon, Text, Touchable } from '../../../components';
import { useStyles, useTheme } from '../../../contexts/ThemeContext';
import { ROW_HEIGHT } from './scale';

const ROOM_FOR_ICON_ALONE = 24;
const ROOM_FOR_TEXT = { stay: 60, proposal: 60, gap: 44 };
const ROOM_FOR_ICON = 76;
const ROOM_FOR_DETAIL = 230;

/** A period on a room's row, at the `place` that the scale gives. `kind` is `stay`, `gap` or `proposal`. */
export function Bar({ place, kind, tone, icon, text, detail, label, ...props }) {
  const styles = useStyles(makeStyles);
  const { colors, tones, dark } = useTheme();
  const { left, width, isCutBefore, isCutAfter } = place;
  const isChecked = props['aria-checked'];
  const [Frame, role] = props.onPress ? [Touchable, props.role] : [View, 'img'];
  const hasText = width >= ROOM_FOR_TEXT[kind];
  const hasIcon =
    icon && (hasText ? props.role === 'checkbox' || width >= ROOM_FOR_ICON : width >= ROOM_FOR_ICON_ALONE);
  const colours = {
    stay: { backgroundColor: tones[tone].bg, borderColor: isChecked ? tones[tone].fg : tones[tone].border },
    // Filled at night, what is empty would outshine what is booked.
    gap: dark
      ? { backgroundColor: colors.card, borderColor: tones[tone].border }
      : { backgroundColor: tones[tone].bg, borderColor: tones[tone].bg },
    proposal: { borderColor: tones[tone].fg },
  };

  return (
    <Frame {...props} role={role} aria-label={label} style={[styles.target, { left, width }]}>
      <View
        style={[
          styles.bar,
          styles[kind],
          colours[kind],
          !hasText && styles.tiny,
          isCutBefore && styles.cutBefore,
          isCutAfter && styles.cutAfter,
        ]}
      >
        {hasIcon && <Icon name={icon} size={16} tone={tone} />}
        {hasText && (
          <Text variant={kind === 'gap' ? 'caption' : 'pill'} tone={tone} numberOfLines={1}>
            {text}
          </Text>
        )}
        {Boolean(detail) && width >= ROOM_FOR_DETAIL && (
          <Text variant="caption" tone={tone} numberOfLines={1} style={styles.detail}>
            {detail}
          </Text>
        )}
      </View>
    </Frame>
  );
}

const makeStyles = ({ colors }) => ({
  target: {
    position: 'absolute',
    height: ROW_HEIGHT,
    justifyContent: 'center',
    borderRadius: 8,
    outlineOffset: -2,
  },
  bar: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginHorizontal: 1,
    paddingHorizontal: 7,
    borderRadius: 8,
    borderWidth: 1,
    overflow: 'hidden',
  },
  gap: { justifyContent: 'center', paddingHorizontal: 2 },
  proposal: { borderStyle: 'dashed', backgroundColor: colors.card },
  tiny: { justifyContent: 'center', paddingHorizontal: 0 },
  cutBefore: { marginLeft: 0, borderLeftWidth: 0, borderTopLeftRadius: 0, borderBottomLeftRadius: 0 },
  cutAfter: { marginRight: 0, borderRightWidth: 0, borderTopRightRadius: 0, borderBottomRightRadius: 0 },
  detail: { marginLeft: 'auto', flexShrink: 0 },
});
