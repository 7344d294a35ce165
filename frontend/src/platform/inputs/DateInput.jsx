import DateTimePicker from '@react-native-community/datetimepicker';
import { useEffect, useRef, useState } from 'react';
import { Keyboard, Modal, Platform, Pressable, StyleSheet, Text, View } from 'react-native';
import { ANY_WAY_UP } from '../../styles/layout';

// The picker speaks in instants of the phone's own zone. Noon there is the same day whatever the daylight saving.
function toLocalNoon(date) {
  const [year, month, day] = date.split('-').map(Number);
  return new Date(year, month - 1, day, 12);
}

const toCalendarDate = (picked) =>
  new Date(Date.UTC(picked.getFullYear(), picked.getMonth(), picked.getDate())).toISOString().slice(0, 10);

/** Android's picker is a dialog already. The calendar on iOS is wider than a field that shares its row. */
function OverScreen({ onClose, style, children }) {
  if (Platform.OS !== 'ios') return children;
  return (
    <Modal transparent animationType="fade" supportedOrientations={ANY_WAY_UP} onRequestClose={onClose}>
      <View style={styles.scrim} onAccessibilityEscape={onClose}>
        <Pressable accessible={false} style={StyleSheet.absoluteFill} onPress={onClose} />
        <View style={[style, styles.calendar]}>{children}</View>
      </View>
    </Modal>
  );
}

/** Its props stay as they were when it opened: Android's dialog jumps back to its first day at each new one. */
function Calendar({ day, min, max, language, onChoose, onClose }) {
  const latest = useRef(null);
  useEffect(() => {
    latest.current = { onChoose, onClose };
  });
  const [props] = useState(() => ({
    value: day ? toLocalNoon(day) : new Date(),
    minimumDate: min ? toLocalNoon(min) : undefined,
    maximumDate: max ? toLocalNoon(max) : undefined,
    onValueChange: (_, picked) => latest.current.onChoose(toCalendarDate(picked)),
    onDismiss: () => latest.current.onClose(),
  }));
  const display = Platform.OS === 'ios' ? 'inline' : 'default';
  return <DateTimePicker mode="date" display={display} locale={language} {...props} />;
}

/** Takes and gives `YYYY-MM-DD`. `text` is what the closed field shows. */
export function DateInput({ value, onChange, min, max, label, text, language, style, textStyle }) {
  const [isOpen, setOpen] = useState(false);
  const close = () => setOpen(false);

  function toggle() {
    Keyboard.dismiss();
    // The calendar on iOS reports no tap on the day that it opens on, so opening it chooses that day.
    if (Platform.OS === 'ios' && !value) onChange(min ?? toCalendarDate(new Date()));
    setOpen(!isOpen);
  }

  function choose(date) {
    close();
    onChange(date);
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
        <OverScreen onClose={close} style={style}>
          <Calendar day={value || min} {...{ min, max, language }} onChoose={choose} onClose={close} />
        </OverScreen>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: 'rgba(3, 7, 18, 0.6)' },
  calendar: { paddingHorizontal: 0, borderWidth: 0 },
});
