export const inboxFeature = { screens: [] };
