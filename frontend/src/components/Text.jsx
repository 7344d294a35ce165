import { Text as NativeText } from 'react-native';
import { useText } from '../contexts/LanguageContext';
import { useStyles, useTheme } from '../contexts/ThemeContext';
import { TYPE_SCALE } from '../platform/layout/textScale';
import { useIsTextLarge } from '../styles/layout';
import { weights } from '../styles/type';
import { withLineBreaks } from './lineBreaks';

const QUIET_VARIANTS = ['secondary', 'caption', 'label'];
// Type that is large already grows less, as it does in the phones' own apps.
const HEADLINE_VARIANTS = ['display', 'title'];

/** In a browser the app scales text itself, so it applies the font scaling props here. */
function limited({ fontSize, lineHeight }, { allowFontScaling = true, maxFontSizeMultiplier = Infinity }) {
  const share = (allowFontScaling ? maxFontSizeMultiplier : 1) / TYPE_SCALE;
  return share < 1 && { fontSize: fontSize * share, lineHeight: lineHeight * share };
}

/** `color` is a name from `theme.colors` or a colour; `heading` is a level from 1 to 3. */
export function Text({ variant = 'body', tone, color, weight, align, heading, style, children, ...props }) {
  const { colors, tones, type } = useTheme();
  const styles = useStyles(makeStyles);
  const usual = QUIET_VARIANTS.includes(variant) ? colors.secondary : colors.text;
  const ink = tone ? tones[tone].fg : (colors[color] ?? color ?? usual);
  const scaled = HEADLINE_VARIANTS.includes(variant) ? { maxFontSizeMultiplier: 1.5, ...props } : props;
  // The screen for a failed start has no texts yet.
  const hyphenate = useText()?.hyphenate;
  const breaking = { hyphenate: useIsTextLarge() && hyphenate, isCopyable: props.selectable };
  const mayBreak = typeof children === 'string' && props.numberOfLines !== 1;
  return (
    <NativeText
      {...(heading && { role: 'heading', 'aria-level': heading })}
      {...scaled}
      style={[
        styles.base,
        styles[variant],
        styles[weight],
        { color: ink, textAlign: align },
        limited(type[variant], scaled),
        style,
      ]}
    >
      {mayBreak ? withLineBreaks(children, breaking) : children}
    </NativeText>
  );
}

const makeStyles = ({ type }) => ({ base: { flexShrink: 1 }, ...type, ...weights });
