import { View } from 'react-native';
import { useStyles, useTheme } from '../contexts/ThemeContext';
import { Icon } from './Icon';
import { Text } from './Text';

export function Pill({ label, icon, tone = 'neutral', style }) {
  const styles = useStyles(makeStyles);
  const { tones } = useTheme();
  return (
    <View style={[styles.hug, style]}>
      <View style={[styles.pill, { backgroundColor: tones[tone].bg }]}>
        {icon && <Icon name={icon} size={14} tone={tone} />}
        <Text variant="pill" tone={tone}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const makeStyles = () => ({
  // Keeps the pill as wide as its text, in a column as in a row.
  hug: { flexDirection: 'row', maxWidth: '100%' },
  pill: {
    minHeight: 24,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: 12,
  },
});
