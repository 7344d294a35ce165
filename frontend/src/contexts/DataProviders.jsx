import { IsRestoringProvider, QueryClientProvider } from '@tanstack/react-query';
import { useEffect } from 'react';
import { sweepOldPhotos, updateProfile } from '../services/account';
import { isFirstScreenDrawn } from '../services/session/firstScreen';
import { HomeUpkeep } from '../services/homeUpkeep';
import { queryClient } from '../services/server/queryClient';
import { refreshEverything } from '../services/server/refreshing';
import { watchConnection, watchInstallation, watchServer } from '../services/server/staySynced';
import { useIsOnline } from '../services/server/useConnection';
import { useObservable } from '../utils/useObservable';
import { LanguageProvider, useText } from './LanguageContext';
import { SessionProvider, useSession } from './SessionContext';

function ServerLink() {
  const { status, id, user } = useSession();
  const { language } = useText();
  const isOnline = useIsOnline();
  const sessionId = status === 'signedIn' ? id : null;
  const isLanguageUnknown = Boolean(sessionId) && user.language !== language;

  useEffect(() => watchInstallation(), []);
  useEffect(() => (sessionId ? watchServer(sessionId) : undefined), [sessionId]);
  useEffect(() => {
    if (sessionId) sweepOldPhotos();
  }, [sessionId]);

  // The server writes mail, documents and checklists in the reader's language.
  useEffect(() => {
    if (isLanguageUnknown && isOnline) updateProfile({ language }).then(refreshEverything, () => {});
  }, [isLanguageUnknown, language, isOnline]);

  return sessionId && user.role === 'resident' ? <HomeUpkeep key={sessionId} /> : null;
}

/** Until the first screen is rendered, queries give what the device holds and ask for nothing. */
function AfterFirstScreen({ children }) {
  const isRestored = useSession().status !== 'loading';
  const isRendered = useObservable(isFirstScreenDrawn);
  useEffect(() => (isRestored ? watchConnection() : undefined), [isRestored]);
  return (
    <IsRestoringProvider value={!isRendered}>
      {isRendered && <ServerLink />}
      {children}
    </IsRestoringProvider>
  );
}

/** Server data, the session, the language and the outbox, for all that is inside. */
export function DataProviders({ children }) {
  return (
    <QueryClientProvider client={queryClient}>
      <SessionProvider>
        <LanguageProvider>
          <AfterFirstScreen>{children}</AfterFirstScreen>
        </LanguageProvider>
      </SessionProvider>
    </QueryClientProvider>
  );
}
