export const excusesFeature = { screens: [] };
