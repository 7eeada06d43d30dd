export const scanFeature = {
  screens: [
    {
      name: 'Scan',
      path: 'scan',
      titleKey: 'scan.title',
      icon: 'scan-circle',
      permission: 'staff',
      getComponent: () => require('./screens/CardScanScreen').CardScanScreen,
    },
  ],
};
