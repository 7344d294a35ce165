import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { useStyles, useTheme } from '../contexts/ThemeContext';
import { Divider } from './screen/Layout';
import { Touchable } from './controls/Touchable';

/** `flush` leaves the padding to the content. With `onPress`, put no other control inside. */
export function Card({ tone, dense, flush, onPress, style, ...props }) {
  const styles = useStyles(makeStyles);
  const { tones } = useTheme();
  const look = [
    styles.card,
    tone ? { backgroundColor: tones[tone].bg } : styles.raised,
    dense && styles.dense,
    flush && styles.flush,
    style,
  ];
  return onPress ? <Touchable onPress={onPress} {...props} style={look} /> : <View {...props} style={look} />;
}

/** A card of a few rows, with a line between them. */
export function ListCard({ children, ...props }) {
  return (
    <Card flush {...props}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

/** One row's slice of a card, for long lists, whose rows are rendered one by one. */
export function CardSlice({ first, last, children }) {
  const styles = useStyles(makeStyles);
  return (
    <View style={[styles.slice, first && styles.first, last && styles.last]}>
      {!first && <Divider />}
      {children}
    </View>
  );
}

const makeStyles = ({ colors, radius, shadow, dark }) => ({
  card: { gap: 12, padding: 16, borderRadius: radius.card },
  raised: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.cardBorder, ...shadow },
  dense: { gap: 8, padding: 12 },
  flush: { gap: 0, padding: 0, overflow: 'hidden' },
  slice: {
    overflow: 'hidden',
    backgroundColor: colors.card,
    borderColor: dark ? colors.cardBorder : colors.divider,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomWidth: 1, borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
});
