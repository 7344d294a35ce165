import { CardSlice, PagedList, SectionHeader } from '../../../components';

function withHeadings(items, headingOf) {
  const headings = items.map(headingOf);
  return items.flatMap((item, index) => {
    const heading = headings[index];
    const row = {
      id: item.id,
      item,
      first: headings[index - 1] !== heading,
      last: headings[index + 1] !== heading,
    };
    return row.first ? [{ id: `before ${item.id}`, heading }, row] : [row];
  });
}

/** A `PagedList` with one card for each run of items that share `headingOf(item)`. */
export function GroupedList({ query, headingOf, renderRow, ...list }) {
  return (
    <PagedList
      query={query}
      items={withHeadings(query.items, headingOf)}
      gap={0}
      getItemType={(row) => (row.heading ? 'heading' : 'item')}
      renderItem={({ item: { heading, item, first, last }, index }) =>
        heading ? (
          <SectionHeader title={heading} style={{ marginTop: index === 0 ? 4 : 20, marginBottom: 8 }} />
        ) : (
          <CardSlice first={first} last={last}>
            {renderRow(item)}
          </CardSlice>
        )
      }
      {...list}
    />
  );
}
