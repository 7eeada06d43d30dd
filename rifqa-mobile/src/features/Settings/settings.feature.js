export const settingsFeature = {
  screens: [
    {
      name: 'Settings',
      path: 'settings',
      titleKey: 'settings.title',
      icon: 'settings',
      permission: 'signedIn',
      getComponent: () => require('./screens/SettingsScreen').SettingsScreen,
    },
    {
      name: 'About',
      path: 'about',
      titleKey: 'settings.about.title',
      permission: 'anyone',
      getComponent: () => require('./screens/AboutScreen').AboutScreen,
    },
  ],
};
