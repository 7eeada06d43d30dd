import { useFocusEffect } from '@react-navigation/native';
import * as Brightness from 'expo-brightness';
import { AppState, Platform } from 'react-native';
import { createSerialQueue } from '../../services/serialQueue';

const FULL_BRIGHTNESS = 1;

// Serial, so that a quick return to the screen never records the raised level as the user's own.
const runSerially = createSerialQueue();
let originalBrightness = null;

async function raiseBrightness() {
  if (originalBrightness !== null || !(await Brightness.isAvailableAsync())) return;
  originalBrightness = await Brightness.getBrightnessAsync();
  await Brightness.setBrightnessAsync(FULL_BRIGHTNESS);
}

async function restoreBrightness() {
  if (originalBrightness === null) return;
  // Setting a level on Android would keep overriding the system's adaptive brightness.
  if (Platform.OS === 'android') await Brightness.restoreSystemBrightnessAsync();
  else await Brightness.setBrightnessAsync(originalBrightness);
  originalBrightness = null;
}

function keepBrightnessRaised() {
  runSerially(raiseBrightness);
  // iOS keeps an app's brightness after the user has left the app.
  const subscription = AppState.addEventListener('change', (appState) =>
    runSerially(appState === 'active' ? raiseBrightness : restoreBrightness),
  );
  return () => {
    subscription.remove();
    runSerially(restoreBrightness);
  };
}

/** Keeps the display at full brightness while the screen is focused and the app is active. */
export function useRaisedBrightness() {
  useFocusEffect(keepBrightnessRaised);
}
