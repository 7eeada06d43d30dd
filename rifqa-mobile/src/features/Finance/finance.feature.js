export const financeFeature = { screens: [] };
