import { useState } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { useStyles, useTheme } from '../../contexts/ThemeContext';
import { useTextScale } from '../../platform/layout/textScale';
import { TARGET, useIsWide } from '../../styles/layout';
import { Icon } from '../Icon';
import { useControlHeight } from './density';
import { ignoreSecondTap } from './ignoreSecondTap';
import { Menu } from './Menu';
import { Text } from '../Text';

function ChipFrame({ label, icon, trailingIcon, isOn, tone: ownTone, onPress, ...props }) {
  const styles = useStyles(makeStyles);
  const maxWidth = 260 * useTextScale();
  const { tones } = useTheme();
  const minHeight = useControlHeight();
  const tone = ownTone ?? (isOn ? 'green' : 'neutral');
  const { bg, fg } = tones[tone];
  return (
    <Pressable
      role="button"
      onPress={ignoreSecondTap(onPress)}
      {...props}
      style={[styles.target, { maxWidth, minHeight }]}
    >
      {({ pressed, hovered }) => (
        <View
          style={[
            styles.chip,
            { minHeight: Math.min(36, minHeight) },
            hovered && styles.hovered,
            isOn && styles.on,
            ownTone && { backgroundColor: bg, borderColor: isOn || hovered ? fg : bg },
            pressed && styles.pressed,
          ]}
        >
          {icon && <Icon name={icon} size={16} tone={tone} />}
          <Text variant="secondary" weight="semibold" tone={tone} numberOfLines={1}>
            {label}
          </Text>
          {trailingIcon && <Icon name={trailingIcon} size={18} tone={tone} />}
        </View>
      )}
    </Pressable>
  );
}

export function Chip({ selected, icon, ...props }) {
  return (
    <ChipFrame
      // Phones read the first and browsers the second.
      accessibilityState={{ selected }}
      aria-pressed={selected}
      icon={selected ? 'check' : icon}
      isOn={selected}
      {...props}
    />
  );
}

/** A filter with several values. The first option is the one that filters nothing. */
export function MenuChip({ label, icon, options, value, onChange }) {
  const [isOpen, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value) ?? options[0];
  return (
    <>
      <ChipFrame
        label={chosen.label}
        aria-label={`${label}: ${chosen.label}`}
        aria-haspopup="dialog"
        icon={icon}
        trailingIcon="chevron-down"
        isOn={chosen !== options[0]}
        onPress={() => setOpen(true)}
      />
      <Menu
        visible={isOpen}
        title={label}
        options={options}
        value={chosen.value}
        onChange={onChange}
        onClose={() => setOpen(false)}
      />
    </>
  );
}

/** Scrolls sideways under a finger, out to the screen's edges, and wraps where there is a mouse. */
export function ChipRow({ children }) {
  const styles = useStyles(makeStyles);
  if (useIsWide()) return <View style={styles.wrapped}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrolled}
    >
      {children}
    </ScrollView>
  );
}

const makeStyles = ({ colors, tones, radius }) => ({
  target: { justifyContent: 'center', borderRadius: radius.round },
  chip: {
    minWidth: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 12,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  hovered: { borderColor: colors.outline },
  pressed: { opacity: 0.7 },
  on: { backgroundColor: tones.green.bg, borderColor: colors.link },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8, marginVertical: -4 },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -16, marginVertical: -4 },
  scrolled: { gap: 8, paddingHorizontal: 16 },
});
