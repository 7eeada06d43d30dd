import { notificationAsync } from 'expo-haptics';

/** `type` is 'success', 'warning' or 'error'. A device without a vibrator stays silent. */
export async function playHaptic(type) {
  await Promise.allSettled([notificationAsync(type)]);
}
