import { useWindowDimensions } from 'react-native';
import { useTextScale } from '../platform/layout/textScale';

export const TARGET = 44;
export const HEADER_HEIGHT = 56;
export const SIDEBAR_WIDTH = 256;
export const READABLE_WIDTH = 720;
/** How far the tab bar's centre button rises over the screen. */
export const CENTRE_BUTTON_RISE = 28;
/** For a Modal, which on an iPhone would otherwise turn the screen upright. */
export const ANY_WAY_UP = ['portrait', 'landscape'];

const WIDE_FROM = 1024;
const LARGE_TEXT_FROM = 1.4;

/** Whether text is so large that what usually shares its line should give way. */
export const useIsTextLarge = () => useTextScale() >= LARGE_TEXT_FROM;

/** A style for text in a wrapping row: it takes the free width, and a line of its own when that is under `width`. */
export const useRoomForText = (width) => ({ flexGrow: 1, flexShrink: 1, flexBasis: width * useTextScale() });

/** Whether the window has room for the sidebar, and for two panes beside it. */
export const useIsWide = () => useWindowDimensions().width >= WIDE_FROM;
