export const allowanceFeature = {
  screens: [
    {
      name: 'Allowance',
      path: 'allowance',
      titleKey: 'allowance.title',
      icon: 'speedometer',
      permission: 'staff',
      needsSeason: true,
      getComponent: () => require('./screens/AllowanceScreen').AllowanceScreen,
    },
    {
      name: 'Limits',
      path: 'limits',
      titleKey: 'allowance.limits.title',
      icon: 'options',
      permission: 'manageLimits',
      needsSeason: true,
      getComponent: () => require('./screens/LimitsScreen').LimitsScreen,
    },
    {
      name: 'DefaultLimits',
      path: 'limits/default',
      titleKey: 'allowance.limits.defaultTitle',
      permission: 'manageLimits',
      needsActiveSeason: true,
      getComponent: () => require('./screens/DefaultLimitsScreen').DefaultLimitsScreen,
    },
    {
      name: 'SupervisorLimits',
      path: 'limits/supervisors/:personId',
      titleKey: 'allowance.limits.title',
      permission: 'manageLimits',
      needsActiveSeason: true,
      getComponent: () => require('./screens/SupervisorLimitsScreen').SupervisorLimitsScreen,
    },
  ],
};
