import { checksOf } from '@tenant-housing/common/rules/stays';

export { stayState } from '@tenant-housing/common/rules/stays';

/** Each has its text at `portfolio.states.<state>`. */
export const STAY_LOOKS = {
  occupied: { icon: 'bed', tone: 'green' },
  leaving: { icon: 'logout', tone: 'amber' },
  arriving: { icon: 'login', tone: 'blue' },
  proposed: { icon: 'account-plus-outline', tone: 'blue' },
  vacant: { icon: 'door-open', tone: 'purple' },
  blocked: { icon: 'lock-outline', tone: 'neutral' },
  past: { icon: 'history', tone: 'neutral' },
};

/** A block goes by its note, and another company's stay by nothing. */
export const occupantName = (t, stay) => stay.userName ?? stay.note ?? t('portfolio.states.blocked');

export const isReady = (readiness) => checksOf(readiness).every((check) => readiness[check]);

/** The stay is still to come, and something is missing for it. */
export const needsWork = ({ readiness }) => Boolean(readiness) && !isReady(readiness);

/** The stay is still to come, and its resident cannot sign in, so staff must hand over the door code. */
export const isByNameAlone = ({ readiness }) => readiness?.inviteState === 'no_address';

export const canSelect = (stay) => Boolean(stay.userId) && stay.status !== 'closed';

/** It has begun, and nobody has said that the resident is there. */
export const isAwaited = ({ userId, closedAt, arrivedAt, start }, today) =>
  Boolean(userId) && !closedAt && arrivedAt === null && start <= today;

/** The stays before and after this one in its booking. */
export function neighboursOf({ id, booking }) {
  const index = booking.findIndex((stay) => stay.id === id);
  return { previous: booking[index - 1], next: booking[index + 1] };
}

const MOST_LISTED = 4;

export function listPeriods(format, periods) {
  const listed = periods.slice(0, MOST_LISTED).map(({ start, end }) => format.period(start, end));
  return [...listed, ...(periods.length > MOST_LISTED ? [`+${periods.length - MOST_LISTED}`] : [])].join(
    ', ',
  );
}
