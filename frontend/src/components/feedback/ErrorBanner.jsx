import { useText } from '../../contexts/LanguageContext';
import { Banner } from './Banner';

/** Why something failed, in the reader's language. Without an `error` it is nothing. */
export function ErrorBanner({ error }) {
  const { t, format, errorText } = useText();
  // A warning that the user chose to heed is no failure.
  if (!error || error.code === 'needs_confirmation') return null;
  const namesOccupant = error.code === 'stay_overlap' && error.details.name;
  return (
    <Banner
      tone="red"
      message={namesOccupant ? t('crew.overlap.named', format.params(error.details)) : errorText(error)}
    />
  );
}
