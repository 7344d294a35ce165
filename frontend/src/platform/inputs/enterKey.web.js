import { hasMouse } from './pointer.web';

/** Props for a field of several lines: on a computer Enter calls `send`, and Shift+Enter starts a new line. */
export const sendOnEnter = (send) => ({
  onKeyPress(event) {
    if (event.key !== 'Enter' || event.shiftKey || event.nativeEvent.isComposing || !hasMouse()) return;
    event.preventDefault();
    send();
  },
});

/** Props for what holds a form: Enter in a field of one line calls `submit`, as in any web page. */
export const submitOnEnter = (submit) => ({
  // A TextInput lets no key bubble.
  onKeyDownCapture({ key, repeat, target, nativeEvent }) {
    const isInField = target.matches('input:not([role="searchbox"])');
    if (key === 'Enter' && isInField && !repeat && !nativeEvent.isComposing) submit?.();
  },
});
