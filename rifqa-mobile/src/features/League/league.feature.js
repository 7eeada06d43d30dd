export const leagueFeature = {
  screens: [
    {
      name: 'League',
      path: 'league',
      titleKey: 'league.title',
      icon: 'football',
      permission: 'member',
      needsSeason: true,
      getComponent: () => require('./screens/LeagueScreen').LeagueScreen,
    },
    {
      name: 'MatchForm',
      path: 'league/result/:matchId?',
      titleKey: 'league.title',
      permission: 'manageLeague',
      needsActiveSeason: true,
      getComponent: () => require('./screens/MatchFormScreen').MatchFormScreen,
    },
  ],
};
