import { createPersistedStore } from '../../services/persistedStore';

const EMPTY_SOURCE = { season: null, activities: [], fetchedAt: 0, mutedActivityIds: [] };

/**
 * - `sources` maps an account id to what its alerts are planned from. It is separate from the query
 *   cache, which is loaded only for the active account and not at all in a background task.
 * - `scheduledTimes` maps the id of each alert handed to the Notifier to its epoch milliseconds.
 */
export const useAlertStore = createPersistedStore(
  'alerts',
  { mutedPrayers: [], sources: {}, scheduledTimes: {}, isPermissionDenied: false },
  { partialize: ({ isPermissionDenied, ...persistedState }) => persistedState },
);

export function selectSource(state, accountId) {
  return state.sources[accountId] ?? EMPTY_SOURCE;
}

function updateSource(accountId, changes) {
  useAlertStore.setState((state) => ({
    sources: { ...state.sources, [accountId]: { ...selectSource(state, accountId), ...changes } },
  }));
}

function setMembership(values, value, isMember) {
  const otherValues = values.filter((other) => other !== value);
  return isMember ? [...otherValues, value] : otherValues;
}

export function saveSeason(accountId, { city, lat, lng, timezone, status }) {
  updateSource(accountId, { season: { city, lat, lng, timezone, status } });
}

/** Ignores `activities` from a query cache that is older than the last background fetch. */
export function saveActivities(accountId, activities, fetchedAt) {
  const now = Date.now();
  const storedAt = selectSource(useAlertStore.getState(), accountId).fetchedAt;
  // `storedAt` is in the future after the device's clock was set back.
  if (fetchedAt < storedAt && storedAt <= now) return;
  updateSource(accountId, {
    fetchedAt,
    activities: activities
      .filter((activity) => Date.parse(activity.startsAt) > now)
      .map(({ id, title, place, startsAt, status }) => ({ id, title, place, startsAt, status })),
  });
}

export function deleteSource(accountId) {
  const { [accountId]: _deleted, ...sources } = useAlertStore.getState().sources;
  useAlertStore.setState({ sources });
}

export function setReminderEnabled(accountId, activityId, isEnabled) {
  const { mutedActivityIds } = selectSource(useAlertStore.getState(), accountId);
  updateSource(accountId, {
    mutedActivityIds: setMembership(mutedActivityIds, activityId, !isEnabled),
  });
}

export function setAdhanEnabled(prayer, isEnabled) {
  useAlertStore.setState(({ mutedPrayers }) => ({
    mutedPrayers: setMembership(mutedPrayers, prayer, !isEnabled),
  }));
}
