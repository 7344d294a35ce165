import { joinPeriods } from '@tenant-housing/common/rules/dates';
import { pendingItems, stayPhase } from '@tenant-housing/common/rules/home';
import { isDoorCodeWindowOpen } from '@tenant-housing/common/rules/stays';
import { serverNow } from '../../services/server/serverClock';
import { useWaiting } from '../../services/outbox/useOutbox';
import { useToday } from '../../services/server/useToday';

/** What a stay takes from its booking: the room that follows, its last stay, and the latest request to extend. */
function inBooking(stay, stays) {
  const nextOf = ({ id }) => stays.find((other) => other.previousStayId === id && !other.closedAt);
  const lastOf = (one) => (nextOf(one) ? lastOf(nextOf(one)) : one);
  const last = lastOf(stay);
  const requests = stays.flatMap((other) => (lastOf(other) === last && other.extension) || []);
  return {
    movesOn: last !== stay,
    next: nextOf(stay),
    lastStayId: last.id,
    extension: requests.sort((one, other) => (one.id > other.id ? 1 : -1)).at(-1),
  };
}

/** Home as it stands now: the last reply, read with today's date and with the outbox laid over it. */
export function useHomeView(query) {
  // A clock that was set back must not undo an arrival day that the server has confirmed.
  const today = [useToday(), query.data.today].sort().at(-1);
  const waiting = useWaiting(['signature', 'moveOutSubmit', 'moveInCheck', 'arrival'], query).filter(
    ({ state }) => state !== 'attention',
  );
  const isSigned = ({ id, version }) =>
    waiting.some(({ payload }) => payload.documentId === id && payload.documentVersion === version);

  const stays = query.data.stays.map((stored) => {
    const queued = (wanted) =>
      waiting.find(({ kind, payload }) => kind === wanted && payload.stayId === stored.id);
    const submit = queued('moveOutSubmit');
    const stay = {
      ...stored,
      ...inBooking(stored, query.data.stays),
      ...(submit && { moveOutStatus: 'submitted' }),
    };
    const phase = stayPhase(stay, today);
    const isQueued = phase === 'submitted' && submit && submit.state !== 'sent';
    return {
      ...stay,
      today,
      roomCheckedAt: stay.roomCheckedAt ?? queued('moveInCheck')?.createdAt,
      arrivedAt: (queued('arrival') ?? queued('moveInCheck'))?.createdAt ?? stay.arrivedAt,
      phase: isQueued ? 'queued' : phase,
      hasCode: isDoorCodeWindowOpen(stay, today),
    };
  });

  // Since the reply, a midnight may have ended one stay and begun the next.
  const withCode = stays.filter((stay) => stay.hasCode);
  const leading = withCode.length > 0 ? withCode : stays.slice(0, 1);
  const isFirstInHouse = (stay) => stay === leading.find(({ propertyId }) => propertyId === stay.propertyId);
  const others = stays.filter((stay) => !leading.includes(stay));
  const isLater = ({ phase }) => phase === 'upcoming';
  // Someone who was given another room on their first day need not hear of the one that they never had.
  const isSuperseded = ({ phase }) => phase === 'cancelled' && withCode.length > 0;
  // A room change cuts an away period in two.
  const awayPeriods = joinPeriods(stays.flatMap(({ closedAt, away = [] }) => (closedAt ? [] : away))).filter(
    ({ end }) => end >= today,
  );
  const unsettled = query.data.pending.filter((item) => item.type !== 'document' || !isSigned(item));
  return {
    stays,
    leading: leading.map((stay) => (isFirstInHouse(stay) ? { ...stay, notices: query.data.notices } : stay)),
    comingUp: [...others.filter(isLater), ...awayPeriods].sort((one, other) =>
      one.start > other.start ? 1 : -1,
    ),
    others: others.filter((stay) => !isLater(stay) && !isSuperseded(stay)),
    pending: pendingItems(stays, unsettled, { today, now: serverNow() }),
  };
}
