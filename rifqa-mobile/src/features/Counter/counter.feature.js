export const counterFeature = {
  screens: [
    {
      name: 'Counter',
      path: 'counter',
      titleKey: 'counter.title',
      icon: 'storefront',
      permission: 'sellAtCounter',
      needsActiveSeason: true,
      needsCurrentSeason: true,
      getComponent: () => require('./screens/CounterScreen').CounterScreen,
    },
  ],
};
