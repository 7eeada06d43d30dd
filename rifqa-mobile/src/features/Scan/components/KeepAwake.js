import { useIsFocused } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';

function WakeLock() {
  // A browser may refuse the lock, and then has none to release.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** Keeps the display on while it is mounted on the focused screen. */
export function KeepAwake() {
  return useIsFocused() ? <WakeLock /> : null;
}
