import { Picker } from '@react-native-picker/picker';
import { View } from 'react-native';

export function SelectInput({ label, labels, index, onChange, arrow, style, textStyle, inputProps }) {
  return (
    <View>
      <Picker
        {...inputProps}
        aria-label={label}
        selectedValue={index}
        onValueChange={(_, chosen) => onChange(chosen)}
        style={[
          style,
          textStyle,
          { width: '100%', appearance: 'none', paddingRight: 36, textOverflow: 'ellipsis' },
        ]}
      >
        {labels.map((text, position) => (
          <Picker.Item key={position} label={text} value={position} />
        ))}
      </Picker>
      {arrow}
    </View>
  );
}
