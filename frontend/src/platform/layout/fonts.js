import { useFonts } from 'expo-font';

export const fontFamily = (name) => name;

/** Inter's second set of shapes, which tells I from l and O from 0. */
export const DISTINCT_SHAPES = { fontVariant: ['stylistic-two'] };

/** A phone does not re-render text when its font arrives, so the app waits for them. */
export function useFontsReady() {
  const [loaded, error] = useFonts({
    'Inter-Regular': require('../../../assets/fonts/Inter-Regular.otf'),
    'Inter-Medium': require('../../../assets/fonts/Inter-Medium.otf'),
    'Inter-SemiBold': require('../../../assets/fonts/Inter-SemiBold.otf'),
    'Inter-Bold': require('../../../assets/fonts/Inter-Bold.otf'),
  });
  return loaded || Boolean(error);
}
