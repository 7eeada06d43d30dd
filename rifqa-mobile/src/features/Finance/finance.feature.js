export const financeFeature = {
  screens: [
    {
      name: 'Finance',
      path: 'finance',
      titleKey: 'finance.title',
      icon: 'cash',
      permission: 'manageFinance',
      getComponent: () => require('./screens/FinanceScreen').FinanceScreen,
    },
    {
      name: 'Ledger',
      path: 'finance/ledger/:period',
      titleKey: 'finance.ledger',
      permission: 'manageFinance',
      getComponent: () => require('./screens/LedgerScreen').LedgerScreen,
    },
    {
      name: 'LedgerEntryForm',
      path: 'finance/new',
      titleKey: 'finance.add',
      permission: 'manageFinance',
      getComponent: () => require('./screens/LedgerEntryFormScreen').LedgerEntryFormScreen,
    },
    {
      name: 'LedgerEntry',
      path: 'finance/entry/:entryId',
      titleKey: 'finance.entry',
      permission: 'manageFinance',
      getComponent: () => require('./screens/LedgerEntryScreen').LedgerEntryScreen,
    },
  ],
};
