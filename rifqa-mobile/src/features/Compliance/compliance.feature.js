export const complianceFeature = {
  screens: [
    {
      name: 'Compliance',
      path: 'compliance',
      titleKey: 'compliance.title',
      icon: 'shield-checkmark',
      permission: 'manageCompliance',
      needsCurrentSeason: true,
      getComponent: () => require('./screens/ComplianceScreen').ComplianceScreen,
    },
    {
      name: 'ComplianceForm',
      path: 'compliance/edit/:itemId?',
      titleKey: 'compliance.title',
      permission: 'manageCompliance',
      getComponent: () => require('./screens/ComplianceFormScreen').ComplianceFormScreen,
    },
  ],
};
