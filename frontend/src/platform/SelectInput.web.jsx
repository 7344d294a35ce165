import { Picker } from '@react-native-picker/picker';

export function SelectInput({ label, labels, index, onChange, style, textStyle, inputProps }) {
  return (
    <Picker
      {...inputProps}
      aria-label={label}
      selectedValue={index}
      onValueChange={(_, chosen) => onChange(chosen)}
      style={[{ width: '100%' }, style, textStyle]}
    >
      {labels.map((text, position) => (
        <Picker.Item key={position} label={text} value={position} />
      ))}
    </Picker>
  );
}
