// `resource` is companies, properties, rooms or users: staff keep them all through the same four routes.
import { keepPreviousData } from '@tanstack/react-query';
import { fold } from '@tenant-housing/common/text/fold';
import { api } from './server/api';
import { LIMITS } from '@tenant-housing/common/rules/limits';
import { usePagedList } from './server/usePagedList';
import { useResource } from './server/useResource';
import { useWrite } from './server/useWrite';

// Administration needs a connection anyway, so it leaves the device's storage to the work in the field.
const notKept = { meta: { persist: false } };

export const useRecords = (resource, filters) =>
  usePagedList(`/${resource}`, filters, { ...notKept, placeholderData: keepPreviousData });

export const useRecord = (resource, id) => useResource(`/${resource}/${id}`, {}, notKept);

/** Changes the record `id`, or without one adds a record. */
export const useSaveRecord = (resource, id) =>
  useWrite((data) =>
    id ? { method: 'patch', url: `/${resource}/${id}`, data } : { url: `/${resource}`, data },
  );

/** Another record than `id` whose name differs from `name` at most in case and accents. */
export async function findNamesake(resource, { id, name, ...filters }) {
  const search = (archived) => api.get(`/${resource}`, { params: { ...filters, q: name, archived } });
  return (await Promise.all([search(false), search(true)]))
    .flatMap(({ items }) => items.filter((other) => other.id !== id))
    .map((other) => ({ name: other.name ?? other.label, isArchived: Boolean(other.archivedAt) }))
    .find((other) => fold(other.name) === fold(name));
}

export const useIssueCode = (userId) => useWrite(() => ({ url: `/users/${userId}/sign-in-code` }));
export const useErasePerson = (userId) => useWrite(() => ({ url: `/users/${userId}/erase` }));

export const useLongDeparted = () => usePagedList('/long-departed', { limit: LIMITS.page }, notKept);
export const useEraseLongDeparted = () =>
  useWrite((userIds) => ({ url: '/long-departed/erase', data: { userIds } }));

export const useFailedMails = () => usePagedList('/failed-mails', {}, { ...notKept, refetchInterval: 5000 });
export const useHasFailedMail = () =>
  useResource('/failed-mails', { limit: 1 }, notKept).data?.items.length > 0;
export const useRetryAllMail = () => useWrite(() => ({ url: '/failed-mails/retry' }));
export const useRetryMail = (id) => useWrite(() => ({ url: `/failed-mails/${id}/retry` }));
