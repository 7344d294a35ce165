import { registerRootComponent } from 'expo';
import { keepClearOfKeyboard } from '../inputs/keyboardRoom.web';
import { watchInstallPrompt } from './homeScreen.web';

// For whoever set up the server, and shown before any language can load.
const NEEDS_HTTPS = 'Tenant Housing runs only over HTTPS, or on localhost. Open it at an https:// address.';

/** Elsewhere a browser offers neither the encryption nor the offline start that the app is built on. */
export function launch(App) {
  const root = document.getElementById('root');
  if (!__DEV__) new Worker('/app/warm-intl.js');
  watchInstallPrompt();
  keepClearOfKeyboard();
  // Not from the script's top level: a stack trace that reaches it makes V8 parse the whole script once more.
  if (isSecureContext) queueMicrotask(() => registerRootComponent(App));
  else root.textContent = NEEDS_HTTPS;
}
