/** On a phone's keyboard, Enter is the only way to a new line. */
export const sendOnEnter = () => ({});
