// A browser keeps a page clear of a phone's notch and home bar, unless the page asks for `viewport-fit=cover`.
export { Fragment as SafeAreaProvider } from 'react';

const NONE = { top: 0, right: 0, bottom: 0, left: 0 };

export const useSafeAreaInsets = () => NONE;
