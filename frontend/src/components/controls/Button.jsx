import { ActivityIndicator } from 'react-native';
import { useStyles, useTheme } from '../../contexts/ThemeContext';
import { TARGET } from '../../styles/layout';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { useControlHeight } from './density';
import { Touchable } from './Touchable';

const inks = ({ colors, tones }) => ({
  primary: colors.onBrand,
  outline: colors.text,
  tonal: tones.green.fg,
  danger: tones.red.fg,
  text: colors.link,
});

/** While `busy` it ignores presses, but keeps the keyboard's focus. `grow` shares out a row's width. */
export function Button({ label, icon, variant = 'primary', size, busy, grow, onPress, style, ...props }) {
  const styles = useStyles(makeStyles);
  const ink = inks(useTheme())[variant];
  const minHeight = useControlHeight();
  const isLarge = size === 'large';
  return (
    <Touchable
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      {...props}
      style={[
        styles.button,
        { minHeight },
        styles[variant],
        isLarge && styles.large,
        grow && styles.grow,
        style,
      ]}
    >
      {busy ? <ActivityIndicator aria-hidden color={ink} /> : icon && <Icon name={icon} color={ink} />}
      <Text variant={isLarge ? 'section' : 'button'} color={ink} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const makeStyles = ({ colors, tones, radius }) => ({
  button: {
    minWidth: TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: radius.control,
  },
  large: { minHeight: 54, borderRadius: radius.tile },
  grow: { flexGrow: 1, flexShrink: 1, alignSelf: 'stretch' },
  primary: { backgroundColor: colors.brand },
  outline: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.outline },
  tonal: { backgroundColor: tones.green.bg },
  danger: { backgroundColor: tones.red.bg, borderWidth: 1, borderColor: tones.red.fg },
  text: { paddingHorizontal: 8 },
});
