// Which queries the user is looking at. Screens stay mounted while they are covered, and so do their queries.
import { NavigationContext } from '@react-navigation/native';
import { hashKey } from '@tanstack/react-query';
import { createContext, useContext, useEffect } from 'react';
import { queryClient } from './queryClient';

/** True around components that only prefetch. */
export const FetchingAhead = createContext(false);

const readers = new Set();

/** A query whose hook does not call `useInSight` counts as in sight. */
export function isInSight({ queryHash }) {
  const own = [...readers].filter(({ hashes }) => hashes.includes(queryHash));
  return own.length === 0 || own.some(({ isShown }) => isShown());
}

/** Ties queries to the screen that reads them, and refetches the stale ones when that screen returns. */
export function useInSight(queryKeys) {
  const navigation = useContext(NavigationContext);
  const isAhead = useContext(FetchingAhead);
  const joined = queryKeys.map(hashKey).join('\n');

  useEffect(() => {
    const hashes = joined.split('\n');
    const reader = { hashes, isShown: () => !isAhead && navigation?.isFocused() !== false };
    const stale = { type: 'active', stale: true, predicate: ({ queryHash }) => hashes.includes(queryHash) };
    readers.add(reader);
    const stopListening = navigation?.addListener('focus', () => {
      if (!isAhead) queryClient.refetchQueries(stale, { cancelRefetch: false });
    });
    return () => {
      readers.delete(reader);
      stopListening?.();
    };
  }, [joined, navigation, isAhead]);
}
