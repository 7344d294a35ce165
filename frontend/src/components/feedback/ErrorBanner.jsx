import { useText } from '../../contexts/LanguageContext';
import { Banner } from './Banner';

/** Why something failed, in the reader's language. Without an `error` it is nothing. */
export function ErrorBanner({ error }) {
  const { errorText } = useText();
  // A warning that the user chose to heed is no failure.
  if (!error || error.code === 'needs_confirmation') return null;
  return <Banner tone="red" message={errorText(error)} />;
}
