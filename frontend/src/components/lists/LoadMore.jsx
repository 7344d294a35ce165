import { useText } from '../../contexts/LanguageContext';
import { Button } from '../controls/Button';

/** The way to the next page of a `usePagedList` query, for as long as there is one. */
export function LoadMore({ query }) {
  const { t } = useText();
  if (!query.hasNextPage) return null;
  return (
    <Button
      variant="text"
      label={t('ui.loadMore')}
      busy={query.isFetchingNextPage}
      onPress={query.loadMore}
    />
  );
}
