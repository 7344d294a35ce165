import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';
import { onForegroundChange } from '../../platform/lifecycle/foreground';
import { useMarkThreadRead } from '../../services/messages';
import { useIsOnline } from '../../services/server/useConnection';

/** Marks the thread as read up to the instant `upTo`, but only while someone can be looking at it. */
export function useReadReceipts(userId, upTo) {
  const { run } = useMarkThreadRead(userId);
  const [isInFront, setInFront] = useState(AppState.currentState !== 'background');
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  useEffect(() => onForegroundChange(setInFront), []);

  // A receipt that is lost is sent again when the thread or the connection next comes back.
  const markRead = useEffectEvent(() => run({ upTo }).catch(() => {}));
  useEffect(() => {
    if (upTo && isFocused && isInFront && isOnline) markRead();
  }, [userId, upTo, isFocused, isInFront, isOnline]);
}
