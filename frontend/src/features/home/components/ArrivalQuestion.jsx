import { placeName } from '@tenant-housing/common/text/names';
import { Card } from '../../../components/Card';
import { Button } from '../../../components/controls/Button';
import { useBusyAttempt } from '../../../components/feedback/useAttempt';
import { ListRow } from '../../../components/lists/ListRow';
import { useText } from '../../../contexts/LanguageContext';
import { enqueue } from '../../../services/outbox/outbox';

export function ArrivalQuestion({ stay }) {
  const { t } = useText();
  const [isBusy, attempt] = useBusyAttempt();
  const confirm = () => attempt(enqueue('arrival', { stayId: stay.id }, { label: placeName(stay) }));
  return (
    <Card flush>
      <ListRow
        title={t('home.arrival.question')}
        trailing={
          <Button variant="tonal" label={t('home.arrival.confirm')} busy={isBusy} onPress={confirm} />
        }
      />
    </Card>
  );
}
