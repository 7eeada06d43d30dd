export const cardFeature = { screens: [] };
