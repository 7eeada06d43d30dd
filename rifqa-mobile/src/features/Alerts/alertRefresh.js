import { useAccountStore } from '../../services/accountStore';
import { syncAlerts, waitForStores } from './alertScheduler';
import { saveActivities, saveSeason } from './alertStore';

async function fetchSource(apiClient, accountId) {
  const api = apiClient.forAccount(accountId);
  saveSeason(accountId, await api.get('/season'));
  saveActivities(accountId, (await api.get('/schedule')).items, Date.now());
}

/** Fetches each account's season and schedule. After a failure, its stored ones stay in use. */
export async function fetchAlertSources(apiClient, { excludedAccountId } = {}) {
  const people = Object.values(useAccountStore.getState().accounts).filter(
    (person) => person.seasonId !== null && person.id !== excludedAccountId,
  );
  await Promise.allSettled(people.map((person) => fetchSource(apiClient, person.id)));
}

/** The background task: it picks up schedule changes and extends the seven days of adhan. */
export async function refreshAlerts({ apiClient, notifier }) {
  await waitForStores();
  await fetchAlertSources(apiClient);
  await syncAlerts(notifier, { isForced: true });
}
