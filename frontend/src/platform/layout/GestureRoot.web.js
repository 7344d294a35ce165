// A browser needs no root for gestures, and without one the library loads only with the first screen that has any.
export const GestureRoot = ({ children }) => children;
