export const prayerFeature = {
  screens: [
    {
      name: 'PrayerTimes',
      path: 'prayer-times',
      titleKey: 'prayer.title',
      tabTitleKey: 'prayer.tabTitle',
      icon: 'moon',
      permission: 'signedIn',
      needsSeason: true,
      getComponent: () => require('./screens/PrayerTimesScreen').PrayerTimesScreen,
    },
  ],
};
