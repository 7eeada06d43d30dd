export const bankFeature = { screens: [] };
