import { View } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';
import { useIsTextLarge } from '../styles/layout';
import { Icon } from './Icon';
import { Text } from './Text';

function Disc({ tone, size, style, children }) {
  const backgroundColor = useTheme().tones[tone].bg;
  const disc = { width: size, height: size, borderRadius: size / 2, backgroundColor };
  return (
    <View aria-hidden style={[disc, { alignItems: 'center', justifyContent: 'center' }, style]}>
      {children}
    </View>
  );
}

export function RoundIcon({ icon, tone = 'neutral', size = 40, style }) {
  return (
    <Disc tone={tone} size={size} style={style}>
      <Icon name={icon} tone={tone} size={Math.round(size * 0.55)} />
    </Disc>
  );
}

function initials(name) {
  const letters = name.match(/\S+/g)?.map((word) => Array.from(word)[0]) ?? [];
  return (letters.length > 1 ? letters[0] + letters.at(-1) : letters.join('')).toUpperCase();
}

/** It repeats the name beside it, so large text gets its room. */
export function Avatar({ name, tone = 'blue', size = 40 }) {
  if (useIsTextLarge()) return null;
  return (
    <Disc tone={tone} size={size}>
      <Text
        weight="bold"
        tone={tone}
        allowFontScaling={false}
        style={{ fontSize: size / 3, lineHeight: size / 2 }}
      >
        {initials(name ?? '')}
      </Text>
    </Disc>
  );
}
