import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform, Pressable, Text, View } from 'react-native';

/** Android's picker is a field that opens a list. On iOS it is a tall wheel, so a field unfolds it. */
export function SelectInput({ label, labels, index, onChange, arrow, style, textStyle }) {
  const [isOpen, setOpen] = useState(false);
  const picker = (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      selectedValue={index}
      onValueChange={(_, chosen) => onChange(chosen)}
      dropdownIconColor={textStyle.color}
      style={{ color: textStyle.color }}
      itemStyle={{ color: textStyle.color }}
    >
      {labels.map((text, position) => (
        <Picker.Item key={position} label={text} value={position} />
      ))}
    </Picker>
  );

  if (Platform.OS === 'android') {
    return <View style={[style, { paddingHorizontal: 0, paddingVertical: 0 }]}>{picker}</View>;
  }
  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={labels[index]}
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        style={({ pressed }) => [style, { paddingRight: 36, opacity: pressed ? 0.7 : 1 }]}
      >
        <Text style={textStyle}>{labels[index]}</Text>
        {arrow}
      </Pressable>
      {isOpen && picker}
    </>
  );
}
