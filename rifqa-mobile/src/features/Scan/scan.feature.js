export const scanFeature = { screens: [] };
