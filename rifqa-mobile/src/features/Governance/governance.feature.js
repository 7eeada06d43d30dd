export const governanceFeature = { screens: [] };
