// A test double of expo-notifications that delivers on Jest's clock, by the platforms' rules.
import { AppState, Platform } from 'react-native';

export const AndroidImportance = { HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

/** The device's state. `promptAnswer` is the user's answer to the permission prompt. */
export const device = {};

export function resetDevice() {
  Object.assign(device, {
    permission: 'undetermined',
    promptAnswer: 'granted',
    channels: new Map(),
    pendingTimers: new Map(),
    delivered: [],
    handler: null,
  });
}

export function setNotificationHandler(handler) {
  device.handler = handler;
}

export async function getPermissionsAsync() {
  return { granted: device.permission === 'granted', canAskAgain: device.permission !== 'denied' };
}

export function requestPermissionsAsync() {
  const canPrompt = Platform.OS === 'ios' || device.channels.size > 0;
  if (canPrompt && device.permission === 'undetermined') device.permission = device.promptAnswer;
  return getPermissionsAsync();
}

/** An existing channel keeps its sound. */
export async function setNotificationChannelAsync(id, { sound = 'default' }) {
  if (!device.channels.has(id)) device.channels.set(id, { id, sound });
}

export async function getNotificationChannelsAsync() {
  return [...device.channels.values()];
}

export async function deleteNotificationChannelAsync(id) {
  device.channels.delete(id);
}

async function deliverNotification({ identifier, content, trigger }) {
  device.pendingTimers.delete(identifier);
  const isDropped =
    AppState.currentState === 'active' &&
    !(await device.handler?.handleNotification())?.shouldShowBanner;
  if (isDropped) return;
  const { sound } = Platform.OS === 'android' ? device.channels.get(trigger.channelId) : content;
  device.delivered.push({ title: content.title, sound });
}

export async function cancelScheduledNotificationAsync(identifier) {
  clearTimeout(device.pendingTimers.get(identifier));
  device.pendingTimers.delete(identifier);
}

export async function scheduleNotificationAsync(request) {
  const delayMs = request.trigger.date - Date.now();
  if (delayMs <= 0) throw new Error(`trigger.date of ${request.identifier} is not in the future`);
  await cancelScheduledNotificationAsync(request.identifier);
  device.pendingTimers.set(
    request.identifier,
    setTimeout(() => deliverNotification(request), delayMs),
  );
}
