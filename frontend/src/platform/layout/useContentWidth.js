import { useState } from 'react';

/** A `minWidth` that keeps a flexible box as wide as its one child, and the props that the child needs for it. */
export function useContentWidth() {
  const [width, setWidth] = useState(0);
  return [width, { onLayout: ({ nativeEvent }) => setWidth(nativeEvent.layout.width) }];
}
