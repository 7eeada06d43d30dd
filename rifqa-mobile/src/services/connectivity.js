import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const HEALTH_POLL_INTERVAL_MS = 3000;

// "Online" means that Rifqa's server answers, so the browser's online event must not set it.
onlineManager.setEventListener(() => () => {});

export function reportReachability(isReachable) {
  onlineManager.setOnline(isReachable);
}

export function useIsOnline() {
  return useSyncExternalStore(
    (listener) => onlineManager.subscribe(listener),
    () => onlineManager.isOnline(),
  );
}

/**
 * Probes the server on every network change, on return to the app, and periodically while offline
 * in the foreground. Returns a cleanup.
 */
export function monitorConnectivity(apiClient) {
  // NetInfo's own probe calls a third-party host by default.
  NetInfo.configure({
    reachabilityShouldRun: () => false,
    reachabilityUrl: `${apiClient.baseUrl}/health`,
  });
  const unsubscribeNetInfo = NetInfo.addEventListener(() => apiClient.checkHealth());
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    focusManager.setFocused(appState === 'active');
    if (appState === 'active') apiClient.checkHealth();
  });
  const timer = setInterval(() => {
    if (!onlineManager.isOnline() && focusManager.isFocused()) apiClient.checkHealth();
  }, HEALTH_POLL_INTERVAL_MS);

  return () => {
    unsubscribeNetInfo();
    appStateSubscription.remove();
    clearInterval(timer);
  };
}
