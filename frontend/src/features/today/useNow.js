import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { serverNow } from '../../services/server/serverClock';

/** The server's time, renewed each second while the screen shows. */
export function useNow() {
  const [now, setNow] = useState(serverNow);
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return undefined;
    const tick = () => setNow(serverNow());
    tick();
    const timer = setInterval(tick, 1000);
    return () => clearInterval(timer);
  }, [isFocused]);
  return now;
}
