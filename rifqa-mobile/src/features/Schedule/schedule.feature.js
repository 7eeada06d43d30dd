export const scheduleFeature = {
  screens: [
    {
      name: 'Schedule',
      path: 'schedule',
      titleKey: 'schedule.title',
      icon: 'calendar',
      permission: 'signedIn',
      needsSeason: true,
      getComponent: () => require('./screens/ScheduleScreen').ScheduleScreen,
    },
    {
      name: 'ScheduleAdmin',
      path: 'activities',
      titleKey: 'schedule.adminTitle',
      icon: 'calendar-number',
      permission: 'manageSchedule',
      needsActiveSeason: true,
      needsCurrentSeason: true,
      getComponent: () => require('./screens/ScheduleAdminScreen').ScheduleAdminScreen,
    },
    {
      name: 'ActivityForm',
      path: 'activities/edit/:activityId?',
      titleKey: 'schedule.adminTitle',
      permission: 'manageSchedule',
      needsActiveSeason: true,
      getComponent: () => require('./screens/ActivityFormScreen').ActivityFormScreen,
    },
  ],
};
