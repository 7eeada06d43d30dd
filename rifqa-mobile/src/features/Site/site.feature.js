export const siteFeature = { screens: [] };
