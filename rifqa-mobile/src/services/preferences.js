import { createPersistedStore } from './persistedStore';

/** `language` is 'system', 'ar' or 'en'. `theme` is 'system', 'light' or 'dark'. */
export const usePreferences = createPersistedStore('preferences', {
  language: 'system',
  theme: 'system',
});
