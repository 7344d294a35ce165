/** On a phone's keyboard, Enter is the only way to a new line. */
export const sendOnEnter = () => ({});

/** And in a form it only puts the keyboard away. */
export const submitOnEnter = () => ({});
