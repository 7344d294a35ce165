import {
  awaitsDecision,
  isJobType,
  isOpenStatus,
  stalledDays,
  wasChasedOn,
} from '@tenant-housing/common/rules/cases';
import { Banner, useAttempt } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useSession } from '../../../contexts/SessionContext';
import { useChase } from '../../../services/cases';
import { serverNow } from '../../../services/server/serverClock';
import { useToday } from '../../../services/server/useToday';

/** Tells contacts and staff who waits for whom, and since when. A contact chases from here. */
export function WaitBanner({ record }) {
  const { t, format } = useText();
  const { user, settings } = useSession();
  const today = useToday();
  const attempt = useAttempt();
  const chase = useChase(record.id);
  const { type, status, askedBy, unansweredSince, waitingSince, chased, events } = record;
  const since = (instant) => ({ time: format.recentTime(instant) });

  if (user.role === 'resident' || !isOpenStatus(status)) return null;
  if (awaitsDecision(type, status))
    return (
      <Banner tone="neutral" icon="timer-sand" message={t('inbox.wait.decision', since(waitingSince))} />
    );
  if (!isJobType(type) || !unansweredSince) return null;

  const isPressing = chased || stalledDays(record, { now: serverNow(), today }) > 0;
  const isContact = user.role === 'company';
  if (!isContact && !askedBy && !isPressing) return null;

  const wasChasedToday = wasChasedOn(today, events, settings.timeZone);
  const chaseButton = {
    icon: 'bell-ring-outline',
    label: t('inbox.wait.chase'),
    busy: chase.isPending,
    onPress: () => attempt(chase.run()),
  };
  return (
    <Banner
      tone={isPressing ? 'amber' : 'neutral'}
      icon="timer-sand"
      title={t(`inbox.wait.of.${askedBy ?? 'nobody'}`, since(unansweredSince))}
      message={isContact && wasChasedToday && t('errors.already_chased')}
      action={isContact && !wasChasedToday && chaseButton}
    />
  );
}
