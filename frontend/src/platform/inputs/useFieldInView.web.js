/** A browser keeps the focused field in view by itself. */
export function useFieldInView() {}
