import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect } from 'react';
import { updateProfile } from '../services/account';
import { HomeUpkeep } from '../services/homeUpkeep';
import { queryClient, refreshQueriesSoon } from '../services/queryClient';
import { watchConnection, watchServer } from '../services/staySynced';
import { useIsOnline } from '../services/useConnection';
import { LanguageProvider, useText } from './LanguageContext';
import { SessionProvider, useSession } from './SessionContext';

function ServerLink() {
  const { status, id, user } = useSession();
  const { language } = useText();
  const isOnline = useIsOnline();
  const isRestored = status !== 'loading';
  const sessionId = status === 'signedIn' ? id : null;
  const isLanguageUnknown = Boolean(sessionId) && user.language !== language;

  useEffect(() => (isRestored ? watchConnection() : undefined), [isRestored]);
  useEffect(() => (sessionId ? watchServer(sessionId) : undefined), [sessionId]);

  // The server writes mail, documents and checklists in the reader's language.
  useEffect(() => {
    if (isLanguageUnknown && isOnline) updateProfile({ language }).then(refreshQueriesSoon, () => {});
  }, [isLanguageUnknown, language, isOnline]);

  return sessionId && user.role === 'resident' ? <HomeUpkeep key={sessionId} /> : null;
}

/** Server data, the session, the language and the outbox, for all that is inside. */
export function DataProviders({ children }) {
  return (
    <QueryClientProvider client={queryClient}>
      <SessionProvider>
        <LanguageProvider>
          <ServerLink />
          {children}
        </LanguageProvider>
      </SessionProvider>
    </QueryClientProvider>
  );
}
