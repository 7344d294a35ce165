/** On a phone's keyboard, Enter is the only way to a new line. */
export const sendOnEnter = () => ({});

/** In a form, a phone's Enter only dismisses the keyboard. */
export const submitOnEnter = () => ({});
