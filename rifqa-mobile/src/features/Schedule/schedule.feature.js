export const scheduleFeature = { screens: [] };
