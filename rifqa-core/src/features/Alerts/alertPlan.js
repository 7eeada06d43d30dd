import { MINUTE_MS } from '../../calendar.js';
import { listUpcomingPrayers, PRAYERS } from '../../prayerTimes.js';

/** iOS keeps only the soonest 64 pending notifications of an app. */
export const MAX_PENDING_ALERTS = 64;
const ADHAN_DAY_COUNT = 7;
const REMINDER_LEAD_MS = 10 * MINUTE_MS;

/** Returns when `activity`'s reminder fires, or null when it is cancelled or that time passed. */
export function getReminderDate(activity, now) {
  const date = new Date(new Date(activity.startsAt).getTime() - REMINDER_LEAD_MS);
  return activity.status === 'scheduled' && date > new Date(now) ? date : null;
}

const isBeforeExpiry = (alert, { expiresAt }) => !expiresAt || alert.date < new Date(expiresAt);

function planAdhans(account, mutedPrayers, now) {
  return listUpcomingPrayers(account.season, now, ADHAN_DAY_COUNT * PRAYERS.length)
    .filter(({ prayer }) => !mutedPrayers.includes(prayer))
    .map(({ prayer, day, date }) => ({
      id: `adhan:${day}:${prayer}`,
      kind: 'adhan',
      date,
      prayer,
      city: account.season.city,
    }))
    .filter((alert) => isBeforeExpiry(alert, account));
}

function planReminders(account, now) {
  if (account.season.status !== 'active') return [];
  return account.activities
    .filter((activity) => !account.mutedActivityIds.includes(activity.id))
    .map((activity) => ({
      id: `reminder:${activity.id}`,
      kind: 'reminder',
      date: getReminderDate(activity, now),
      title: activity.title,
      place: activity.place,
    }))
    .filter((alert) => alert.date !== null && isBeforeExpiry(alert, account));
}

/**
 * Returns the alerts that should be pending at `now`, soonest first, each with a stable `id`.
 * `accounts` are the cards on the device, as `{ season, activities, mutedActivityIds, expiresAt? }`.
 * The adhan follows the first one's city. Cards that share an activity share its reminder.
 */
export function planAlerts({ accounts, mutedPrayers, now }) {
  if (accounts.length === 0) return [];
  const alerts = [
    ...planAdhans(accounts[0], mutedPrayers, now),
    ...accounts.flatMap((account) => planReminders(account, now)),
  ];
  const alertsById = new Map(alerts.map((alert) => [alert.id, alert]));
  return [...alertsById.values()]
    .sort((first, second) => first.date - second.date)
    .slice(0, MAX_PENDING_ALERTS);
}
