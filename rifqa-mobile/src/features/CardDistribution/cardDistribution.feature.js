export const cardDistributionFeature = {
  screens: [
    {
      name: 'PrintedCards',
      path: 'printed-cards',
      titleKey: 'cardDistribution.title',
      icon: 'print',
      permission: 'managePeople',
      getComponent: () => require('./screens/PrintedCardsScreen').PrintedCardsScreen,
    },
  ],
};
