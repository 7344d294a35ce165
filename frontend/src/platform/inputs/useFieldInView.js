import { useEffect } from 'react';
import { Keyboard, Platform, TextInput } from 'react-native';

// Leaves room for the field's hint or refusal.
const MARGIN = 32;

function reveal(scroller) {
  const field = TextInput.State.currentlyFocusedInput();
  if (!field || !scroller?.contains(field)) return;
  const hidden = field.getBoundingClientRect().bottom + MARGIN - scroller.getBoundingClientRect().bottom;
  if (hidden > 0) scroller.scrollTo({ y: scroller.scrollTop + hidden });
}

/** Scrolls the focused field clear of the keyboard. Android does that itself, and iOS not for a field of several lines. */
export function useFieldInView(scrollRef) {
  useEffect(() => {
    if (Platform.OS !== 'ios') return undefined;
    const subscription = Keyboard.addListener('keyboardDidShow', () => reveal(scrollRef.current));
    return () => subscription.remove();
  }, [scrollRef]);
}
