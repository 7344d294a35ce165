import { AppState } from 'react-native';

/** Calls `handler(true)` when the app comes to the front, and `handler(false)` when it leaves. */
export function onForegroundChange(handler) {
  const subscription = AppState.addEventListener('change', (state) => handler(state === 'active'));
  return () => subscription.remove();
}

export const onForeground = (handler) => onForegroundChange((isInFront) => isInFront && handler());
