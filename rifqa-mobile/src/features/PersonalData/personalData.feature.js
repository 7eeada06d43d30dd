export const personalDataFeature = {
  screens: [
    {
      name: 'PersonalData',
      path: 'people/:personId/data',
      titleKey: 'personalData.title',
      permission: 'managePeople',
      getComponent: () => require('./screens/PersonalDataScreen').PersonalDataScreen,
    },
  ],
};
