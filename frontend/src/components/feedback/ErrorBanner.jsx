import { useText } from '../../contexts/LanguageContext';
import { Banner } from './Banner';

/** Why something failed, in the reader's language. Without an `error` it is nothing. */
export function ErrorBanner({ error }) {
  const { errorText } = useText();
  return error ? <Banner tone="red" message={errorText(error)} /> : null;
}
