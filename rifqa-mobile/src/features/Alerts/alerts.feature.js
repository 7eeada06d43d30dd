export const alertsFeature = { screens: [] };
