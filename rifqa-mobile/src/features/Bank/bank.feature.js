import { PendingActionsBanner } from './components/PendingActionsBanner';

export const bankFeature = {
  accountComponents: [PendingActionsBanner],
  screens: [
    {
      name: 'Bank',
      path: 'bank',
      titleKey: 'bank.title',
      icon: 'wallet',
      permission: 'student',
      needsSeason: true,
      getComponent: () => require('./screens/BankScreen').BankScreen,
    },
    {
      name: 'Transfer',
      path: 'bank/transfer',
      titleKey: 'bank.transfer.title',
      permission: 'student',
      needsActiveSeason: true,
      getComponent: () => require('./screens/TransferScreen').TransferScreen,
    },
    {
      name: 'Receive',
      path: 'bank/receive',
      titleKey: 'bank.receive.title',
      permission: 'student',
      needsActiveSeason: true,
      getComponent: () => require('./screens/ReceiveScreen').ReceiveScreen,
    },
    {
      name: 'CoinHistory',
      path: 'coin-history/:personId?',
      titleKey: 'bank.history.title',
      icon: 'receipt',
      permission: 'staff',
      needsSeason: true,
      getComponent: () => require('./screens/CoinHistoryScreen').CoinHistoryScreen,
    },
    {
      name: 'CoinSupply',
      path: 'coin-supply',
      titleKey: 'bank.supply.title',
      icon: 'stats-chart',
      permission: 'manageFinance',
      needsSeason: true,
      getComponent: () => require('./screens/CoinSupplyScreen').CoinSupplyScreen,
    },
  ],
};
