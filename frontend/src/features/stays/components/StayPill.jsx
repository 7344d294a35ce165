import { daysBetween } from '@tenant-housing/common/rules/dates';
import { statusText } from '@tenant-housing/common/text/statuses';
import { Pill } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { isAwaited, STAY_LOOKS, stayState } from '../looks';

/** How a stay stands, as said of its resident or, with `ofRoom`, of its room. */
export function StayPill({ stay, today, ofRoom }) {
  const { t } = useText();
  const state = stayState(stay, today);
  if (stay.noShow) return <Pill icon="account-cancel-outline" tone="red" label={t('stays.noShow.name')} />;
  if (stay.closeReason === 'cancelled')
    return <Pill icon="close" label={statusText(t, 'stay', 'cancelled')} />;
  if (state === 'past' && stay.userId && stay.status !== 'closed') {
    return <Pill icon="clipboard-check-outline" tone="amber" label={t('status.moving_out')} />;
  }
  if (state !== 'past' && stay.away?.some(({ start, end }) => start <= today && today <= end)) {
    return <Pill icon="bag-suitcase-outline" label={t('stays.away.name')} />;
  }
  if (state !== 'past' && isAwaited(stay, today)) {
    return stay.start === today ? (
      <Pill {...STAY_LOOKS.arriving} label={t('stays.arrivesToday')} />
    ) : (
      <Pill icon="account-question-outline" tone="amber" label={t('portfolio.arrivals.unconfirmed')} />
    );
  }
  if (state === 'occupied' && !ofRoom) return <Pill {...STAY_LOOKS.occupied} label={t('stays.staying')} />;
  const label =
    state === 'arriving'
      ? t('stays.inDays', { count: daysBetween(today, stay.start) })
      : t(`portfolio.states.${state}`);
  return <Pill {...STAY_LOOKS[state]} label={label} />;
}
