import { createContext, useContext, useEffect, useMemo } from 'react';
import { restoreSession } from '../services/account';
import { installation } from '../services/installation';
import { noteStartFailure } from '../services/session/firstScreen';
import { session } from '../services/session/session';
import { useObservable } from '../utils/useObservable';

const SessionContext = createContext(null);

/** `{ status, user, settings }`. `status` is `loading`, `signedOut` or `signedIn`. */
export const useSession = () => useContext(SessionContext);

export function SessionProvider({ children }) {
  const state = useObservable(session);
  const settings = useObservable(installation);

  useEffect(() => {
    restoreSession().catch(noteStartFailure);
  }, []);

  const value = useMemo(() => ({ ...state, settings }), [state, settings]);
  return <SessionContext value={value}>{children}</SessionContext>;
}
