import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { Header } from '../components/screen/Header';
import { Toasts } from '../components/feedback/Toasts';
import { useSession } from '../contexts/SessionContext';
import { useTheme } from '../contexts/ThemeContext';
import { SignInScreen } from '../features/auth/screens/SignInScreen';
import { Stack } from '../platform/navigation/navigators';
import { isFirstScreenDrawn } from '../services/session/firstScreen';
import { session } from '../services/session/session';
import { useObservable } from '../utils/useObservable';
import { Container } from './Container';
import { signedOutLinking } from './links';
import { screensChunk } from './chunks';
import { RoleNavigator } from './RoleNavigator';
import { useOtherPersonsLink } from './useOtherPersonsLink';

// A head start for the first screen's part, while the user's data and language are still being read.
session.subscribe(({ user }) => {
  if (user && user.role !== 'resident') screensChunk.load();
});

function Starting() {
  return (
    <View style={{ flex: 1, backgroundColor: useTheme().colors.page }}>
      <Header />
    </View>
  );
}

function SignedOut({ keepsDestination, linkParams }) {
  const linking = useMemo(() => signedOutLinking({ keepsDestination }), [keepsDestination]);
  return (
    <Container linking={linking}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="SignIn" component={SignInScreen} initialParams={linkParams} />
      </Stack.Navigator>
    </Container>
  );
}

function Screens() {
  const { status, user } = useSession();
  const linkParams = useOtherPersonsLink();
  // The screen on which one person signs out is not where the next one wants to go.
  const [wasSignedIn, setWasSignedIn] = useState(false);
  if (status === 'signedIn' && !wasSignedIn) setWasSignedIn(true);

  // At the start, the splash screen or the page's own header stands in.
  if (status === 'loading') return isFirstScreenDrawn.get() && <Starting />;
  if (status === 'signedOut') return <SignedOut keepsDestination={!wasSignedIn} linkParams={linkParams} />;
  return <RoleNavigator key={`${user.id} ${user.role}`} role={user.role} />;
}

export function RootNavigator() {
  return (
    <>
      <Screens />
      {useObservable(isFirstScreenDrawn) && <Toasts />}
    </>
  );
}
