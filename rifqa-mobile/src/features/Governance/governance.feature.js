export const governanceFeature = {
  screens: [
    {
      name: 'Governance',
      path: 'governance',
      titleKey: 'governance.title',
      icon: 'library',
      permission: 'manageGovernance',
      needsCurrentSeason: true,
      getComponent: () => require('./screens/GovernanceScreen').GovernanceScreen,
    },
    {
      name: 'GovernanceItem',
      path: 'governance/item/:itemId',
      titleKey: 'governance.title',
      permission: 'manageGovernance',
      getComponent: () => require('./screens/GovernanceItemScreen').GovernanceItemScreen,
    },
    {
      name: 'GovernanceForm',
      path: 'governance/edit/:itemId?',
      titleKey: 'governance.title',
      permission: 'manageGovernance',
      getComponent: () => require('./screens/GovernanceFormScreen').GovernanceFormScreen,
    },
  ],
};
