export const excusesFeature = {
  screens: [
    {
      name: 'Excuses',
      path: 'excuses',
      titleKey: 'excuses.title',
      icon: 'hand-left',
      permission: 'student',
      getComponent: () => require('./screens/ExcusesScreen').ExcusesScreen,
    },
    {
      name: 'ExcuseForm',
      path: 'excuses/new/:activityId?',
      titleKey: 'excuses.add',
      permission: 'student',
      getComponent: () => require('./screens/ExcuseFormScreen').ExcuseFormScreen,
    },
    {
      name: 'DecidedExcuses',
      path: 'excuses/decided',
      titleKey: 'excuses.decidedTitle',
      permission: 'decideExcuses',
      getComponent: () => require('./screens/DecidedExcusesScreen').DecidedExcusesScreen,
    },
  ],
};
