// The Notifier of the web build. A browser cannot schedule, so alerts fire while the page is open.
import { MINUTE_MS } from 'rifqa-core';
import { ADHAN_FILE_NAME, CHIME_FILE_NAME } from '../src/services/notifier';
import { showToast } from '../src/services/toast';

// Polling follows the wall clock. A timeout pauses during system sleep and overflows at 25 days.
const POLL_INTERVAL_MS = 1000;
const MAX_LATENESS_MS = 5 * MINUTE_MS;

// Safari on iOS defines Notification only in a page installed to the home screen.
const getPermission = () => window.Notification?.permission;

function playSound(sound) {
  return new Audio(`/sounds/${sound === 'adhan' ? ADHAN_FILE_NAME : CHIME_FILE_NAME}`).play();
}

async function showSystemNotification(id, title) {
  if (!document.hidden || getPermission() !== 'granted') return;
  const registration = await navigator.serviceWorker.getRegistration();
  await registration?.showNotification(title, { tag: id, icon: '/icon-192.png' });
}

async function presentAlert(id, { title, sound }) {
  showToast(title, 'info');
  // A browser blocks audio until the user has interacted with the page. The toast still shows.
  await Promise.allSettled([playSound(sound), showSystemNotification(id, title)]);
}

/** @returns {import('../src/services/notifier').Notifier} */
export function createLocalNotifier() {
  const pendingAlerts = new Map();

  setInterval(() => {
    for (const [id, alert] of pendingAlerts) {
      const latenessMs = Date.now() - alert.date.getTime();
      if (latenessMs < 0) continue;
      pendingAlerts.delete(id);
      if (latenessMs <= MAX_LATENESS_MS) presentAlert(id, alert);
    }
  }, POLL_INTERVAL_MS);

  return {
    async schedule(id, date, title, sound) {
      if (getPermission() === 'denied') {
        pendingAlerts.clear();
        return false;
      }
      pendingAlerts.set(id, { date, title, sound });
      return true;
    },

    async cancel(id) {
      pendingAlerts.delete(id);
    },

    async requestPermission() {
      await window.Notification?.requestPermission();
    },
  };
}
