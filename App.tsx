import './src/i18n';

import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from './src/components/app/ErrorBoundary';
import { StoreProvider } from './src/components/app/StoreProvider';
import { ThemeProvider } from './src/components/common/ThemeProvider';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { DeviceServices } from './src/services/deviceServices';
import { useAppSelector } from './src/store/hooks';
import { selectIsRehydrated } from './src/store/lifecycle/selectors';
import { clearPersistedCache } from './src/store/persistence';
import { selectThemePreference } from './src/store/settings/selectors';

interface AppProps {
  services: DeviceServices;
  /** The API's base URL, without a trailing slash. */
  apiUrl: string;
}

function AppContent() {
  const isRehydrated = useAppSelector(selectIsRehydrated);
  const themePreference = useAppSelector(selectThemePreference);
  // The theme and the lock setting are unknown until the persisted state has loaded.
  if (!isRehydrated) {
    return null;
  }
  return (
    <ThemeProvider preference={themePreference}>
      <RootNavigator />
    </ThemeProvider>
  );
}

export function App({ services, apiUrl }: AppProps) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ErrorBoundary
            prepareRestart={() => clearPersistedCache(services.storage)}
          >
            <StoreProvider services={services} apiUrl={apiUrl}>
              <AppContent />
            </StoreProvider>
          </ErrorBoundary>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
