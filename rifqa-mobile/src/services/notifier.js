import Constants from 'expo-constants';

/**
 * The interface through which the app schedules alerts. The entry point passes one to App.
 *
 * @typedef {object} Notifier
 * @property {(id: string, date: Date, title: string, sound: 'adhan' | 'default') => Promise<boolean>} schedule
 *   Schedules an alert, replacing a pending one with the same `id`. Resolves to false when
 *   notification permission is denied.
 * @property {(id: string) => Promise<void>} cancel Ignores an unknown `id`.
 * @property {() => Promise<void>} requestPermission
 *   Lets the user grant permission. Call it only in response to a tap.
 */

/** The `{ fileName, credit }` of the ADHAN_SOUND recording, or null in a build without one. */
export const ADHAN_RECORDING = Constants.expoConfig?.extra?.adhanRecording ?? null;

export const CHIME_FILE_NAME = 'chime.wav';

/** The bundled file that the 'adhan' sound plays. */
export const ADHAN_FILE_NAME = ADHAN_RECORDING?.fileName ?? CHIME_FILE_NAME;
