import { FontDisplay, useFonts } from 'expo-font';

export const fontFamily = (name) => `${name}, system-ui, sans-serif`;

const swapped = (uri) => ({ uri, display: FontDisplay.SWAP });

/** A browser swaps each font in as it arrives, so nothing waits. */
export function useFontsReady() {
  useFonts({
    'Inter-Regular': swapped(require('../../assets/fonts/Inter-Regular.woff2')),
    'Inter-Medium': swapped(require('../../assets/fonts/Inter-Medium.woff2')),
    'Inter-SemiBold': swapped(require('../../assets/fonts/Inter-SemiBold.woff2')),
    'Inter-Bold': swapped(require('../../assets/fonts/Inter-Bold.woff2')),
  });
  return true;
}
