// The Notifier of the phone builds. It schedules on the device and uses no push service.
import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';
import { AppState, Linking, Platform } from 'react-native';
import { i18n } from '../src/services/i18n';
import { ADHAN_FILE_NAME } from '../src/services/notifier';

// iOS truncates a trigger to whole seconds and rejects one that is not in the future.
const MIN_LEAD_MS = 1000;
// Expo Go holds none of the app's sounds, and logs an error for each alert that names one.
const HAS_BUNDLED_SOUND = !isRunningInExpoGo();
// An Android channel's sound is immutable, so each recording gets its own channel id.
const ADHAN_CHANNEL_PREFIX = 'adhan:';
const ADHAN_CHANNEL_ID = ADHAN_CHANNEL_PREFIX + ADHAN_FILE_NAME;
const REMINDER_CHANNEL_ID = 'reminders';

const DELIVERY_BY_SOUND = {
  adhan: { channelId: ADHAN_CHANNEL_ID, soundName: ADHAN_FILE_NAME },
  default: { channelId: REMINDER_CHANNEL_ID, soundName: 'default' },
};
const PERMISSION_OPTIONS = { ios: { allowAlert: true, allowSound: true } };

async function configureChannels() {
  await Notifications.setNotificationChannelAsync(ADHAN_CHANNEL_ID, {
    name: i18n.t('alerts.adhan'),
    importance: Notifications.AndroidImportance.HIGH,
    ...(HAS_BUNDLED_SOUND ? { sound: ADHAN_FILE_NAME } : null),
  });
  await Notifications.setNotificationChannelAsync(REMINDER_CHANNEL_ID, {
    name: i18n.t('alerts.reminders'),
    importance: Notifications.AndroidImportance.HIGH,
  });
  for (const { id } of await Notifications.getNotificationChannelsAsync()) {
    if (id.startsWith(ADHAN_CHANNEL_PREFIX) && id !== ADHAN_CHANNEL_ID) {
      await Notifications.deleteNotificationChannelAsync(id);
    }
  }
}

/** @returns {import('../src/services/notifier').Notifier} */
export function createLocalNotifier() {
  let channelLanguage = null;
  let hasPrompted = false;

  // Without a handler, a notification that is due while the app is open is dropped.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  async function ensureChannels() {
    if (Platform.OS !== 'android' || channelLanguage === i18n.language) return;
    await configureChannels();
    channelLanguage = i18n.language;
  }

  /** Prompts at most once per launch, and never from a background task. */
  async function ensurePermission() {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    const canPrompt = canAskAgain && !hasPrompted && AppState.currentState !== 'background';
    if (granted || !canPrompt) return granted;
    hasPrompted = true;
    return (await Notifications.requestPermissionsAsync(PERMISSION_OPTIONS)).granted;
  }

  return {
    async schedule(id, date, title, sound = 'default') {
      // Android 13 shows the permission prompt only after a channel exists.
      await ensureChannels();
      if (!(await ensurePermission())) return false;
      if (date.getTime() - Date.now() < MIN_LEAD_MS) return true;
      const { channelId, soundName } = DELIVERY_BY_SOUND[HAS_BUNDLED_SOUND ? sound : 'default'];
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, sound: soundName, interruptionLevel: 'timeSensitive' },
        trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId },
      });
      return true;
    },

    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

    async requestPermission() {
      await ensureChannels();
      // After a final denial the system shows no prompt, and only its settings can grant access.
      const { granted } = await Notifications.requestPermissionsAsync(PERMISSION_OPTIONS);
      if (!granted) await Linking.openSettings();
    },
  };
}
