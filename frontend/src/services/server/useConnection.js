import { useText } from '../../contexts/LanguageContext';
import { useObservable } from '../../utils/useObservable';
import { clockOffset } from './serverClock';
import { isOnline } from './serverStatus';

/** For telling the user, never for deciding whether to try. */
export const useIsOnline = () => useObservable(isOnline);

/** "As of 08:47" while `query` shows data that cannot be refreshed, else null. */
export function useDataAge({ dataUpdatedAt }) {
  const { t, format } = useText();
  if (useIsOnline() || !dataUpdatedAt) return null;
  return t('outbox.asOf', { time: format.recentTime(dataUpdatedAt + clockOffset.get()) });
}
