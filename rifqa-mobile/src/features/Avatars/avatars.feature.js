export const avatarsFeature = {
  screens: [
    {
      name: 'AvatarEditor',
      path: 'avatar',
      titleKey: 'avatars.title',
      icon: 'happy',
      permission: 'member',
      needsCurrentSeason: true,
      getComponent: () => require('./screens/AvatarEditorScreen').AvatarEditorScreen,
    },
  ],
};
