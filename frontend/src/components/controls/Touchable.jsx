import { Pressable, StyleSheet, View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { ignoreSecondTap } from './ignoreSecondTap';

const TOGGLES = ['checkbox', 'radio', 'switch', 'tab'];

function Veil({ over, opacity }) {
  const veil = {
    backgroundColor: useTheme().colors.text,
    borderRadius: StyleSheet.flatten(over)?.borderRadius,
    pointerEvents: 'none',
    opacity,
  };
  return <View style={[StyleSheet.absoluteFill, veil]} />;
}

/**
 * Anything that can be pressed. An overlay in its own shape shows hover and press.
 * A double tap counts once, unless it is `repeatable`, as a stepper is.
 */
export function Touchable({ role = 'button', disabled, repeatable, onPress, style, children, ...props }) {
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
      onPress={repeatable ? onPress : ignoreSecondTap(onPress)}
      onKeyDown={TOGGLES.includes(role) ? pressWithSpace : undefined}
      {...props}
      style={[style, disabled && { opacity: 0.5 }]}
    >
      {({ pressed, hovered }) => (
        <>
          {children}
          {(pressed || hovered) && !disabled && <Veil over={style} opacity={pressed ? 0.12 : 0.04} />}
        </>
      )}
    </Pressable>
  );
}
