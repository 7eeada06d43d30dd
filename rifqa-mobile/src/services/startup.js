import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { useAccountStore } from './accountStore';
import { monitorConnectivity } from './connectivity';
import { FONT_ASSETS } from './fonts';
import { useHasHydrated } from './persistedStore';
import { usePreferences } from './preferences';

SplashScreen.preventAutoHideAsync();

/** Returns true once fonts and stored state are loaded. It never waits for the network. */
export function useAppStartup(apiClient) {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...Ionicons.font });
  const hasPreferences = useHasHydrated(usePreferences);
  const hasAccounts = useHasHydrated(useAccountStore);
  const isReady = (areFontsLoaded || fontError !== null) && hasPreferences && hasAccounts;

  useEffect(() => monitorConnectivity(apiClient), [apiClient]);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady;
}
