export const newsFeature = { screens: [] };
