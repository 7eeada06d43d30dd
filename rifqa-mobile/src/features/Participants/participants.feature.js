export const participantsFeature = {
  screens: [
    {
      name: 'Participants',
      path: 'participants',
      titleKey: 'participants.title',
      icon: 'people',
      permission: 'managePeople',
      getComponent: () => require('./screens/ParticipantsScreen').ParticipantsScreen,
    },
    {
      name: 'Participant',
      path: 'people/:personId',
      titleKey: 'participants.person',
      permission: 'managePeople',
      getComponent: () => require('./screens/ParticipantScreen').ParticipantScreen,
    },
    {
      name: 'ParticipantForm',
      path: 'participants/edit/:personId?',
      titleKey: 'participants.person',
      permission: 'managePeople',
      getComponent: () => require('./screens/ParticipantFormScreen').ParticipantFormScreen,
    },
  ],
};
