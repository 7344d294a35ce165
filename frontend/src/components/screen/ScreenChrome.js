import { createContext } from 'react';

/**
 * What the navigation adds to the screens in it: `isTab`, `canGoBack`, and the elements
 * `status` (left in the header), `actions` (right in it) and `banner` (under it).
 */
export const ScreenChrome = createContext({});
