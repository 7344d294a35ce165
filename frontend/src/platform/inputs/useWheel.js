/** Phones have no wheel. */
export function useWheel() {}
