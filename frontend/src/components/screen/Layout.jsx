import { View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { useRoomForText } from '../../styles/layout';

/** In a wrapping row, `needs` is the least width for its text at the usual size. */
export function Stack({ gap = 12, align, grow, needs, style, ...props }) {
  const room = useRoomForText(needs);
  return <View {...props} style={[{ gap, alignItems: align }, grow && { flex: 1 }, needs && room, style]} />;
}

export function Row({ gap = 8, align = 'center', justify, wrap, grow, style, ...props }) {
  const row = { flexDirection: 'row', gap, alignItems: align, justifyContent: justify };
  return <View {...props} style={[row, wrap && { flexWrap: 'wrap' }, grow && { flex: 1 }, style]} />;
}

export function Divider() {
  return <View style={{ height: 1, backgroundColor: useTheme().colors.divider }} />;
}
