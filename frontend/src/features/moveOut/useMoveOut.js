import { evidenceRows } from '@tenant-housing/common/rules/evidence';
import { mayStartMoveOut, takesAnswers } from '@tenant-housing/common/rules/moveOuts';
import { useMemo } from 'react';
import { useSession } from '../../contexts/SessionContext';
import { useStoredMoveOut } from '../../services/moveOuts';
import { useWaiting } from '../../services/outbox/useOutbox';
import { useToday } from '../../services/server/useToday';
import { completed, WAITING_KINDS, withWaiting } from './withWaiting';

/** A submit that is on its way already shows the answers that it will submit. */
export const rowsOf = (moveOut) =>
  evidenceRows(moveOut, moveOut.status === 'draft' || Boolean(moveOut.waitingSubmit));

/** A stay's move-out as the server has it, with what waits in the outbox laid over it. */
export function useMoveOut(stayId) {
  const { user } = useSession();
  const today = useToday();
  const query = useStoredMoveOut(stayId, { select: completed });
  const stored = query.data;
  const arrived = useMemo(
    () =>
      stored && [
        ...stored.moveInNotes,
        ...stored.inspections,
        ...stored.findings.flatMap(({ responses }) => responses),
      ],
    [stored],
  );
  const entries = useWaiting(WAITING_KINDS, query, arrived);

  const moveOut = useMemo(() => {
    if (!stored) return undefined;
    const { stay, status } = stored;
    const shown = withWaiting(stored, entries, user);
    const isOpenToUser = user.role !== 'company' && !stay.closedAt && mayStartMoveOut(user.role, stay, today);
    return { ...shown, isEditable: isOpenToUser && takesAnswers(status) && !shown.waitingSubmit };
  }, [stored, entries, user, today]);

  return { query, moveOut };
}
