import { useEffect, useMemo, useState } from 'react';
import { Header } from '../components/Header';
import { ErrorState } from '../components/QueryState';
import { useSession } from '../contexts/SessionContext';
import { useTheme } from '../contexts/ThemeContext';
import authRoutes from '../features/auth/routes';
import { View } from '../platform/elements';
import { Stack } from '../platform/navigators';
import { session } from '../services/session';
import { Container } from './Container';
import { signedOutLinking } from './links';

const loadSignedIn = () => import('./RoleNavigator');

// A head start, while the user's data and language are still being read. `SignedIn` reports a failure.
session.subscribe(() => session.get().user && loadSignedIn().catch(() => {}));

function Starting({ children }) {
  return (
    <View style={{ flex: 1, backgroundColor: useTheme().colors.page }}>
      <Header />
      {children}
    </View>
  );
}

function SignedOut({ keepsDestination }) {
  const linking = useMemo(() => signedOutLinking({ keepsDestination }), [keepsDestination]);
  return (
    <Container linking={linking}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {authRoutes.map(({ name, getComponent }) => (
          <Stack.Screen key={name} name={name} getComponent={getComponent} />
        ))}
      </Stack.Navigator>
    </Container>
  );
}

/**
 * On the web, all that lies behind sign-in is a second script. It is not loaded with React's lazy(),
 * which holds its fallback on screen for 300 ms however fast the script arrives.
 */
function SignedIn({ role }) {
  const [{ RoleNavigator, error }, setLoaded] = useState({});
  useEffect(() => {
    if (!error) loadSignedIn().then(setLoaded, (failure) => setLoaded({ error: failure }));
  }, [error]);

  if (RoleNavigator) return <RoleNavigator role={role} />;
  return <Starting>{error && <ErrorState error={error} onRetry={() => setLoaded({})} />}</Starting>;
}

export function RootNavigator() {
  const { status, user } = useSession();
  // The screen on which one person signs out is not where the next one wants to go.
  const [wasSignedIn, setWasSignedIn] = useState(false);
  if (status === 'signedIn' && !wasSignedIn) setWasSignedIn(true);

  if (status === 'loading') return <Starting />;
  if (status === 'signedOut') return <SignedOut keepsDestination={!wasSignedIn} />;
  return <SignedIn key={`${user.id} ${user.role}`} role={user.role} />;
}
