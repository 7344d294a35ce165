import { AccessibilityInfo } from 'react-native';
import { createObservable } from '../../utils/observable';

const ICONS = { green: 'check-circle', red: 'alert-circle', amber: 'alert' };

/** What `Toasts` shows. */
export const latestToast = createObservable(null);

/** A brief notice that needs no answer. A refusal belongs in the page, where it stays. */
export function showToast(message, { tone = 'green', icon = ICONS[tone] ?? 'information' } = {}) {
  latestToast.set({ type: 'notice', text1: message, props: { tone, icon } });
  AccessibilityInfo.announceForAccessibility(message);
}
