export const committeesFeature = { screens: [] };
