export const followUpFeature = {
  screens: [
    {
      name: 'FollowUps',
      path: 'follow-ups',
      titleKey: 'followUp.title',
      icon: 'heart',
      permission: 'followUpStudents',
      needsSeason: true,
      getComponent: () => require('./screens/FollowUpsScreen').FollowUpsScreen,
    },
    {
      name: 'StudentProfile',
      path: 'students/:personId',
      titleKey: 'studentProfile.title',
      permission: 'followUpStudents',
      needsSeason: true,
      getComponent: () => require('./screens/StudentProfileScreen').StudentProfileScreen,
    },
    {
      name: 'FollowUpForm',
      path: 'students/:personId/note/:followUpId?',
      titleKey: 'followUp.title',
      permission: 'followUpStudents',
      needsActiveSeason: true,
      getComponent: () => require('./screens/FollowUpFormScreen').FollowUpFormScreen,
    },
  ],
};
