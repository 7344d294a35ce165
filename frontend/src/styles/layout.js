import { useWindowDimensions } from 'react-native';

export const TARGET = 44;
export const HEADER_HEIGHT = 56;
export const SIDEBAR_WIDTH = 256;
export const READABLE_WIDTH = 720;
/** How far the tab bar's centre button rises over the screen. */
export const CENTRE_BUTTON_RISE = 28;
/** For a Modal, which on an iPhone would otherwise turn the screen upright. */
export const ANY_WAY_UP = ['portrait', 'landscape'];

const WIDE_FROM = 1024;

/** Whether the window has room for the sidebar, and for two panes beside it. */
export const useIsWide = () => useWindowDimensions().width >= WIDE_FROM;
