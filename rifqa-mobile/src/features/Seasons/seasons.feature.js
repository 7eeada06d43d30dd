export const seasonsFeature = { screens: [] };
