export const cardDistributionFeature = {
  screens: [
    {
      name: 'PrintedCards',
      path: 'printed-cards',
      titleKey: 'cardDistribution.title',
      icon: 'print',
      permission: 'managePeople',
      needsActiveSeason: true,
      needsCurrentSeason: true,
      getComponent: () => require('./screens/PrintedCardsScreen').PrintedCardsScreen,
    },
  ],
};
