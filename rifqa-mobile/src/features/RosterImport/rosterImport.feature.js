export const rosterImportFeature = {
  screens: [
    {
      name: 'RosterImport',
      path: 'roster-import',
      titleKey: 'rosterImport.title',
      icon: 'cloud-upload',
      permission: 'managePeople',
      needsActiveSeason: true,
      needsCurrentSeason: true,
      getComponent: () => require('./screens/RosterImportScreen').RosterImportScreen,
    },
  ],
};
