export const leagueFeature = { screens: [] };
