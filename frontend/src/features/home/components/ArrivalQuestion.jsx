import { placeName } from '@tenant-housing/common/text/names';
import { Banner } from '../../../components/feedback/Banner';
import { useBusyAttempt } from '../../../components/feedback/useAttempt';
import { useText } from '../../../contexts/LanguageContext';
import { enqueue } from '../../../services/outbox/outbox';

export function ArrivalQuestion({ stay }) {
  const { t } = useText();
  const [isBusy, attempt] = useBusyAttempt();
  const confirm = () => attempt(enqueue('arrival', { stayId: stay.id }, { label: placeName(stay) }));
  return (
    <Banner
      icon="map-marker-check-outline"
      message={t('home.arrival.question')}
      action={{ label: t('home.arrival.confirm'), busy: isBusy, onPress: confirm }}
    />
  );
}
