import { isStillLivingThere } from '@tenant-housing/common/rules/moveOuts';
import { useText } from '../../contexts/LanguageContext';
import { serverNow } from '../../services/server/serverClock';
import { useToday } from '../../services/server/useToday';

/** Formats a departure, which is a date or an instant, as "left 5 Jan" or "leaving 8 Jan". */
export function useDepartureText() {
  const { t, format } = useText();
  const today = useToday();
  return (leavesAt) => {
    const date = format.day(leavesAt);
    return isStillLivingThere({ leavesAt }, { now: serverNow(), today })
      ? t('moveOut.review.leavesOn', { date })
      : t('moveOut.review.hasLeft', { date });
  };
}
