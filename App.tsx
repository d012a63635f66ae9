import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { CrashScreen } from './src/app/CrashScreen';
import { DeviceStatusObserver } from './src/app/DeviceStatusObserver';
import { StorageGate } from './src/app/StorageGate';
import { ThemeProvider } from './src/app/ThemeProvider';
import { SnackbarProvider } from './src/components/Snackbar';
import type { DeviceServices } from './src/device/DeviceServices';
import { DeviceServicesContext } from './src/hooks/useDeviceServices';
import { i18n } from './src/i18n/i18n';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { BackupService } from './src/repositories/backup/backupService';
import { createStore } from './src/store/createStore';

interface AppProps {
  services: DeviceServices;
  backupService: BackupService;
}

export function App({ services, backupService }: AppProps) {
  const [store] = useState(() => createStore(services, backupService));
  return (
    <DeviceServicesContext value={services}>
      <StoreProvider store={store}>
        <DeviceStatusObserver />
        <I18nextProvider i18n={i18n}>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <ThemeProvider>
                <StorageGate>
                  <ErrorBoundary FallbackComponent={CrashScreen}>
                    <SnackbarProvider>
                      <RootNavigator />
                    </SnackbarProvider>
                  </ErrorBoundary>
                </StorageGate>
              </ThemeProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </StoreProvider>
    </DeviceServicesContext>
  );
}
