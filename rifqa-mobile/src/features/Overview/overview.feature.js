export const overviewFeature = {
  screens: [
    {
      name: 'Overview',
      path: 'overview',
      titleKey: 'overview.title',
      icon: 'home',
      permission: 'admin',
      getComponent: () => require('./screens/OverviewScreen').OverviewScreen,
    },
  ],
};
