import { replaceEqualDeep } from '@tanstack/react-query';
import { useMemo, useSyncExternalStore } from 'react';
import { isUnsent } from '../../outbox/order';
import { useObservable } from '../../utils/useObservable';
import { outboxEntries } from './outbox';
import { askedAt } from '../server/queryClient';

/** All that the server does not have yet, oldest first. */
export function useUnsent() {
  const entries = useObservable(outboxEntries);
  return useMemo(() => entries.filter(isUnsent), [entries]);
}

/** Gives the same list for as long as its entries stay, so that other work in the outbox draws no screen again. */
function readerOf(isWanted) {
  let last = [];
  return () => (last = replaceEqualDeep(last, outboxEntries.get().filter(isWanted)));
}

/**
 * The entries of one or several kinds that `query`'s data does not show yet, oldest first. A sent entry stays
 * until data asked for after it has arrived, and none is given whose record is among `stored`.
 */
export function useWaiting(kinds, query, stored) {
  const kindNames = String(kinds);
  const { dataUpdatedAt } = query;

  const read = useMemo(() => {
    const since = askedAt({ dataUpdatedAt });
    const known = new Set(stored?.flatMap((record) => [record.clientId, record.id]).filter(Boolean));
    return readerOf(
      (entry) =>
        kindNames.split(',').includes(entry.kind) &&
        (isUnsent(entry) || entry.sentAt > since) &&
        !known.has(entry.clientId) &&
        !known.has(entry.recordId),
    );
  }, [kindNames, dataUpdatedAt, stored]);

  return useSyncExternalStore(outboxEntries.subscribe, read);
}

/** A React key that a waiting entry's row hands on to its record's, so that its photos do not blink. */
export const lastingKey = ({ id, clientId }) => clientId ?? id;

/** How many of the entries' photos the server has, as `{ sent, total }`. */
export function photoProgress(entries) {
  const count = (photosOf) => new Set(entries.flatMap(photosOf)).size;
  return {
    sent: count((entry) => Object.keys(entry.uploaded)),
    total: count((entry) => entry.localPhotoPaths),
  };
}
