export const cardFeature = {
  screens: [
    {
      name: 'MyCard',
      path: 'card',
      titleKey: 'card.title',
      icon: 'qr-code',
      permission: 'student',
      getComponent: () => require('./screens/MyCardScreen').MyCardScreen,
    },
  ],
};
