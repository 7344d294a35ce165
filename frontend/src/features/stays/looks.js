import { addDays } from '@tenant-housing/common/rules/dates';
import { READINESS_CHECKS, SOON_DAYS } from '@tenant-housing/common/rules/stays';

/** Each is worded at `portfolio.states.<state>`. */
export const STAY_LOOKS = {
  occupied: { icon: 'bed', tone: 'green' },
  leaving: { icon: 'logout', tone: 'amber' },
  arriving: { icon: 'login', tone: 'blue' },
  proposed: { icon: 'account-plus-outline', tone: 'blue' },
  vacant: { icon: 'door-open', tone: 'purple' },
  blocked: { icon: 'lock-outline', tone: 'neutral' },
  past: { icon: 'history', tone: 'neutral' },
};

export function stayState(stay, today) {
  if (stay.status === 'closed' || stay.end < today) return 'past';
  if (!stay.userId) return 'blocked';
  if (stay.start > today) return 'arriving';
  return stay.end <= addDays(today, SOON_DAYS) ? 'leaving' : 'occupied';
}

/** A block goes by its note, and another company's stay by nothing. */
export const occupantName = (t, stay) => stay.userName ?? stay.note ?? t('portfolio.states.blocked');

export const isReady = (readiness) => READINESS_CHECKS.every((check) => readiness[check]);

export const canSelect = (stay) => Boolean(stay.userId) && stay.status !== 'closed';
