export const counterFeature = { screens: [] };
