import { useEffect } from 'react';

export const fontFamily = (name) => `${name}, system-ui, sans-serif`;

export const DISTINCT_SHAPES = { fontFeatureSettings: '"ss02"' };

function addFont(family, url, display = 'swap') {
  const font = new FontFace(family, `url("${url}")`, { display });
  document.fonts.add(font);
  // The system's font stands in for one that does not arrive.
  font.load().catch(() => {});
}

/** A browser swaps each font in as it arrives, so nothing waits and nothing is rendered again. */
export function useFontsReady() {
  useEffect(() => {
    addFont('Inter-Regular', require('../../../assets/fonts/Inter-Regular.woff2'));
    addFont('Inter-Medium', require('../../../assets/fonts/Inter-Medium.woff2'));
    addFont('Inter-SemiBold', require('../../../assets/fonts/Inter-SemiBold.woff2'));
    addFont('Inter-Bold', require('../../../assets/fonts/Inter-Bold.woff2'));
    const icons = require('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
    addFont('MaterialDesignIcons', icons, 'block');
  }, []);
  return true;
}
