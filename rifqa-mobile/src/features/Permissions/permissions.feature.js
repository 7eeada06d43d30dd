export const permissionsFeature = {
  screens: [
    {
      name: 'Permissions',
      path: 'permissions',
      titleKey: 'permissions.title',
      icon: 'key',
      permission: 'managePermissions',
      needsCurrentSeason: true,
      getComponent: () => require('./screens/PermissionsScreen').PermissionsScreen,
    },
    {
      name: 'PersonPermissions',
      path: 'permissions/:personId',
      titleKey: 'permissions.title',
      permission: 'managePermissions',
      getComponent: () => require('./screens/PersonPermissionsScreen').PersonPermissionsScreen,
    },
  ],
};
