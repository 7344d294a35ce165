import { useIsFocused } from '@react-navigation/native';
import { isOpenStatus } from '@tenant-housing/common/rules/cases';
import { LIMITS } from '@tenant-housing/common/rules/limits';
import { dotted, placeName } from '@tenant-housing/common/text/names';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { newId } from '../platform/device/ids';
import { api } from './server/api';
import { enqueue } from './outbox/outbox';
import { queryClient } from './server/queryClient';
import { refreshAfterQuietWrite } from './server/refreshing';
import { session } from './session/session';
import { usePagedList } from './server/usePagedList';
import { resource, useResource, useResources } from './server/useResource';
import { useWrite } from './server/useWrite';

const CASES_KEPT = 3;

export const useOwnReports = () => usePagedList('/reports');

export const useLockOuts = () => usePagedList('/lock-outs');

export const useCase = (id) => useResource(`/cases/${id}`);

/** Prefetches the timelines of the latest open `rows`. Not for staff, whose look marks a defect as seen. */
export function useOpenCasesOffline(rows) {
  const open = rows.filter(({ status }) => isOpenStatus(status)).slice(0, CASES_KEPT);
  useResources(
    open.map(({ id }) => resource(`/cases/${id}`)),
    () => null,
  );
}

/**
 * Lets a list's row stand in until its case is loaded, so that a job opens at once and can be worked on in a
 * basement. It cannot be prefetched, since that would tell the reporter that staff have seen it.
 */
export const outlineCase = (row) =>
  queryClient.setQueryData(
    resource(`/cases/${row.id}`).queryKey,
    (known) => (known ? undefined : { ...row, isOutline: true, events: [], earlier: [] }),
    { updatedAt: 0 },
  );

/** A mark that does not arrive is sent again when the case next loads. */
const markCaseRead = (id, shown) =>
  api.post(`/cases/${id}/read`, { ...shown, clientId: newId() }).then(
    () => refreshAfterQuietWrite({ kind: 'read', id }),
    () => {},
  );

/** Marks the case of `query` as read while it is in sight. A hidden tab still refetches. */
export function useMarkRead({ data, dataUpdatedAt }) {
  const isFocused = useIsFocused();
  const { id, unread, revision, events } = data ?? {};
  const noteAt = events?.filter(({ internal }) => internal).at(-1)?.at ?? null;
  useEffect(() => {
    if (unread && revision && isFocused && AppState.currentState !== 'background')
      markCaseRead(id, { revision, noteAt });
  }, [id, unread, revision, noteAt, isFocused, dataUpdatedAt]);
}

export const queueCaseEvent = (record, event) =>
  enqueue(
    'caseEvent',
    { ...event, caseId: record.id, caseType: record.type },
    { label: dotted([record.text.slice(0, LIMITS.label), placeName(record)]) },
  );

/** Staff's step rests on the status that they saw. A reporter calls a job off however far it has come. */
export function queueStep(record, { to, reason }, words) {
  const from =
    session.get().user.role === 'staff' || !isOpenStatus(record.status) ? record.status : undefined;
  return queueCaseEvent(record, { ...words, ...(to && { to, from, reason }) });
}

export const useAssignees = () => useResource('/assignees');

export const useAssign = ({ id, assigneeId: shown }) =>
  useWrite((assigneeId) => ({
    method: 'put',
    url: `/cases/${id}/assignee`,
    data: { assigneeId, base: { assigneeId: shown } },
  }));

export const useSetUrgent = (id) =>
  useWrite((urgent) => ({ method: 'put', url: `/cases/${id}/urgent`, data: { urgent } }));

export const useChase = (id) => useWrite(() => ({ url: `/cases/${id}/chase` }));
