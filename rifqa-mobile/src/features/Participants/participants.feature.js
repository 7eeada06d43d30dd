export const participantsFeature = { screens: [] };
