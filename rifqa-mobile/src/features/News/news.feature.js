export const newsFeature = {
  screens: [
    {
      name: 'News',
      path: 'news',
      titleKey: 'news.title',
      tabTitleKey: 'news.tabTitle',
      icon: 'newspaper',
      permission: 'signedIn',
      needsSeason: true,
      getComponent: () => require('./screens/NewsScreen').NewsScreen,
    },
    {
      name: 'PostForm',
      path: 'news/edit/:postId?',
      titleKey: 'news.title',
      permission: 'publishNews',
      needsActiveSeason: true,
      getComponent: () => require('./screens/PostFormScreen').PostFormScreen,
    },
  ],
};
