import { planAlerts } from 'rifqa-core/Alerts';
import { useAccountStore } from '../../services/accountStore';
import { i18n } from '../../services/i18n';
import { usePreferences } from '../../services/preferences';
import { createSerialQueue } from '../../services/serialQueue';
import { deleteSource, useAlertStore } from './alertStore';

const runSerially = createSerialQueue();
let appliedPlanJson = null;

function waitForHydration({ persist }) {
  return persist.hasHydrated()
    ? null
    : new Promise((resolve) => persist.onFinishHydration(resolve));
}

/** Resolves when every store that alerts are planned from has been read from storage. */
export function waitForStores() {
  return Promise.all([useAlertStore, useAccountStore, usePreferences].map(waitForHydration));
}

function deleteSignedOutSources() {
  for (const accountId of Object.keys(useAlertStore.getState().sources)) {
    if (!useAccountStore.getState().accounts[accountId]) deleteSource(accountId);
  }
}

function toNotification({ id, kind, date, prayer, city, title, place }) {
  if (kind === 'reminder') {
    return { id, date, title: i18n.t('alerts.reminderTitle', { title, place }), sound: 'default' };
  }
  const values = { prayer: i18n.t(`prayer.names.${prayer}`), city };
  return { id, date, title: i18n.t('alerts.adhanTitle', values), sound: 'adhan' };
}

function planNotifications(now) {
  const { accounts: profiles, activeAccountId } = useAccountStore.getState();
  const { sources, mutedPrayers } = useAlertStore.getState();
  const accounts = [...new Set([activeAccountId, ...Object.keys(profiles)])]
    .filter((accountId) => sources[accountId]?.season)
    .map((accountId) => ({ ...sources[accountId], expiresAt: profiles[accountId].guestExpiresAt }));
  return planAlerts({ accounts, mutedPrayers, now }).map(toNotification);
}

/** Returns false when permission is denied. */
async function scheduleNotifications(notifier, notifications) {
  for (const { id, date, title, sound } of notifications) {
    if (!(await notifier.schedule(id, date, title, sound))) return false;
  }
  return true;
}

async function applyPlan(notifier, isForced) {
  await waitForStores();
  deleteSignedOutSources();
  const now = Date.now();
  const notifications = planNotifications(now);
  const planJson = JSON.stringify(notifications);
  if (planJson === appliedPlanJson && !isForced) return;
  appliedPlanJson = null;

  const scheduledTimes = Object.fromEntries(
    notifications.map(({ id, date }) => [id, date.getTime()]),
  );
  for (const [id, time] of Object.entries(useAlertStore.getState().scheduledTimes)) {
    // An alert that is already due may still be on its way, so it is left to fire.
    if (!scheduledTimes[id] && time > now) await notifier.cancel(id);
  }
  // Stored first, so that a run that is killed midway leaves no alert that cannot be cancelled.
  useAlertStore.setState({ scheduledTimes });
  const isPermitted = await scheduleNotifications(notifier, notifications);
  useAlertStore.setState({ isPermissionDenied: !isPermitted });
  if (isPermitted) appliedPlanJson = planJson;
}

/**
 * Makes the Notifier's pending alerts equal to the plan. Runs never overlap. `isForced` schedules an
 * unchanged plan again, which restores alarms that the system dropped and re-reads the permission.
 */
export function syncAlerts(notifier, { isForced = false } = {}) {
  return runSerially(() => applyPlan(notifier, isForced));
}

/** Syncs after every change to an input of the plan. Returns a function that unsubscribes. */
export function syncAlertsOnChange(notifier) {
  const sync = () => syncAlerts(notifier);
  const unsubscribers = [
    useAccountStore.subscribe(sync),
    usePreferences.subscribe(sync),
    useAlertStore.subscribe((state, previous) => {
      if (state.sources !== previous.sources || state.mutedPrayers !== previous.mutedPrayers)
        sync();
    }),
  ];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
