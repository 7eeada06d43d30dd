const STAFF_SECTIONS = [
  {
    key: 'today',
    tone: 'primary',
    screenNames: ['Allowance', 'RollCalls', 'CoinHistory', 'Prizes', 'GuestCodes'],
  },
  {
    key: 'students',
    tone: 'info',
    screenNames: ['FollowUps', 'Violations', 'Certificates', 'News'],
  },
  {
    key: 'season',
    tone: 'coin',
    screenNames: [
      'Counter',
      'Orders',
      'StoreAdmin',
      'Ranking',
      'League',
      'Schedule',
      'PrayerTimes',
      'MyCommittee',
    ],
  },
];
const PERSONAL_SECTION = {
  key: 'personal',
  tone: 'muted',
  screenNames: ['AvatarEditor', 'Settings'],
};

/** Each role's tabs, and the sections of its More tab. The first tab is the role's home. */
export const ROLE_LAYOUTS = {
  guest: {
    tabNames: ['Schedule', 'News', 'PrayerTimes', 'Settings'],
    menuSections: [],
  },
  student: {
    tabNames: ['MyCard', 'Bank', 'Store', 'Schedule', 'More'],
    menuSections: [
      { key: 'season', tone: 'primary', screenNames: ['PrayerTimes', 'News', 'Ranking', 'League'] },
      {
        key: 'personal',
        tone: 'coin',
        screenNames: [
          'AvatarEditor',
          'MyCommittee',
          'Excuses',
          'MyOrders',
          'MyViolations',
          'Settings',
        ],
      },
    ],
  },
  supervisor: {
    tabNames: ['Scan', 'Counter', 'Inbox', 'Schedule', 'More'],
    menuSections: [...STAFF_SECTIONS, PERSONAL_SECTION],
  },
  admin: {
    tabNames: ['Overview', 'Participants', 'Scan', 'Inbox', 'More'],
    menuSections: [
      {
        key: 'setup',
        tone: 'primary',
        screenNames: [
          'Seasons',
          'ScheduleAdmin',
          'Teams',
          'Committees',
          'Limits',
          'ViolationTypes',
          'RosterImport',
          'PrintedCards',
        ],
      },
      {
        key: 'association',
        tone: 'success',
        screenNames: [
          'Finance',
          'CoinSupply',
          'Governance',
          'Compliance',
          'Site',
          'Reports',
          'Permissions',
          'AuditLog',
        ],
      },
      ...STAFF_SECTIONS,
      PERSONAL_SECTION,
    ],
  },
};
