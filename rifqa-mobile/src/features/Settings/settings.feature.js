export const settingsFeature = { screens: [] };
