import { asksToBeLetIn, isFreshLockOut } from '@tenant-housing/common/rules/cases';
import { MINUTE } from '@tenant-housing/common/rules/dates';
import { useLockOuts } from '../../services/cases';
import { useWaiting } from '../../services/outbox/useOutbox';
import { useNow } from '../../services/server/useNow';

/** A stay's `latest` lock-out that the server has, and the outbox `entry` of one that it has not. */
export function useOwnLockOut(stay) {
  const now = useNow(MINUTE);
  const query = useLockOuts();
  const latest = query.items.find(({ stayId }) => stayId === stay.id);
  const entry = useWaiting('request', query, query.items).find(
    ({ payload, createdAt }) =>
      asksToBeLetIn(payload) && payload.stayId === stay.id && isFreshLockOut(createdAt, now),
  );
  return { latest, entry, now };
}
