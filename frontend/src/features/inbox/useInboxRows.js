import { useMemo, useState } from 'react';
import { useSession } from '../../contexts/SessionContext';
import {
  useInbox,
  useInboxDecisions,
  useInboxItems,
  useInboxNotLeft,
  useInboxUpdates,
} from '../../services/inbox';
import { arrangeRows, NO_ROWS } from './arrangeRows';

const sectionsOfRaised = (items) => ({
  lockOuts: items.filter(({ urgent, lockOut }) => urgent && lockOut),
  urgent: items.filter(({ urgent, lockOut }) => urgent && !lockOut),
  chased: items.filter(({ urgent }) => !urgent),
});

/** The filtered list no longer says what became of a row that has left it, so those are asked for by id. */
function useLatestOfLeftOvers(rows) {
  const items = useInboxItems(rows.filter((row) => row.isLeftOver).map(({ item }) => item.id));
  const latestOf = (item) =>
    items.find(({ id, activityAt }) => id === item.id && activityAt >= item.activityAt);
  return rows.map((row) => (row.isLeftOver ? { ...row, item: latestOf(row.item) ?? row.item } : row));
}

/** The inbox's sections as one steady list of `rows`, with the `queries` behind each. */
export function useInboxRows(filters, { isHeld, selectedId }) {
  const isStaff = useSession().user.role === 'staff';
  const raised = useInbox({ ...filters, raised: true }, { enabled: isStaff });
  const decisions = useInboxDecisions(filters);
  const notLeft = useInboxNotLeft(filters);
  const updates = useInboxUpdates(filters);
  const asked = [...(isStaff ? [raised] : []), decisions, notLeft, updates];
  // The first rows wait for all sections, so that none is pushed down by a slower one.
  const missing = asked.find((query) => query.data === undefined);
  const isLoaded = !missing;

  const input = useMemo(
    () =>
      isLoaded && {
        items: {
          ...sectionsOfRaised(raised.items),
          decisions: decisions.items,
          notLeft: notLeft.items,
          updates: updates.items,
        },
        options: { isHeld, selectedId },
      },
    [isLoaded, raised.items, decisions.items, notLeft.items, updates.items, isHeld, selectedId],
  );
  const [shown, setShown] = useState({ ...NO_ROWS, input: false });
  if (input && input !== shown.input) setShown({ ...arrangeRows(shown, input.items, input.options), input });

  return {
    rows: useLatestOfLeftOvers(shown.rows),
    waiting: shown.waiting,
    queries: { lockOuts: raised, urgent: raised, chased: raised, decisions, notLeft, updates },
    query: { ...(missing ?? updates), refetch: () => Promise.all(asked.map((query) => query.refetch())) },
  };
}
