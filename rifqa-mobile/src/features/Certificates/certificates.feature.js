export const certificatesFeature = { screens: [] };
