export const personalDataFeature = { screens: [] };
