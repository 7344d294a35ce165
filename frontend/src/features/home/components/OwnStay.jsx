import { EmptyState, QueryState } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useHome } from '../../../services/home';

/** Calls `children(stay)` with one of the stays on Home, which the device has offline too. */
export function OwnStay({ id, children }) {
  const { t } = useText();
  return (
    <QueryState query={useHome()}>
      {({ stays }) => {
        const stay = stays.find((own) => own.id === id);
        return stay ? (
          children(stay)
        ) : (
          <EmptyState icon="bed-outline" tone="neutral" title={t('errors.not_found')} />
        );
      }}
    </QueryState>
  );
}
