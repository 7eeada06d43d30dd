export const rosterImportFeature = {
  screens: [
    {
      name: 'RosterImport',
      path: 'roster-import',
      titleKey: 'rosterImport.title',
      icon: 'cloud-upload',
      permission: 'managePeople',
      getComponent: () => require('./screens/RosterImportScreen').RosterImportScreen,
    },
  ],
};
