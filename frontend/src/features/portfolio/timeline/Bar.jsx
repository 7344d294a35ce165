import { View } from 'react-native';
import { Icon, Text } from '../../../components';
import { useStyles, useTheme } from '../../../contexts/ThemeContext';
import { spanOf } from './scale';

const ROOM_FOR_ICON_ALONE = 20;
const ROOM_FOR_TEXT = 44;
const ROOM_FOR_BOTH = 70;

/** The style of what holds a bar, at the `place` that the scale gives. */
export const slotAt = (place) => ({
  position: 'absolute',
  top: 0,
  bottom: 0,
  borderRadius: 8,
  outlineOffset: -2,
  ...spanOf(place),
});

/** As much of the icon, the text and its detail as the `span` has room for. */
export function BarText({ span, tone, icon, text, detail }) {
  const styles = useStyles(makeStyles);
  const hasText = span.width >= (icon ? ROOM_FOR_BOTH : ROOM_FOR_TEXT);
  return (
    <View style={[styles.texts, !hasText && styles.iconAlone, span]}>
      {icon && span.width >= ROOM_FOR_ICON_ALONE && <Icon name={icon} size={15} tone={tone} />}
      {hasText && (
        <Text variant="pill" tone={tone} numberOfLines={1}>
          {text}
          {Boolean(detail) && <Text variant="caption" tone={tone}>{` · ${detail}`}</Text>}
        </Text>
      )}
    </View>
  );
}

/** The shape of a period in its slot. One that is not booked yet is `dashed`. */
export function Bar({ place, tone, dashed, outlined, children }) {
  const styles = useStyles(makeStyles);
  const { bg, fg, border } = useTheme().tones[tone];
  return (
    <View
      style={[
        styles.bar,
        { backgroundColor: bg, borderColor: dashed || outlined ? fg : border },
        dashed && styles.dashed,
        place.isCutBefore && styles.cutBefore,
        place.isCutAfter && styles.cutAfter,
      ]}
    >
      {children}
    </View>
  );
}

export const DashedBar = ({ place, ...text }) => (
  <Bar dashed place={place} tone={text.tone}>
    <BarText span={{ width: place.width }} {...text} />
  </Bar>
);

const makeStyles = () => ({
  bar: {
    flex: 1,
    marginHorizontal: 1,
    marginVertical: 1.5,
    borderRadius: 8,
    borderWidth: 1,
    overflow: 'hidden',
  },
  dashed: { borderStyle: 'dashed' },
  cutBefore: { marginLeft: 0, borderLeftWidth: 0, borderTopLeftRadius: 0, borderBottomLeftRadius: 0 },
  cutAfter: { marginRight: 0, borderRightWidth: 0, borderTopRightRadius: 0, borderBottomRightRadius: 0 },
  texts: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 7,
  },
  iconAlone: { justifyContent: 'center', paddingLeft: 0, paddingRight: 4 },
});
