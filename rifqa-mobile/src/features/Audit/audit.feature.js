export const auditFeature = {
  screens: [
    {
      name: 'AuditLog',
      path: 'audit-log',
      titleKey: 'audit.title',
      icon: 'footsteps',
      permission: 'readAuditLog',
      getComponent: () => require('./screens/AuditEntriesScreen').AuditEntriesScreen,
    },
  ],
};
