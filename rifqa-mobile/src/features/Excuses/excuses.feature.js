export const excusesFeature = {
  screens: [
    {
      name: 'Excuses',
      path: 'excuses',
      titleKey: 'excuses.title',
      icon: 'hand-left',
      permission: 'student',
      needsSeason: true,
      getComponent: () => require('./screens/ExcusesScreen').ExcusesScreen,
    },
    {
      name: 'ExcuseForm',
      path: 'excuses/new/:activityId?',
      titleKey: 'excuses.add',
      permission: 'student',
      needsActiveSeason: true,
      getComponent: () => require('./screens/ExcuseFormScreen').ExcuseFormScreen,
    },
    {
      name: 'DecidedExcuses',
      path: 'excuses/decided',
      titleKey: 'excuses.decidedTitle',
      permission: 'decideExcuses',
      needsSeason: true,
      getComponent: () => require('./screens/DecidedExcusesScreen').DecidedExcusesScreen,
    },
  ],
};
