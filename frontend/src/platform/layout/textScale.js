import { useWindowDimensions } from 'react-native';

/** What the app must multiply its type sizes by. A phone enlarges text itself. */
export const TYPE_SCALE = 1;

/** How many times larger than usual the user wants text. */
export const useTextScale = () => useWindowDimensions().fontScale;
