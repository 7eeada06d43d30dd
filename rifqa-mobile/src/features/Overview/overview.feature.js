export const overviewFeature = { screens: [] };
