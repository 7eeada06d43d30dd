export const teamsFeature = {
  screens: [
    {
      name: 'Teams',
      path: 'teams',
      titleKey: 'teams.title',
      icon: 'flag',
      permission: 'manageTeams',
      getComponent: () => require('./screens/TeamsScreen').TeamsScreen,
    },
    {
      name: 'TeamForm',
      path: 'teams/edit/:teamId?',
      titleKey: 'teams.title',
      permission: 'manageTeams',
      getComponent: () => require('./screens/TeamFormScreen').TeamFormScreen,
    },
  ],
};
