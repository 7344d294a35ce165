/** A phone counts no taps, so time and place alone decide. */
export const mayBeDoubleTap = () => true;
