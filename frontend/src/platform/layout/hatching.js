/** React Native has no repeating gradient, so the ground stays plain. */
export const hatching = (ground) => ({ backgroundColor: ground });
