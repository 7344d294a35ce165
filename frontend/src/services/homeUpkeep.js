// Keeps a resident's codes up to date whichever screen is open, and while none is.
import { useEffect } from 'react';
import { defineBackgroundWork } from '../platform/lifecycle/backgroundWork';
import { onForeground } from '../platform/lifecycle/foreground';
import { askToKeepStorage } from '../platform/storage/storage';
import { restoreSession } from './account';
import { syncCodes, watchCodes } from './doorCodes';
import { homeQuery, useHome } from './home';
import { queryClient } from './server/queryClient';
import { restoreIfNewer } from './server/queryStorage';
import { session } from './session/session';
import { useIsOnline } from './server/useConnection';
import { MIDNIGHT_LAG, useToday } from './server/useToday';

const backgroundFetch = defineBackgroundWork('fetch-door-code', async () => {
  // The system may have started the app for this alone, with no screen.
  if (session.get().status === 'loading') await restoreSession();
  if (session.get().user?.role !== 'resident') return;
  await syncCodes();
  await queryClient.fetchQuery({ ...homeQuery({ background: true }), staleTime: 0 });
});

// The codes are read in parallel with the rest of the user's data, so that Home's first render has them.
session.subscribe(({ user }) => user?.role === 'resident' && syncCodes());

/** For as long as a resident is signed in. */
export function HomeUpkeep() {
  const today = useToday();
  const isOnline = useIsOnline();
  const isOfEarlierDay = (home) => Boolean(home) && home.today < today;
  const { data, refetch } = useHome({
    refetchInterval: ({ state }) => isOnline && isOfEarlierDay(state.data) && MIDNIGHT_LAG,
  });
  const needsNewDay = isOfEarlierDay(data);

  useEffect(() => watchCodes(), []);
  // At the door, offline, the tab that is opened may have slept through an extension.
  useEffect(() => onForeground(() => restoreIfNewer(homeQuery()).catch(() => {})), []);
  useEffect(() => askToKeepStorage(), []);
  useEffect(() => backgroundFetch.schedule(), []);
  useEffect(() => {
    if (needsNewDay) refetch({ cancelRefetch: false });
  }, [needsNewDay, refetch]);

  return null;
}
