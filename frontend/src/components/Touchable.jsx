import { Pressable, StyleSheet, View } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';

const TOGGLES = ['checkbox', 'radio', 'switch', 'tab'];

/** Anything that can be pressed. A veil in its own shape shows hover and press. */
export function Touchable({ role = 'button', disabled, onPress, style, children, ...props }) {
  const { colors } = useTheme();
  const veil = {
    backgroundColor: colors.text,
    borderRadius: StyleSheet.flatten(style)?.borderRadius,
    pointerEvents: 'none',
  };

  // react-native-web presses only buttons with the space bar.
  function pressWithSpace(event) {
    if (event.key !== ' ' || disabled) return;
    event.preventDefault();
    onPress();
  }

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={onPress}
      onKeyDown={TOGGLES.includes(role) ? pressWithSpace : undefined}
      {...props}
      style={[style, disabled && { opacity: 0.5 }]}
    >
      {({ pressed, hovered }) => (
        <>
          {children}
          {(pressed || hovered) && !disabled && (
            <View style={[StyleSheet.absoluteFill, veil, { opacity: pressed ? 0.12 : 0.04 }]} />
          )}
        </>
      )}
    </Pressable>
  );
}
