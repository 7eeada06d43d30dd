import { createAllowanceRoutes } from './features/Allowance/allowance.routes.js';
import { createAttendanceRoutes } from './features/Attendance/attendance.routes.js';
import { createAuditRoutes } from './features/Audit/audit.routes.js';
import { createAuthRoutes } from './features/Auth/auth.routes.js';
import { createAvatarsRoutes } from './features/Avatars/avatars.routes.js';
import { createBankRoutes } from './features/Bank/bank.routes.js';
import { createCardRoutes } from './features/Card/card.routes.js';
import { createCardDistributionRoutes } from './features/CardDistribution/cardDistribution.routes.js';
import { createCertificatesRoutes } from './features/Certificates/certificates.routes.js';
import { createCommitteesRoutes } from './features/Committees/committees.routes.js';
import { createComplianceRoutes } from './features/Compliance/compliance.routes.js';
import { createCounterRoutes } from './features/Counter/counter.routes.js';
import { createExcusesRoutes } from './features/Excuses/excuses.routes.js';
import { createFinanceRoutes } from './features/Finance/finance.routes.js';
import { createFollowUpRoutes } from './features/FollowUp/followUp.routes.js';
import { createGovernanceRoutes } from './features/Governance/governance.routes.js';
import { createGuestsRoutes } from './features/Guests/guests.routes.js';
import { createHealthRoutes } from './features/Health/health.routes.js';
import { createLeagueRoutes } from './features/League/league.routes.js';
import { createNewsRoutes } from './features/News/news.routes.js';
import { createOverviewRoutes } from './features/Overview/overview.routes.js';
import { createParticipantsRoutes } from './features/Participants/participants.routes.js';
import { createPermissionsRoutes } from './features/Permissions/permissions.routes.js';
import { createPersonalDataRoutes } from './features/PersonalData/personalData.routes.js';
import { createReportsRoutes } from './features/Reports/reports.routes.js';
import { createRosterImportRoutes } from './features/RosterImport/rosterImport.routes.js';
import { createScanRoutes } from './features/Scan/scan.routes.js';
import { createScheduleRoutes } from './features/Schedule/schedule.routes.js';
import { createSeasonsRoutes } from './features/Seasons/seasons.routes.js';
import { createSiteRoutes } from './features/Site/site.routes.js';
import { createStoreRoutes } from './features/Store/store.routes.js';
import { createTeamsRoutes } from './features/Teams/teams.routes.js';
import { createViolationsRoutes } from './features/Violations/violations.routes.js';

const ROUTE_FACTORIES = [
  createAllowanceRoutes,
  createAttendanceRoutes,
  createAuditRoutes,
  createAuthRoutes,
  createAvatarsRoutes,
  createBankRoutes,
  createCardRoutes,
  createCardDistributionRoutes,
  createCertificatesRoutes,
  createCommitteesRoutes,
  createComplianceRoutes,
  createCounterRoutes,
  createExcusesRoutes,
  createFinanceRoutes,
  createFollowUpRoutes,
  createGovernanceRoutes,
  createGuestsRoutes,
  createHealthRoutes,
  createLeagueRoutes,
  createNewsRoutes,
  createOverviewRoutes,
  createParticipantsRoutes,
  createPermissionsRoutes,
  createPersonalDataRoutes,
  createReportsRoutes,
  createRosterImportRoutes,
  createScanRoutes,
  createScheduleRoutes,
  createSeasonsRoutes,
  createSiteRoutes,
  createStoreRoutes,
  createTeamsRoutes,
  createViolationsRoutes,
];

/** Returns the whole route table. middleware/router.js describes a route. */
export function createRoutes(dependencies) {
  return ROUTE_FACTORIES.flatMap((createFeatureRoutes) => createFeatureRoutes(dependencies));
}
