/** A browser's Back follows its history. */
export function useBackButton() {}
