export const followUpFeature = { screens: [] };
