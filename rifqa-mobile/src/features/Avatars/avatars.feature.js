export const avatarsFeature = {
  screens: [
    {
      name: 'AvatarEditor',
      path: 'avatar',
      titleKey: 'avatars.title',
      icon: 'happy',
      permission: 'member',
      getComponent: () => require('./screens/AvatarEditorScreen').AvatarEditorScreen,
    },
  ],
};
