import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { serverNow } from './serverClock';

/** The server's time, renewed at each `interval` while the screen shows. */
export function useNow(interval = 1000) {
  const [now, setNow] = useState(serverNow);
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return undefined;
    const tick = () => setNow(serverNow());
    tick();
    const timer = setInterval(tick, interval);
    return () => clearInterval(timer);
  }, [isFocused, interval]);
  return now;
}
