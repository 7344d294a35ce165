import { useState } from 'react';
import { View } from 'react-native';
import { PagedList, Row, useIsWide } from '../../../components';
import { hasContent } from '../../../components/feedback/QueryState';
import { useTextScale } from '../../../platform/layout/textScale';

const LEAST_CARD_WIDTH = 380;
const FILL = { flex: 1 };

function inLines(items, columns) {
  return Array.from({ length: Math.ceil(items.length / columns) }, (_, line) => {
    const cells = Array.from({ length: columns }, (_, column) => items[line * columns + column]);
    return { id: cells[0].id, cells };
  });
}

/** A `PagedList` of cards, as many side by side as fit. A card that should fill its cell takes `flexGrow: 1`. */
export function CardGrid({ query, items = query.items, renderCard, ...props }) {
  const isWide = useIsWide();
  const [width, setWidth] = useState(0);
  const fitting = Math.floor(width / (LEAST_CARD_WIDTH * useTextScale()));
  const columns = isWide ? Math.max(1, fitting) : 1;
  // A screen that is covered by another measures as nothing.
  const measure = ({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width);
  const renderLine = ({ item: { cells } }) => (
    <Row gap={12} align="stretch">
      {cells.map((item, column) => (
        <View key={item?.id ?? column} style={FILL}>
          {item && renderCard(item)}
        </View>
      ))}
    </Row>
  );

  return (
    <View style={FILL} onLayout={isWide ? measure : undefined}>
      {(!isWide || width > 0) && (
        <PagedList
          {...props}
          query={query}
          items={inLines(hasContent(query) ? items : [], columns)}
          renderItem={renderLine}
          fullWidth={isWide}
        />
      )}
    </View>
  );
}
