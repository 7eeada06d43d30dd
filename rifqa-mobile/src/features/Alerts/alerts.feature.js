import { AlertSync } from './components/AlertSync';

export const alertsFeature = { accountComponents: [AlertSync], screens: [] };
