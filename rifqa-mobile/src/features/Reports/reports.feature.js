export const reportsFeature = {
  screens: [
    {
      name: 'Reports',
      path: 'reports',
      titleKey: 'reports.title',
      icon: 'document-text',
      permission: 'exportData',
      getComponent: () => require('./screens/ReportsScreen').ReportsScreen,
    },
  ],
};
