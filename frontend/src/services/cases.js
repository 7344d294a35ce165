import { useQueries } from '@tanstack/react-query';
import { isOpenStatus } from '@tenant-housing/common/rules/cases';
import { placeName } from '@tenant-housing/common/text/names';
import { newId } from '../platform/device/ids';
import { api } from './server/api';
import { enqueue } from './outbox/outbox';
import { queryClient, refreshQueriesSoon } from './server/queryClient';
import { usePagedList } from './server/usePagedList';
import { resource, useResource } from './server/useResource';
import { useWrite } from './server/useWrite';

const CASES_KEPT = 3;

export const useOwnReports = () => usePagedList('/reports');

export const useCase = (id) => useResource(`/cases/${id}`);

/** Keeps the timelines of the latest open `rows` on the device. Not for staff, whose look marks a defect as seen. */
export function useOpenCasesOffline(rows) {
  const open = rows.filter(({ status }) => isOpenStatus(status)).slice(0, CASES_KEPT);
  useQueries({ queries: open.map(({ id }) => resource(`/cases/${id}`)), combine: () => null });
}

/**
 * Lets a list's row stand in until its case is loaded, so that a job opens at once and can be worked on in a
 * basement. It cannot be fetched ahead, since that would tell the reporter that staff have seen it.
 */
export const outlineCase = (row) =>
  queryClient.setQueryData(
    resource(`/cases/${row.id}`).queryKey,
    (known) => (known ? undefined : { ...row, isOutline: true, events: [], earlier: [] }),
    { updatedAt: 0 },
  );

/** A mark that does not arrive is sent again when the case next loads. */
export const markCaseRead = (id, revision) =>
  api.post(`/cases/${id}/read`, { revision, clientId: newId() }).then(refreshQueriesSoon, () => {});

export const queueCaseEvent = (record, event) =>
  enqueue('caseEvent', { ...event, caseId: record.id, caseType: record.type }, { label: placeName(record) });

export const useAssignees = () => useResource('/assignees');

export const useAssign = (id) =>
  useWrite((assigneeId) => ({ method: 'put', url: `/cases/${id}/assignee`, data: { assigneeId } }));
