import { Fragment } from 'react';
import { View } from 'react-native';
import { LongList } from '../../platform/layout/LongList';
import { CardSlice } from '../Card';
import { EmptyState } from '../feedback/EmptyState';
import { Stack } from '../screen/Layout';
import { LoadMore } from './LoadMore';
import { hasContent, QueryPlaceholder, StaleNotice } from '../feedback/QueryState';
import { usePageInsets, useRefreshControl } from '../screen/scrolling';

const keyById = (item) => item.id;

const TableRow = ({ children }) => (
  <View role="row">
    <View role="cell">{children}</View>
  </View>
);

/**
 * The rows of a `usePagedList` query, in a `<Screen scroll={false}>`.
 * `items` replaces those rows, to add headings or entries that still wait in the outbox.
 * `joined` renders them as one card, and `after` follows the last of them. Other props go to `LongList`.
 */
export function PagedList({
  query,
  items,
  renderItem,
  header,
  after,
  empty,
  skeleton,
  joined,
  gap = joined ? 0 : 12,
  fullWidth,
  flush,
  ...props
}) {
  const insets = usePageInsets(fullWidth);
  const refreshControl = useRefreshControl(query.refetch);
  const isLoaded = hasContent(query);
  const rows = items ?? (isLoaded ? query.items : []);
  const column = flush ? undefined : insets.column;
  // The body of a table may hold only rows.
  const Edge = props.role === 'rowgroup' ? TableRow : Fragment;

  function renderRow(row) {
    const isLast = row.index === rows.length - 1;
    return (
      <View style={[column, { paddingBottom: isLast ? 0 : gap }]}>
        {joined ? (
          <CardSlice first={row.index === 0} last={isLast}>
            {renderItem(row)}
          </CardSlice>
        ) : (
          renderItem(row)
        )}
      </View>
    );
  }

  return (
    <LongList
      data={rows}
      renderItem={renderRow}
      keyExtractor={keyById}
      onEndReached={query.isError ? undefined : query.loadMore}
      refreshControl={refreshControl}
      ListHeaderComponent={
        <Edge>
          <Stack style={[column, !flush && { paddingTop: insets.top, paddingBottom: header ? 12 : 0 }]}>
            {header}
            {isLoaded && (
              <StaleNotice
                query={query}
                style={flush ? { marginVertical: 6 } : { marginBottom: header ? 0 : 8 }}
              />
            )}
          </Stack>
        </Edge>
      }
      ListFooterComponent={
        <Edge>
          <View
            style={[insets.column, { paddingTop: rows.length > 0 ? 12 : 0, paddingBottom: insets.bottom }]}
          >
            {!isLoaded && <QueryPlaceholder query={query} skeleton={skeleton} />}
            {isLoaded && rows.length === 0 && !query.hasNextPage && empty && <EmptyState {...empty} />}
            <LoadMore query={query} />
            {isLoaded && !query.hasNextPage && after}
          </View>
        </Edge>
      }
      {...props}
    />
  );
}
