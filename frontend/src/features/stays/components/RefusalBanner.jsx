import { Banner, ErrorBanner } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';

/** Why a change failed. Where the room is taken, it says by whom. */
export function RefusalBanner({ error }) {
  const { t, format } = useText();
  if (error?.code !== 'stay_overlap' || !error.details.name) return <ErrorBanner error={error} />;
  return <Banner tone="red" message={t('crew.overlap.named', format.params(error.details))} />;
}
