export const allowanceFeature = { screens: [] };
