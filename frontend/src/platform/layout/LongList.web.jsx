// FlashList reuses a row's elements for another row. In a page that would shuffle the order of Tab and of
// screen readers, so here each row keeps its own elements, in the order of the screen.
import { defaultRangeExtractor, measureElement, useVirtualizer } from '@tanstack/react-virtual';
import {
  memo,
  useCallback,
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { ScrollView } from 'react-native';

// The header is line 0, so that its height counts towards each row's place.
const HEADER = Symbol('header');
// The first row is often a heading, so the second stands for those not yet measured.
const SAMPLE_LINE = 2;
// Tall, since it is cheaper to add rows after measuring than to render too many.
const FIRST_GUESS = 200;
const LINES_BEYOND_THE_EDGE = 3;
const AROUND_THE_FOCUS = [-2, -1, 0, 1, 2];

const COLUMN = { display: 'flex', flexDirection: 'column' };
// The virtualizer holds the rows still itself.
const NO_ANCHORING = { overflowAnchor: 'none' };

/** Scrolling and measuring re-render the list, but not the rows that stay. */
const Row = memo(function Row({ renderItem, item, index }) {
  return renderItem({ item, index });
});

export function LongList({
  ref,
  role,
  data,
  renderItem,
  keyExtractor,
  onEndReached,
  onScroll,
  ListHeaderComponent,
  ListFooterComponent,
}) {
  const scroller = useRef(null);
  const usualHeight = useRef(FIRST_GUESS);
  // What is in sight is rendered first.
  const hasRows = useDeferredValue(data.length > 0, false);
  const [focusedKey, setFocusedKey] = useState();
  const focusedLine = data.findIndex((item) => keyExtractor(item) === focusedKey) + 1;
  const keyOfLine = useCallback(
    (line) => (line === 0 ? HEADER : keyExtractor(data[line - 1])),
    [data, keyExtractor],
  );

  // The focused row and its neighbours stay when they scroll away, so that Tab goes on from there.
  const linesToRender = useCallback(
    (range) => {
      const held = focusedLine > 0 ? AROUND_THE_FOCUS.map((step) => focusedLine + step) : [];
      return [...new Set([...defaultRangeExtractor(range), ...held])]
        .filter((line) => line > 0 && line < range.count)
        .sort((one, other) => one - other);
    },
    [focusedLine],
  );

  // eslint-disable-next-line react-hooks/incompatible-library -- nothing memoised is given the virtualizer
  const virtualizer = useVirtualizer({
    count: data.length + 1,
    getItemKey: keyOfLine,
    rangeExtractor: linesToRender,
    getScrollElement: () => scroller.current,
    // A ScrollView replaces its element's `scrollTo`, and would take the virtualizer's usual call as "to the top".
    scrollToFn: (offset, { adjustments = 0 }) =>
      scroller.current?.scrollTo({ y: offset + adjustments, animated: false }),
    estimateSize: () => usualHeight.current,
    measureElement(element, entry, list) {
      const measured = measureElement(element, entry, list);
      if (list.indexFromElement(element) === SAMPLE_LINE && measured) usualHeight.current = measured;
      return measured;
    },
    overscan: hasRows ? LINES_BEYOND_THE_EDGE : 0,
    // With this, the first rows are rendered before anything is measured.
    initialRect: { width: window.innerWidth, height: window.innerHeight },
  });
  const lines = virtualizer.getVirtualItems();
  const height = virtualizer.getTotalSize();
  const endOfHeader = virtualizer.measurementsCache[0].end;

  const isNearEnd = virtualizer.scrollOffset + 2 * virtualizer.scrollRect.height >= height;
  const reachEnd = useEffectEvent(() => onEndReached?.());
  useEffect(() => {
    if (isNearEnd) reachEnd();
  }, [isNearEnd, data]);

  useImperativeHandle(ref, () => ({ scrollToOffset: ({ offset }) => virtualizer.scrollToOffset(offset) }));

  return (
    <ScrollView
      ref={scroller}
      role={role}
      tabIndex={0}
      onScroll={onScroll}
      scrollEventThrottle={16}
      style={NO_ANCHORING}
    >
      <div ref={virtualizer.measureElement} data-index={0} style={COLUMN}>
        {ListHeaderComponent}
      </div>
      {lines.map(({ key, index, start }, place) => (
        <div
          key={key}
          ref={virtualizer.measureElement}
          data-index={index}
          onFocus={() => setFocusedKey(key)}
          style={{ ...COLUMN, marginTop: start - (lines[place - 1]?.end ?? endOfHeader) }}
        >
          <Row renderItem={renderItem} item={data[index - 1]} index={index - 1} />
        </div>
      ))}
      <div style={{ ...COLUMN, marginTop: height - (lines.at(-1)?.end ?? endOfHeader) }}>
        {ListFooterComponent}
      </div>
    </ScrollView>
  );
}
