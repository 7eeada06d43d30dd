export const siteFeature = {
  screens: [
    {
      name: 'Site',
      path: 'site',
      titleKey: 'site.title',
      icon: 'globe',
      permission: 'manageSite',
      needsCurrentSeason: true,
      getComponent: () => require('./screens/SiteScreen').SiteScreen,
    },
    {
      name: 'SiteForm',
      path: 'site/edit',
      titleKey: 'site.edit',
      permission: 'manageSite',
      getComponent: () => require('./screens/SiteFormScreen').SiteFormScreen,
    },
  ],
};
