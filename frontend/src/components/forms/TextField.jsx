import { TextInput } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { Field, useControl } from './Field';

const SEVERAL_LINES = { minHeight: 104, textAlignVertical: 'top' };

/** Props that it does not know go to the TextInput. With `hideLabel`, only screen readers get the label. */
export function TextField({
  label,
  hideLabel,
  optional,
  hint,
  problem,
  error,
  value,
  onChange,
  onBlur,
  style,
  inputStyle,
  ...props
}) {
  const { colors } = useTheme();
  const control = useControl({ problem, error, hint });
  return (
    <Field label={!hideLabel && label} {...{ optional, hint, problem, error, style }} noteId={control.noteId}>
      <TextInput
        {...control.inputProps}
        aria-label={label}
        value={value ?? ''}
        onChangeText={onChange}
        onBlur={(event) => {
          control.inputProps.onBlur();
          onBlur?.(event);
        }}
        placeholderTextColor={colors.outline}
        {...props}
        style={[control.style, control.textStyle, props.multiline && SEVERAL_LINES, inputStyle]}
      />
    </Field>
  );
}
