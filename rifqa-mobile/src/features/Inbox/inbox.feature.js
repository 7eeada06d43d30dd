import { InboxBadge } from './components/InboxBadge';

export const inboxFeature = {
  screens: [
    {
      name: 'Inbox',
      path: 'inbox',
      titleKey: 'inbox.title',
      icon: 'file-tray-full',
      permission: 'staff',
      TabBadge: InboxBadge,
      getComponent: () => require('./screens/InboxScreen').InboxScreen,
    },
  ],
};
