export const teamsFeature = {
  screens: [
    {
      name: 'Ranking',
      path: 'ranking',
      titleKey: 'teams.ranking',
      icon: 'trophy',
      permission: 'member',
      needsSeason: true,
      getComponent: () => require('./screens/RankingScreen').RankingScreen,
    },
    {
      name: 'Teams',
      path: 'teams',
      titleKey: 'teams.title',
      icon: 'flag',
      permission: 'manageTeams',
      needsSeason: true,
      getComponent: () => require('./screens/TeamsScreen').TeamsScreen,
    },
    {
      name: 'TeamForm',
      path: 'teams/edit/:teamId?',
      titleKey: 'teams.title',
      permission: 'manageTeams',
      needsActiveSeason: true,
      getComponent: () => require('./screens/TeamFormScreen').TeamFormScreen,
    },
  ],
};
