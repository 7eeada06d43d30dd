export const attendanceFeature = { screens: [] };
