const ADMINS = ['admin'];
const STAFF = ['supervisor', 'admin'];
const STUDENTS = ['student'];
const MEMBERS = ['student', ...STAFF];
const SIGNED_IN = ['guest', ...MEMBERS];

/** Permissions that follow from the role and cannot be withdrawn. */
const ROLE_PERMISSIONS = {
  signedIn: SIGNED_IN,
  member: MEMBERS,
  student: STUDENTS,
  staff: STAFF,
  admin: ADMINS,
};

/** Permissions that an admin can withdraw from one person. */
const ABILITY_ROLES = {
  takeAttendance: STAFF,
  grantCoins: STAFF,
  addTeamPoints: STAFF,
  sellAtCounter: STAFF,
  recordViolations: STAFF,
  manageStore: STAFF,
  publishNews: STAFF,
  manageLeague: STAFF,
  issueCertificates: STAFF,
  followUpStudents: STAFF,
  decideExcuses: STAFF,
  approvePhones: STAFF,
  inviteGuests: STAFF,
  manageSeasons: ADMINS,
  manageSchedule: ADMINS,
  manageTeams: ADMINS,
  managePeople: ADMINS,
  manageLimits: ADMINS,
  manageFinance: ADMINS,
  manageGovernance: ADMINS,
  manageCompliance: ADMINS,
  manageSite: ADMINS,
  managePermissions: ADMINS,
  readAuditLog: ADMINS,
  exportData: ADMINS,
};

const PERMISSION_ROLES = { ...ROLE_PERMISSIONS, ...ABILITY_ROLES };

export const ABILITIES = Object.keys(ABILITY_ROLES);
export const PERMISSION_NAMES = ['anyone', 'committee', ...Object.keys(PERMISSION_ROLES)];

export function listRoleAbilities(role) {
  return ABILITIES.filter((ability) => ABILITY_ROLES[ability].includes(role));
}

/**
 * `person` is `{ role, isHeld, withdrawnAbilities, committeeId }`, or null when signed out.
 * A held session (a second phone awaiting approval) has a guest's permissions.
 */
export function hasPermission(person, permission) {
  if (permission === 'anyone') return true;
  if (!person) return false;
  if (permission === 'committee') {
    return hasPermission(person, 'member') && Boolean(person.committeeId);
  }
  const role = person.isHeld ? 'guest' : person.role;
  return (
    PERMISSION_ROLES[permission].includes(role) && !person.withdrawnAbilities.includes(permission)
  );
}
