import { useMemo, useState } from 'react';
import { useSession } from '../../contexts/SessionContext';
import { useInbox, useInboxDecisions, useInboxUpdates } from '../../services/inbox';
import { arrangeRows, NO_ROWS } from './arrangeRows';

/** The inbox's three sections as one steady list of `rows`, with the `queries` behind it. */
export function useInboxRows(filters, { isHeld, selectedId }) {
  const isStaff = useSession().user.role === 'staff';
  const urgent = useInbox({ ...filters, urgent: true }, { enabled: isStaff });
  const decisions = useInboxDecisions(filters);
  const updates = useInboxUpdates(filters);
  const asked = isStaff ? [urgent, decisions, updates] : [decisions, updates];
  // The first rows wait for all sections, so that none is pushed down by a slower one.
  const missing = asked.find((query) => query.data === undefined);
  const isLoaded = !missing;

  const input = useMemo(
    () =>
      isLoaded && {
        items: { urgent: urgent.items, decisions: decisions.items, updates: updates.items },
        options: { isHeld, selectedId },
      },
    [isLoaded, urgent.items, decisions.items, updates.items, isHeld, selectedId],
  );
  const [shown, setShown] = useState({ ...NO_ROWS, input: false });
  if (input && input !== shown.input) setShown({ ...arrangeRows(shown, input.items, input.options), input });

  return {
    rows: shown.rows,
    waiting: shown.waiting,
    queries: { urgent, decisions, updates },
    query: { ...(missing ?? updates), refetch: () => Promise.all(asked.map((query) => query.refetch())) },
  };
}
