import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ConfirmDialogHost } from './src/components/feedback/ConfirmDialog';
import { CrashBoundary } from './src/components/feedback/CrashBoundary';
import { ToastHost } from './src/components/feedback/ToastHost';
import { ThemedRoot } from './src/components/layout/ThemedRoot';
import { RootNavigator } from './src/navigation/RootNavigator';
import { ServicesContext } from './src/services/servicesContext';
import { useAppStartup } from './src/services/startup';

export function App({ apiClient, notifier }) {
  const services = useMemo(() => ({ apiClient, notifier }), [apiClient, notifier]);
  const isReady = useAppStartup(apiClient);
  if (!isReady) return null;

  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView style={StyleSheet.absoluteFill}>
        <SafeAreaProvider>
          <ThemedRoot>
            <CrashBoundary>
              <RootNavigator />
            </CrashBoundary>
            <ConfirmDialogHost />
            <ToastHost />
          </ThemedRoot>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
