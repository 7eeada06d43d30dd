import { ScanSync } from './components/ScanSync';

export const attendanceFeature = {
  accountComponents: [ScanSync],
  screens: [
    {
      name: 'RollCalls',
      path: 'roll',
      titleKey: 'attendance.title',
      icon: 'checkmark-done',
      permission: 'staff',
      needsSeason: true,
      getComponent: () => require('./screens/RollCallsScreen').RollCallsScreen,
    },
    {
      name: 'Roll',
      path: 'roll/:activityId',
      titleKey: 'attendance.title',
      permission: 'staff',
      needsSeason: true,
      getComponent: () => require('./screens/RollScreen').RollScreen,
    },
    {
      name: 'Headcount',
      path: 'roll/:activityId/headcount',
      titleKey: 'attendance.headcount.title',
      permission: 'takeAttendance',
      needsActiveSeason: true,
      getComponent: () => require('./screens/HeadcountScreen').HeadcountScreen,
    },
    {
      name: 'UnsentScans',
      path: 'unsent-scans',
      titleKey: 'attendance.unsent.title',
      permission: 'staff',
      getComponent: () => require('./screens/UnsentScansScreen').UnsentScansScreen,
    },
  ],
};
