import { Pressable, useWindowDimensions, View } from 'react-native';
import { Text } from '../../../components/Text';
import { useStyles } from '../../../contexts/ThemeContext';
import { letteringOf } from '../spelling';

const MOST_IN_A_ROW = 6;
const NARROW_BELOW = 360;

/** Rows of equal length, the last filled up with gaps. */
function rowsOf(characters) {
  const count = Math.ceil(characters.length / MOST_IN_A_ROW);
  const length = Math.ceil(characters.length / count);
  return Array.from({ length: count }, (_, row) =>
    Array.from({ length }, (__, column) => characters[row * length + column]),
  );
}

/** A tile for each character. It can be tapped, but the keyboard and screen readers use the button below it. */
export function CodeTiles({ code, isShown, label, onPress }) {
  const styles = useStyles(makeStyles);
  const isNarrow = useWindowDimensions().width < NARROW_BELOW;
  return (
    <Pressable role="img" aria-label={label} tabIndex={-1} onPress={onPress} style={styles.rows}>
      {rowsOf(Array.from(code)).map((row, line) => (
        <View key={line} style={styles.row}>
          {row.map((character, column) => (
            <View
              key={column}
              style={[
                styles.tile,
                character && styles.filled,
                row.length === MOST_IN_A_ROW && column === MOST_IN_A_ROW / 2 && styles.secondHalf,
              ]}
            >
              {character && !isShown && <View style={styles.dot} />}
              {character && isShown && (
                // Already nearly three times the size of other text, and a tile has no room for more.
                <Text
                  variant={isNarrow ? 'display' : 'code'}
                  allowFontScaling={false}
                  selectable={false}
                  style={letteringOf(code)}
                >
                  {character}
                </Text>
              )}
            </View>
          ))}
        </View>
      ))}
    </Pressable>
  );
}

const makeStyles = ({ tones, radius }) => ({
  rows: { gap: 6 },
  row: { flexDirection: 'row', gap: 6 },
  tile: {
    flex: 1,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  filled: { backgroundColor: tones.green.bg },
  secondHalf: { marginLeft: 6 },
  dot: { width: 16, height: 16, borderRadius: 8, backgroundColor: tones.green.fg },
});
