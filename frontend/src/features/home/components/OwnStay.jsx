import { EmptyState } from '../../../components';
import { hasContent, QueryPlaceholder } from '../../../components/feedback/QueryState';
import { useText } from '../../../contexts/LanguageContext';
import { useHome } from '../../../services/home';

/** One of the stays on Home, which the device has offline too. */
export const useOwnStay = (id) => useHome().data?.stays.find((own) => own.id === id);

/** Calls `children(stay)` with it, or says why it is not there. */
export function OwnStay({ id, children }) {
  const { t } = useText();
  const query = useHome();
  const stay = useOwnStay(id);
  if (!hasContent(query)) return <QueryPlaceholder query={query} />;
  return stay ? (
    children(stay)
  ) : (
    <EmptyState icon="bed-outline" tone="neutral" title={t('errors.not_found')} />
  );
}
