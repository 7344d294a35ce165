import { View } from 'react-native';
import { Text } from '../Text';
import { useStyles } from '../../contexts/ThemeContext';

/** A caption in a lower corner of a picture. */
export function Caption({ text, side = 'left' }) {
  const styles = useStyles(makeStyles);
  if (!text) return null;
  return (
    <View style={[styles.caption, { [side]: 12 }]}>
      <Text variant="pill" color="onBrand" maxFontSizeMultiplier={1.5}>
        {text}
      </Text>
    </View>
  );
}

const makeStyles = ({ colors }) => ({
  caption: {
    position: 'absolute',
    bottom: 12,
    maxWidth: '45%',
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: 8,
    backgroundColor: colors.hero,
    pointerEvents: 'none',
  },
});
