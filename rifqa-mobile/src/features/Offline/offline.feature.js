import { OfflinePrefetch } from './components/OfflinePrefetch';

export const offlineFeature = { screens: [], accountComponents: [OfflinePrefetch] };
