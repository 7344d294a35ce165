import { fontFamily } from '../platform/layout/fonts';
import { TYPE_SCALE } from '../platform/layout/textScale';

/** Each weight is a family of its own: Android cannot pick among the weights of a font loaded at run time. */
export const weights = {
  regular: { fontFamily: fontFamily('Inter-Regular') },
  medium: { fontFamily: fontFamily('Inter-Medium') },
  semibold: { fontFamily: fontFamily('Inter-SemiBold') },
  bold: { fontFamily: fontFamily('Inter-Bold') },
};

const step = (fontSize, lineHeight, weight) => ({
  fontSize: fontSize * TYPE_SCALE,
  lineHeight: lineHeight * TYPE_SCALE,
  ...weights[weight],
});

export const type = {
  code: step(40, 48, 'bold'),
  display: step(32, 40, 'bold'),
  title: step(22, 28, 'bold'),
  header: step(18, 24, 'bold'),
  section: step(16, 22, 'bold'),
  // Safari on iPhones zooms the page into any field with smaller text.
  input: step(16, 22, 'regular'),
  rowTitle: step(15, 20, 'semibold'),
  body: step(14, 20, 'regular'),
  button: step(14, 20, 'semibold'),
  secondary: step(13, 18, 'regular'),
  caption: step(12, 16, 'regular'),
  pill: step(12, 16, 'semibold'),
  label: { ...step(11, 16, 'bold'), textTransform: 'uppercase', letterSpacing: 0.5 },
  tab: step(11, 16, 'medium'),
};
