export const violationsFeature = { screens: [] };
