export const rosterImportFeature = { screens: [] };
