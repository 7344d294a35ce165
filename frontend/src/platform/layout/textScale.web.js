const USUAL_SIZE = 16;

// react-native-web sizes text in pixels, which the browser's font size setting does not reach.
const wanted = parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_SIZE;

export const TYPE_SCALE = Math.max(1, wanted);

export const useTextScale = () => TYPE_SCALE;
