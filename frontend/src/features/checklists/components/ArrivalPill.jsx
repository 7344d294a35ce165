import { Pill } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useToday } from '../../../services/server/useToday';

/** When a room's next resident comes, which is when its door code and photos must be ready. */
export function ArrivalPill({ date }) {
  const { t, format } = useText();
  const today = useToday();
  if (!date) return <Pill label={t('today.arrival.none')} />;
  if (date < today) return <Pill tone="red" icon="alert" label={t('today.arrival.past')} />;
  if (date === today) return <Pill tone="red" icon="login" label={t('today.arrival.today')} />;
  return <Pill tone="blue" icon="login" label={t('today.arrival.on', { date: format.day(date) })} />;
}
