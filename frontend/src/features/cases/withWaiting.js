import { hasMovedOn, stepsFrom } from '@tenant-housing/common/rules/cases';

const canReach = (record, status) =>
  status === record.status || stepsFrom(record).some(({ to }) => to === status);

const willBeDropped = (record, event) =>
  hasMovedOn(record, event) || !canReach(record, event.to ?? record.status);

/** The outbox entries among `entries` that belong to the case, and the case as it will be once they are sent. */
export function withWaiting(record, entries) {
  const waiting = entries.filter(({ kind, payload }) => kind === 'caseEvent' && payload.caseId === record.id);
  let { status, reason, scheduledDate } = record;
  for (const { payload } of waiting.filter(({ state }) => state !== 'attention')) {
    if (willBeDropped({ type: record.type, status, scheduledDate }, payload)) continue;
    if (payload.to) ({ to: status, reason } = payload);
    scheduledDate = payload.scheduledDate ?? scheduledDate;
  }
  return { ...record, status, reason, scheduledDate, waiting };
}
