import { alertsFeature } from '../features/Alerts/alerts.feature';
import { allowanceFeature } from '../features/Allowance/allowance.feature';
import { attendanceFeature } from '../features/Attendance/attendance.feature';
import { auditFeature } from '../features/Audit/audit.feature';
import { authFeature } from '../features/Auth/auth.feature';
import { avatarsFeature } from '../features/Avatars/avatars.feature';
import { bankFeature } from '../features/Bank/bank.feature';
import { cardFeature } from '../features/Card/card.feature';
import { cardDistributionFeature } from '../features/CardDistribution/cardDistribution.feature';
import { certificatesFeature } from '../features/Certificates/certificates.feature';
import { committeesFeature } from '../features/Committees/committees.feature';
import { complianceFeature } from '../features/Compliance/compliance.feature';
import { counterFeature } from '../features/Counter/counter.feature';
import { excusesFeature } from '../features/Excuses/excuses.feature';
import { financeFeature } from '../features/Finance/finance.feature';
import { followUpFeature } from '../features/FollowUp/followUp.feature';
import { governanceFeature } from '../features/Governance/governance.feature';
import { guestsFeature } from '../features/Guests/guests.feature';
import { inboxFeature } from '../features/Inbox/inbox.feature';
import { leagueFeature } from '../features/League/league.feature';
import { newsFeature } from '../features/News/news.feature';
import { offlineFeature } from '../features/Offline/offline.feature';
import { overviewFeature } from '../features/Overview/overview.feature';
import { participantsFeature } from '../features/Participants/participants.feature';
import { permissionsFeature } from '../features/Permissions/permissions.feature';
import { personalDataFeature } from '../features/PersonalData/personalData.feature';
import { prayerFeature } from '../features/Prayer/prayer.feature';
import { reportsFeature } from '../features/Reports/reports.feature';
import { rosterImportFeature } from '../features/RosterImport/rosterImport.feature';
import { scanFeature } from '../features/Scan/scan.feature';
import { scheduleFeature } from '../features/Schedule/schedule.feature';
import { seasonsFeature } from '../features/Seasons/seasons.feature';
import { settingsFeature } from '../features/Settings/settings.feature';
import { siteFeature } from '../features/Site/site.feature';
import { storeFeature } from '../features/Store/store.feature';
import { teamsFeature } from '../features/Teams/teams.feature';
import { violationsFeature } from '../features/Violations/violations.feature';

/**
 * A feature is `{ screens, accountComponents? }`.
 * - A screen is `{ name, path, titleKey, permission, getComponent }`. `getComponent` uses `require`
 *   so that the screen's module is evaluated on first use. A tab or menu tile adds `icon`; a tab
 *   may add a shorter `tabTitleKey` and a `TabBadge` component.
 * - The navigator replaces a screen with `needsSeason: true` while the person has no season, and
 *   one with `needsActiveSeason: true` also while their season is closed.
 * - More omits a tile with `needsCurrentSeason: true` while an admin reads a past season.
 * - `accountComponents` stay mounted above the navigator while an account is active.
 */
export const FEATURES = [
  alertsFeature,
  allowanceFeature,
  attendanceFeature,
  auditFeature,
  authFeature,
  avatarsFeature,
  bankFeature,
  cardFeature,
  cardDistributionFeature,
  certificatesFeature,
  committeesFeature,
  complianceFeature,
  counterFeature,
  excusesFeature,
  financeFeature,
  followUpFeature,
  governanceFeature,
  guestsFeature,
  inboxFeature,
  leagueFeature,
  newsFeature,
  offlineFeature,
  overviewFeature,
  participantsFeature,
  permissionsFeature,
  personalDataFeature,
  prayerFeature,
  reportsFeature,
  rosterImportFeature,
  scanFeature,
  scheduleFeature,
  seasonsFeature,
  settingsFeature,
  siteFeature,
  storeFeature,
  teamsFeature,
  violationsFeature,
];
