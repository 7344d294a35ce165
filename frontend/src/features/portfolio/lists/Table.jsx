import { useWindowDimensions, View } from 'react-native';
import { Card, Dense, Icon, PagedList, Text, Touchable, useControlHeight } from '../../../components';
import { useStyles } from '../../../contexts/ThemeContext';
import { useTextScale } from '../../../platform/layout/textScale';

const FITS_FROM = 1240;
const ARIA_SORTS = { asc: 'ascending', desc: 'descending' };

export const useTableFits = () => useWindowDimensions().width >= FITS_FROM * useTextScale();

const sizeOf = ({ flex, width }) => ({ flex, width });

function Heading({ column, order, onSort }) {
  const styles = useStyles(makeStyles);
  const minHeight = useControlHeight();
  const title = (
    <Text variant="label" color={order ? 'text' : 'secondary'} numberOfLines={1}>
      {column.title}
    </Text>
  );
  return (
    <View
      role={column.title ? 'columnheader' : 'cell'}
      aria-sort={ARIA_SORTS[order]}
      style={[styles.heading, sizeOf(column)]}
    >
      {column.sort ? (
        <Touchable repeatable onPress={onSort} style={[styles.sorter, { minHeight }]}>
          {title}
          <Icon
            name={{ asc: 'arrow-up', desc: 'arrow-down' }[order] ?? 'unfold-more-horizontal'}
            size={14}
            color={order ? 'link' : 'outline'}
          />
        </Touchable>
      ) : (
        title
      )}
    </View>
  );
}

/** A heading sorts upwards, then downwards, and then gives the list its usual order again. */
function sortingAfter(pressed, { sort, order }) {
  if (pressed !== sort) return { sort: pressed, order: undefined };
  return order === 'asc' ? { sort, order: 'desc' } : { sort: undefined, order: undefined };
}

/**
 * A `PagedList` under headings that stay in place. A column is `{ title, sort, flex or width, cell(item) }`, and
 * `spanning(item)` gives what fills a row by itself, if anything does.
 */
export function Table({ columns, sort, order = 'asc', onSort, spanning, label, ...list }) {
  const styles = useStyles(makeStyles);
  function renderItem({ item }) {
    const whole = spanning?.(item);
    return (
      <View role="row" style={whole ? styles.band : styles.row}>
        {whole ? (
          <View role="cell">{whole}</View>
        ) : (
          columns.map((column, index) => (
            <View key={`${item.id} ${index}`} role="cell" style={[styles.cell, sizeOf(column)]}>
              {column.cell(item)}
            </View>
          ))
        )}
      </View>
    );
  }

  return (
    <Dense height={26}>
      <Card flush role="table" aria-label={label} style={styles.table}>
        <View role="row" style={[styles.row, styles.headings]}>
          {columns.map((column, index) => (
            <Heading
              key={index}
              column={column}
              order={sort && column.sort === sort ? order : undefined}
              onSort={() => onSort(sortingAfter(column.sort, { sort, order }))}
            />
          ))}
        </View>
        <PagedList
          key={`${sort} ${order}`}
          flush
          fullWidth
          role="rowgroup"
          gap={0}
          renderItem={renderItem}
          {...list}
        />
      </Card>
    </Dense>
  );
}

const makeStyles = ({ colors, tones }) => ({
  table: { flex: 1, marginHorizontal: 20, marginBottom: 12 },
  row: {
    minHeight: 40,
    flexDirection: 'row',
    gap: 12,
    paddingHorizontal: 16,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  headings: { minHeight: 36 },
  heading: { justifyContent: 'center' },
  sorter: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    marginHorizontal: -4,
    paddingHorizontal: 4,
    borderRadius: 6,
  },
  cell: { alignItems: 'flex-start', justifyContent: 'center', paddingVertical: 4 },
  band: { paddingHorizontal: 16, paddingVertical: 4, backgroundColor: tones.neutral.bg },
});
