export const reportsFeature = { screens: [] };
