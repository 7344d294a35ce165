import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Keyboard, Platform, Pressable, Text } from 'react-native';

// The picker speaks in instants of the phone's own zone. Noon there is the same day whatever the daylight saving.
function toLocalNoon(date) {
  const [year, month, day] = date.split('-').map(Number);
  return new Date(year, month - 1, day, 12);
}

const toCalendarDate = (picked) =>
  new Date(Date.UTC(picked.getFullYear(), picked.getMonth(), picked.getDate())).toISOString().slice(0, 10);

/** Takes and gives `YYYY-MM-DD`. `text` is what the closed field shows. */
export function DateInput({ value, onChange, min, max, label, text, language, style, textStyle }) {
  const [isOpen, setOpen] = useState(false);
  const shown = value || min;

  function toggle() {
    Keyboard.dismiss();
    // The calendar on iOS reports no tap on the day that it opens on, so opening it chooses that day.
    if (Platform.OS === 'ios' && !value) onChange(min ?? toCalendarDate(new Date()));
    setOpen(!isOpen);
  }

  function choose(_, picked) {
    setOpen(false);
    onChange(toCalendarDate(picked));
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={text}
        aria-expanded={isOpen}
        onPress={toggle}
        style={({ pressed }) => [style, { justifyContent: 'center', opacity: pressed ? 0.7 : 1 }]}
      >
        <Text style={textStyle}>{text}</Text>
      </Pressable>
      {isOpen && (
        <DateTimePicker
          mode="date"
          display={Platform.OS === 'ios' ? 'inline' : 'default'}
          locale={language}
          value={shown ? toLocalNoon(shown) : new Date()}
          minimumDate={min ? toLocalNoon(min) : undefined}
          maximumDate={max ? toLocalNoon(max) : undefined}
          onValueChange={choose}
          onDismiss={() => setOpen(false)}
        />
      )}
    </>
  );
}
