import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import { useTheme } from '../contexts/ThemeContext';

/**
 * Decoration: the text beside it carries the meaning.
 * Write each name whole and in quotes, since the web build keeps only the icons that it finds so in the source.
 */
export function Icon({ name, size = 20, tone, color = 'secondary', style }) {
  const { colors, tones } = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={tone ? tones[tone].fg : (colors[color] ?? color)}
      style={[{ width: size, height: size, lineHeight: size }, style]}
    />
  );
}
