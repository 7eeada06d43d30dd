export const complianceFeature = { screens: [] };
