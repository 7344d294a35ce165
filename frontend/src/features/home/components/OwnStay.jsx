import { EmptyState } from '../../../components';
import { hasContent, QueryPlaceholder } from '../../../components/QueryState';
import { useText } from '../../../contexts/LanguageContext';
import { useHome } from '../../../services/home';

/** Calls `children(stay)` with one of the stays on Home, which the device has offline too. */
export function OwnStay({ id, children }) {
  const { t } = useText();
  const query = useHome();
  if (!hasContent(query)) return <QueryPlaceholder query={query} />;
  const stay = query.data.stays.find((own) => own.id === id);
  return stay ? (
    children(stay)
  ) : (
    <EmptyState icon="bed-outline" tone="neutral" title={t('errors.not_found')} />
  );
}
