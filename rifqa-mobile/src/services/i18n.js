// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';
import { bundles as arabicBundles } from '../locales/ar';
import { bundles as englishBundles } from '../locales/en';
import { applyDirection } from './appearance';
import { usePreferences } from './preferences';

const BUNDLES_BY_LANGUAGE = { ar: arabicBundles, en: englishBundles };

/** Each language under its own name, for a PillGroup. */
export const LANGUAGE_OPTIONS = [
  { value: 'ar', label: 'العربية' },
  { value: 'en', label: 'English' },
];

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: {},
  fallbackLng: 'en',
  initAsync: false,
  // React escapes text itself.
  interpolation: { escapeValue: false },
  saveMissing: true,
  missingKeyHandler: (_languages, _namespace, key) => console.error(`Missing translation: ${key}`),
});

for (const [language, bundles] of Object.entries(BUNDLES_BY_LANGUAGE)) {
  for (const bundle of bundles) {
    // A deep merge, since every feature adds to shared keys such as `refusals`.
    i18n.addResourceBundle(language, 'translation', bundle, true, false, { skipCopy: true });
  }
}

function getDeviceLanguage() {
  const languageCodes = getLocales().map((locale) => locale.languageCode);
  return languageCodes.find((code) => code in BUNDLES_BY_LANGUAGE) ?? 'en';
}

function applyLanguage(preferences) {
  const language = preferences.language === 'system' ? getDeviceLanguage() : preferences.language;
  if (language === i18n.language) return;
  applyDirection({ language, isRtl: language === 'ar' });
  i18n.changeLanguage(language);
}

applyLanguage(usePreferences.getState());
usePreferences.subscribe(applyLanguage);

export function useIsRtl() {
  return useTranslation().i18n.language === 'ar';
}

/** Returns the user-facing text of an ApiError. Its details are available for interpolation. */
export function translateError(error) {
  return i18n.t([`refusals.${error.code}`, 'refusals.INTERNAL_ERROR'], { replace: error.details });
}
