import { StatusBar } from 'expo-status-bar';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ConfirmProvider } from './src/components/dialogs/Confirm';
import { DataProviders } from './src/contexts/DataProviders';
import { ThemeProvider } from './src/contexts/ThemeContext';
import { AppGuard } from './src/navigation/AppGuard';
import { RootNavigator } from './src/navigation/RootNavigator';
import { useFontsReady } from './src/platform/layout/fonts';

export default function App() {
  if (!useFontsReady()) return null;
  return (
    <SafeAreaProvider>
      <ThemeProvider>
        <StatusBar style="light" />
        <AppGuard>
          <DataProviders>
            <ConfirmProvider>
              <RootNavigator />
            </ConfirmProvider>
          </DataProviders>
        </AppGuard>
      </ThemeProvider>
    </SafeAreaProvider>
  );
}
