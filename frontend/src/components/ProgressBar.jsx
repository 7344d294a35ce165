import { View } from 'react-native';
import { useStyles } from '../contexts/ThemeContext';

/** Without a `label` it only illustrates the text beside it, and screen readers skip it. */
export function ProgressBar({ value, max = 1, label, style }) {
  const styles = useStyles(makeStyles);
  const percent = max > 0 ? Math.round(100 * Math.min(1, Math.max(0, value / max))) : 0;
  const meaning = label
    ? {
        role: 'progressbar',
        'aria-label': label,
        'aria-valuemin': 0,
        'aria-valuemax': 100,
        'aria-valuenow': percent,
      }
    : { 'aria-hidden': true };
  return (
    <View {...meaning} style={[styles.track, style]}>
      <View style={[styles.bar, { width: `${percent}%` }]} />
    </View>
  );
}

const makeStyles = ({ colors }) => ({
  track: { height: 6, borderRadius: 3, backgroundColor: colors.divider },
  bar: { height: 6, borderRadius: 3, backgroundColor: colors.progress },
});
