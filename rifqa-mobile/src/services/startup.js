import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync, useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { useAccountStore } from './accountStore';
import { monitorConnectivity } from './connectivity';
import { FONT_ASSETS } from './fonts';
import { useHasHydrated } from './persistedStore';
import { usePreferences } from './preferences';

const STARTUP_FONTS = { ...FONT_ASSETS, ...Ionicons.font };

/** Call from the entry module, so that fonts load while the first render evaluates its modules. */
export function beginStartup() {
  SplashScreen.preventAutoHideAsync();
  // After a failure the app uses the system font: see `fontError`.
  loadAsync(STARTUP_FONTS).catch(() => null);
}

/** Returns true once fonts and stored state are loaded. It never waits for the network. */
export function useAppStartup(apiClient) {
  const [areFontsLoaded, fontError] = useFonts(STARTUP_FONTS);
  const hasPreferences = useHasHydrated(usePreferences);
  const hasAccounts = useHasHydrated(useAccountStore);
  const isReady = (areFontsLoaded || fontError !== null) && hasPreferences && hasAccounts;

  useEffect(() => monitorConnectivity(apiClient), [apiClient]);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady;
}
