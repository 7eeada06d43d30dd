export const violationsFeature = {
  screens: [
    {
      name: 'Violations',
      path: 'violations',
      titleKey: 'violations.title',
      icon: 'warning',
      permission: 'staff',
      needsSeason: true,
      getComponent: () => require('./screens/ViolationsScreen').ViolationsScreen,
    },
    {
      name: 'MyViolations',
      path: 'my-violations',
      titleKey: 'violations.ownTitle',
      icon: 'warning',
      permission: 'student',
      needsSeason: true,
      getComponent: () => require('./screens/MyViolationsScreen').MyViolationsScreen,
    },
    {
      name: 'ViolationTypes',
      path: 'violation-types',
      titleKey: 'violationTypes.title',
      icon: 'hand-left',
      permission: 'manageLimits',
      needsCurrentSeason: true,
      getComponent: () => require('./screens/ViolationTypesScreen').ViolationTypesScreen,
    },
    {
      name: 'ViolationTypeForm',
      path: 'violation-types/edit/:violationTypeId?',
      titleKey: 'violationTypes.title',
      permission: 'manageLimits',
      getComponent: () => require('./screens/ViolationTypeFormScreen').ViolationTypeFormScreen,
    },
  ],
};
