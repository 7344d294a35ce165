import { View } from 'react-native';
import { useStyles, useTheme } from '../contexts/ThemeContext';
import { Text } from './Text';

const MOST = 99;

/** A red count, absent at zero. Screen readers skip it: its control's name tells the count. */
export function Badge({ count, ring = 'card', style }) {
  const styles = useStyles(makeStyles);
  const { colors } = useTheme();
  if (!count) return null;
  return (
    <View aria-hidden style={[styles.badge, { borderColor: colors[ring] }, style]}>
      <Text variant="tab" weight="bold" color="onBrand" numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {count > MOST ? `${MOST}+` : count}
      </Text>
    </View>
  );
}

const makeStyles = ({ colors, radius }) => ({
  badge: {
    minWidth: 21,
    minHeight: 21,
    paddingHorizontal: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1.5,
    backgroundColor: colors.badge,
  },
});
