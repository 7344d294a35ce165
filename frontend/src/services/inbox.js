import { keepPreviousData } from '@tanstack/react-query';
import { LIMITS } from '@tenant-housing/common/rules/limits';
import { api } from './server/api';
import { downloadFile } from './server/downloads';
import { usePagedList } from './server/usePagedList';
import { useResource } from './server/useResource';

const DUE = { needsDecision: true, stillThere: false };

export const useInbox = (filters, options) => usePagedList('/inbox', filters, options);

export const useInboxDecisions = (filters) => useInbox({ ...filters, ...DUE, limit: 20 });

/** Move-outs that are submitted while their residents still live there. */
export const useInboxNotLeft = (filters) =>
  useInbox({ ...filters, needsDecision: true, stillThere: true, limit: 20 });

export const useInboxUpdates = (filters) => useInbox({ ...filters, needsDecision: false });

/** The rows with these ids, whatever the filters. */
export const useInboxItems = (ids) =>
  useResource(
    '/inbox',
    { ids: ids.slice(0, LIMITS.page).join(), limit: LIMITS.page },
    { enabled: ids.length > 0, placeholderData: keepPreviousData, meta: { persist: false } },
  ).data?.items ?? [];

/** The last counts stay while the next load. They pass over every open item, so they are kept fresh only when shown. */
export const useInboxCounts = ({ q, type, propertyId, state }, isShown) =>
  useResource(
    '/inbox/counts',
    { q, type, propertyId, state },
    { placeholderData: keepPreviousData, enabled: isShown },
  ).data;

export const useUnreadInbox = () => useResource('/inbox/unread').data?.unread ?? 0;

export const exportInbox = (filters, name) => downloadFile('/inbox/export.xlsx', { name, params: filters });

/** The decision that has waited longest, other than the one just made. Without a connection there is none. */
export async function nextDecision(decidedId, filters) {
  const params = { ...filters, ...DUE, limit: 2 };
  const page = await api.get('/inbox', { params }).catch(() => null);
  return page?.items.find(({ id }) => id !== decidedId);
}
