export const storeFeature = { screens: [] };
