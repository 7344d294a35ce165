import { useEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ErrorBoundary } from '../components/feedback/ErrorBoundary';
import { Failure } from '../components/feedback/Failure';
import { Header } from '../components/screen/Header';
import { useTheme } from '../contexts/ThemeContext';
import { hasStartFailed, isFirstScreenDrawn, noteStartFailure } from '../services/session/firstScreen';
import { useObservable } from '../utils/useObservable';

// Safari has been known to leave a request to open its database unanswered.
const START_TIMEOUT = 15_000;

function FailureScreen() {
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: useTheme().colors.page }]}>
      <Header />
      <ScrollView role="main">
        <Failure />
      </ScrollView>
    </View>
  );
}

/** Lies over a start that has failed or hangs, and gives way if the first screen comes after all. */
function StartFailure() {
  const isStarted = useObservable(isFirstScreenDrawn);
  const hasFailed = useObservable(hasStartFailed);

  useEffect(() => {
    if (isStarted) return undefined;
    const timer = setTimeout(noteStartFailure, START_TIMEOUT);
    return () => clearTimeout(timer);
  }, [isStarted]);

  return hasFailed && !isStarted && <FailureScreen />;
}

/** Sees that no error, at the start or later, leaves the screen blank. */
export function AppGuard({ children }) {
  return (
    <ErrorBoundary fallback={<FailureScreen />}>
      {children}
      <StartFailure />
    </ErrorBoundary>
  );
}
