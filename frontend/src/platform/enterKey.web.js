const hasMouse = () => window.matchMedia('(pointer: fine)').matches;

/** Props for a field of several lines: on a computer Enter calls `send`, and Shift+Enter starts a new line. */
export const sendOnEnter = (send) => ({
  onKeyPress(event) {
    if (event.key !== 'Enter' || event.shiftKey || event.nativeEvent.isComposing || !hasMouse()) return;
    event.preventDefault();
    send();
  },
});
