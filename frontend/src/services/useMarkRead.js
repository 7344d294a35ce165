import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { markCaseRead } from './cases';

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
