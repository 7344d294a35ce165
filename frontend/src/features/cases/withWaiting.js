/** The outbox entries among `entries` that belong to the case, and the case as it will be once they are sent. */
export function withWaiting(record, entries) {
  const waiting = entries.filter(({ kind, payload }) => kind === 'caseEvent' && payload.caseId === record.id);
  let { status, scheduledDate } = record;
  for (const { payload } of waiting.filter(({ state }) => state !== 'attention')) {
    status = payload.to ?? status;
    scheduledDate = payload.scheduledDate ?? scheduledDate;
  }
  return { ...record, status, scheduledDate, waiting };
}
