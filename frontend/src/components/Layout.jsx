import { View } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';

export function Stack({ gap = 12, align, grow, style, ...props }) {
  return <View {...props} style={[{ gap, alignItems: align }, grow && { flex: 1 }, style]} />;
}

export function Row({ gap = 8, align = 'center', justify, wrap, grow, style, ...props }) {
  const row = { flexDirection: 'row', gap, alignItems: align, justifyContent: justify };
  return <View {...props} style={[row, wrap && { flexWrap: 'wrap' }, grow && { flex: 1 }, style]} />;
}

export function Divider() {
  return <View style={{ height: 1, backgroundColor: useTheme().colors.divider }} />;
}
