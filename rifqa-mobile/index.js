import './global.css';
import { registerRootComponent } from 'expo';
import { App } from './App';
import { createApiClient } from './src/services/apiClient';
import { getServerUrl } from './src/services/serverUrl';

const apiClient = createApiClient({ baseUrl: getServerUrl() });

registerRootComponent(() => <App apiClient={apiClient} />);
