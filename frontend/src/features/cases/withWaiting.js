import { hasMovedOn } from '@tenant-housing/common/rules/cases';

/** The outbox entries among `entries` that belong to the case, and the case as it will be once they are sent. */
export function withWaiting(record, entries) {
  const waiting = entries.filter(({ kind, payload }) => kind === 'caseEvent' && payload.caseId === record.id);
  let { status, reason, scheduledDate } = record;
  for (const { payload } of waiting.filter(({ state }) => state !== 'attention')) {
    // The server will drop this step.
    if (hasMovedOn({ type: record.type, status, scheduledDate }, payload)) continue;
    if (payload.to) ({ to: status, reason } = payload);
    scheduledDate = payload.scheduledDate ?? scheduledDate;
  }
  return { ...record, status, reason, scheduledDate, waiting };
}
