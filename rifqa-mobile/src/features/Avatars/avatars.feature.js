export const avatarsFeature = { screens: [] };
