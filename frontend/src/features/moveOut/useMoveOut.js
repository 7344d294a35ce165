import { mayStartMoveOut, takesAnswers } from '@tenant-housing/common/rules/moveOuts';
import { useMemo } from 'react';
import { useSession } from '../../contexts/SessionContext';
import { useStoredMoveOut } from '../../services/moveOuts';
import { useWaiting } from '../../services/outbox/useOutbox';
import { useToday } from '../../services/server/useToday';

const KINDS = ['moveOutAnswer', 'moveOutSubmit', 'moveInNote', 'inspection'];

const asRecord = (entry) => ({ ...entry.payload, id: entry.clientId, at: entry.createdAt, entry });

function withWaiting(stored, entries) {
  const own = entries.filter((entry) => entry.payload.stayId === stored.stayId);
  const ofKind = (kind) => own.filter((entry) => entry.kind === kind);
  // What waits for a round that has ended meanwhile arrives as a late note, and changes no answer.
  const inRound = (kind) =>
    ofKind(kind).filter((entry) => takesAnswers(stored.status) && entry.payload.round === stored.round);
  const answers = [...stored.answers, ...inRound('moveOutAnswer').map(asRecord)];

  return {
    ...stored,
    answerTo: Object.fromEntries(answers.map((answer) => [answer.itemId, answer])),
    waitingAnswers: inRound('moveOutAnswer'),
    waitingSubmit: inRound('moveOutSubmit').at(-1),
    moveInNotes: [...stored.moveInNotes, ...ofKind('moveInNote').map(asRecord)],
    inspections: [...stored.inspections, ...ofKind('inspection').map(asRecord)],
    flaggedItemIds: stored.status === 'returned' ? stored.rounds.at(-1).flaggedItemIds : [],
  };
}

/** A stay's move-out as the server has it, with what waits in the outbox laid over it. */
export function useMoveOut(stayId) {
  const { user } = useSession();
  const today = useToday();
  const query = useStoredMoveOut(stayId);
  const stored = query.data;
  const findings = useMemo(() => stored && [...stored.moveInNotes, ...stored.inspections], [stored]);
  const entries = useWaiting(KINDS, query, findings);

  const moveOut = useMemo(() => {
    if (!stored) return undefined;
    const { stay, status } = stored;
    const shown = withWaiting(stored, entries);
    const isOpenToUser = user.role !== 'company' && !stay.closedAt && mayStartMoveOut(user.role, stay, today);
    return { ...shown, isEditable: isOpenToUser && takesAnswers(status) && !shown.waitingSubmit };
  }, [stored, entries, user.role, today]);

  return { query, moveOut };
}
