import { useSession } from '../contexts/SessionContext';
import { downloadFile } from './server/downloads';
import { useAllProperties } from './options';
import { enqueue } from './outbox/outbox';
import { serverNow } from './server/serverClock';
import { useWaiting } from './outbox/useOutbox';
import { usePagedList } from './server/usePagedList';
import { useResource } from './server/useResource';
import { useWrite } from './server/useWrite';

export const useTimeEntries = (filters) => usePagedList('/time-entries', { ...filters, withVoided: true });

export const useTotalTime = (filters) => useResource('/time-entries/total', filters);

export const useCorrectEntry = (id) =>
  useWrite((data) => ({ method: 'patch', url: `/time-entries/${id}`, data }));

export const useAddMissedShift = (staffId) =>
  useWrite((shift) => ({ url: '/time-entries/missed', data: { ...shift, staffId } }));

export const exportTimeEntries = (name, params) =>
  downloadFile('/time-entries.xlsx', { name: `${name}.xlsx`, params });

export const startClock = ({ id, name }) =>
  enqueue('clockStart', { propertyId: id, startedAt: serverNow().toISOString() }, { label: name });

export const stopClock = ({ propertyName }) =>
  enqueue('clockStop', { endedAt: serverNow().toISOString() }, { label: propertyName });

/** The entries as they will be once the server has this tap: it ends the running one, and a start opens the next. */
function afterTap(entries, tap) {
  const { propertyId, startedAt, endedAt = startedAt } = tap.payload;
  const ended = entries.map((entry) =>
    entry.endedAt || entry.startedAt > endedAt ? entry : { ...entry, endedAt, tap },
  );
  if (tap.kind === 'clockStop') return ended;
  return [{ id: tap.clientId, propertyId, propertyName: tap.label, startedAt, endedAt: null, tap }, ...ended];
}

/**
 * One's own latest `entries` and the `running` one, with the taps that wait in the outbox laid over them.
 * It also loads the `properties`, so that they are on the device when a start is needed offline.
 */
export function useClock() {
  const { user } = useSession();
  const query = useResource('/time-entries', { staffId: user.id });
  const stored = query.data?.items;
  const taps = useWaiting(['clockStart', 'clockStop'], query, stored).filter((tap) => !tap.wasRefused);
  const entries = taps.reduce(afterTap, stored ?? []);
  return { query, entries, running: entries.find(({ endedAt }) => !endedAt), properties: useAllProperties() };
}
