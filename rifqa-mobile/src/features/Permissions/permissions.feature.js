export const permissionsFeature = { screens: [] };
