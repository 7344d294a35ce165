import { Card, ListCard } from '../Card';
import { LoadMore } from './LoadMore';
import { QueryState } from '../feedback/QueryState';
import { SectionHeader } from '../SectionHeader';
import { SkeletonList } from '../feedback/Skeleton';
import { Text } from '../Text';

/** The latest few of a paged list, with more on request. */
export function ShortList({ title, query, none, renderItem }) {
  return (
    <>
      <SectionHeader title={title} />
      <QueryState query={query} skeleton={<SkeletonList rows={2} />}>
        {() =>
          query.items.length > 0 ? (
            <ListCard>{query.items.map(renderItem)}</ListCard>
          ) : (
            <Card>
              <Text color="secondary">{none}</Text>
            </Card>
          )
        }
      </QueryState>
      <LoadMore query={query} />
    </>
  );
}
