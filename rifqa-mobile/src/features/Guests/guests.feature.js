export const guestsFeature = {
  screens: [
    {
      name: 'GuestCodes',
      path: 'guest-codes',
      titleKey: 'guests.title',
      icon: 'ticket',
      permission: 'inviteGuests',
      needsSeason: true,
      needsCurrentSeason: true,
      getComponent: () => require('./screens/GuestCodesScreen').GuestCodesScreen,
    },
    {
      name: 'GuestCodeForm',
      path: 'guest-codes/new',
      titleKey: 'guests.add',
      permission: 'inviteGuests',
      needsActiveSeason: true,
      getComponent: () => require('./screens/GuestCodeFormScreen').GuestCodeFormScreen,
    },
    {
      name: 'GuestCode',
      path: 'guest-codes/:guestId',
      titleKey: 'guests.code',
      permission: 'inviteGuests',
      needsSeason: true,
      getComponent: () => require('./screens/GuestCodeScreen').GuestCodeScreen,
    },
  ],
};
