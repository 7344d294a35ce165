// A phone's screen reader follows a new screen or dialog by itself.
export const useScreenFocus = () => ({});
export const useDialogFocus = () => {};
export function useLateFocus() {}
