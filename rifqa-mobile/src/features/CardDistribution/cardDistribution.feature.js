export const cardDistributionFeature = { screens: [] };
