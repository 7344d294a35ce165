import { useSyncExternalStore } from 'react';

function subscribe(onChange) {
  window.addEventListener('languagechange', onChange);
  return () => window.removeEventListener('languagechange', onChange);
}

// Not expo-localization, which also works out each language's number formats, and so slows the start.
export const useDeviceLanguages = () =>
  useSyncExternalStore(subscribe, () => navigator.languages.join())
    .split(',')
    .map((tag) => tag.split('-')[0]);
