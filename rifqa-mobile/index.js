import './global.css';
import { registerRootComponent } from 'expo';
import { App } from './App';
import { createLocalNotifier } from './dev/localNotifier';
import { refreshAlerts } from './src/features/Alerts/alertRefresh';
import { createApiClient } from './src/services/apiClient';
import { registerPeriodicTask } from './src/services/periodicTask';
import { getServerUrl } from './src/services/serverUrl';
import { beginStartup } from './src/services/startup';

const ALERT_REFRESH_INTERVAL_MINUTES = 60;

const apiClient = createApiClient({ baseUrl: getServerUrl() });
const notifier = createLocalNotifier();

beginStartup();
registerPeriodicTask('refreshAlerts', ALERT_REFRESH_INTERVAL_MINUTES, () =>
  refreshAlerts({ apiClient, notifier }),
);
registerRootComponent(() => <App apiClient={apiClient} notifier={notifier} />);
