export const prayerFeature = { screens: [] };
