import { unstable_createElement as createElement } from 'react-native-web';
import { TYPE_SCALE } from '../layout/textScale';

export function DateInput({ value, onChange, min, max, label, style, textStyle, inputProps }) {
  return createElement('input', {
    ...inputProps,
    type: 'date',
    'aria-label': label,
    value: value ?? '',
    min,
    // Without a maximum, browsers take six digits for the year.
    max: max ?? '9999-12-31',
    onChange: (event) => onChange(event.target.value || undefined),
    style: [
      { boxSizing: 'border-box', width: '100%', height: 20 + 24 * TYPE_SCALE, borderStyle: 'solid' },
      style,
      textStyle,
    ],
  });
}
