import { dotted } from '@tenant-housing/common/text/names';
import { Banner } from '../../../components/feedback/Banner';
import { useText } from '../../../contexts/LanguageContext';
import { reloadIntoNewRelease } from '../../../services/server/staySynced';
import { useIsOnline } from '../../../services/server/useConnection';
import { useUnsent } from '../../../services/outbox/useOutbox';
import { useObservable } from '../../../utils/useObservable';

/** Under the header: says that there is no connection, or else that a new release has arrived. */
export function OfflineBanner() {
  const { t } = useText();
  const isOnline = useIsOnline();
  const reload = useObservable(reloadIntoNewRelease);
  const count = useUnsent().filter((entry) => entry.state !== 'attention').length;

  if (isOnline) {
    const action = { label: t('settings.reload'), variant: 'text', onPress: reload };
    return (
      reload && <Banner strip tone="green" icon="update" message={t('settings.newRelease')} action={action} />
    );
  }
  const parts = [t('outbox.offline'), count > 0 && t('outbox.summary.waiting', { count })];
  return <Banner strip tone="amber" icon="cloud-off-outline" message={dotted(parts)} />;
}
