import { useState } from 'react';

const BORDERS = 2;

/** A browser's field does not grow with its text by itself. */
export function useGrowingField({ text, least, most }) {
  const [textHeight, setTextHeight] = useState(0);
  const height = Math.min(most, Math.max(least, text ? textHeight + BORDERS : 0));
  return {
    onContentSizeChange: ({ nativeEvent }) => setTextHeight(nativeEvent.contentSize.height),
    inputStyle: { minHeight: height, height },
  };
}
