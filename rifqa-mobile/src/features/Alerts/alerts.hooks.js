import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/servicesContext';
import { showToast } from '../../services/toast';
import { syncAlerts } from './alertScheduler';
import { useAlertStore } from './alertStore';

const TEST_ALERT_ID = 'test';
const TEST_DELAY_MS = 3000;

export function useAlertActions() {
  const { t } = useTranslation();
  const { notifier } = useServices();

  async function requestPermission() {
    await notifier.requestPermission();
    await syncAlerts(notifier, { isForced: true });
  }

  /** Goes through the Notifier, so that it tests the same path as a real adhan. */
  async function playTest() {
    const date = new Date(Date.now() + TEST_DELAY_MS);
    const isScheduled = await notifier.schedule(
      TEST_ALERT_ID,
      date,
      t('alerts.testTitle'),
      'adhan',
    );
    useAlertStore.setState({ isPermissionDenied: !isScheduled });
    if (isScheduled) showToast(t('alerts.testScheduled'), 'info');
    else showToast(t('alerts.deniedTitle'), 'danger');
  }

  return { requestPermission, playTest };
}
