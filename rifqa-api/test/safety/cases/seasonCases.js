import { ADMIN, MEMBERS, SIGNED_IN, STAFF, STUDENTS } from './actors.js';

const SEASON = {
  name: 'Next',
  city: 'Abha',
  lat: 18.2,
  lng: 42.5,
  timezone: 'Asia/Riyadh',
  startDate: '2032-01-01',
  endDate: '2032-03-01',
  salaryCoins: 5,
  salaryEveryDays: 7,
  customsRatePct: 0,
};
const ACTIVITY = {
  title: 'Hike',
  type: 'trip',
  place: 'Valley',
  startsAt: '2031-06-12T05:00:00Z',
  endsAt: '2031-06-12T09:00:00Z',
};
const MATCH = { homeTeamId: '$teamId', awayTeamId: '$rivalTeamId', homeScore: 1, awayScore: 0 };
const CERTIFICATE = { template: 'emerald', language: 'ar', title: 'Thanks' };
const DRAFT = { seasonId: '$draftSeasonId' };

export const seasonCases = {
  'GET /season': [SIGNED_IN],
  'GET /seasons': [ADMIN, 'manageSeasons'],
  'POST /seasons': [ADMIN, 'manageSeasons', { body: SEASON }],
  'PATCH /seasons/:seasonId': [ADMIN, 'manageSeasons', { body: { name: 'Renamed' } }],
  'DELETE /seasons/:seasonId': [ADMIN, 'manageSeasons', { params: DRAFT }],
  'POST /seasons/:seasonId/activate': [ADMIN, 'manageSeasons'],
  'POST /seasons/:seasonId/close': [ADMIN, 'manageSeasons'],
  'POST /season/carry-over': [
    ADMIN,
    'manageSeasons',
    { body: { fromSeasonId: '$closedSeasonId', parts: ['people'] } },
  ],

  'GET /schedule': [SIGNED_IN],
  'POST /activities': [
    ADMIN,
    'manageSchedule',
    { body: { ...ACTIVITY, repeat: { weekdays: [4], until: '2031-06-20' } } },
  ],
  'PATCH /activities/:activityId': [ADMIN, 'manageSchedule', { body: { place: 'Hall' } }],
  'DELETE /activities/:activityId': [
    ADMIN,
    'manageSchedule',
    { params: { activityId: '$cancelledActivityId' } },
  ],
  'POST /activities/:activityId/cancel': [ADMIN, 'manageSchedule'],
  'POST /activities/:activityId/restore': [
    ADMIN,
    'manageSchedule',
    { params: { activityId: '$cancelledActivityId' } },
  ],

  'POST /excuses': [STUDENTS, null, { body: { activityId: '$activityId', reason: 'Travel' } }],
  'GET /me/excuses': [STUDENTS],
  'DELETE /excuses/:excuseId': [['student'], null, { hiddenFrom: STUDENTS }],
  'GET /excuses': [STAFF, 'decideExcuses'],
  'GET /excuses/pending': [STAFF, 'decideExcuses'],
  'POST /excuses/:excuseId/decision': [STAFF, 'decideExcuses', { body: { status: 'approved' } }],

  'GET /qr-token': [STUDENTS],
  'POST /scans': [STAFF, null, { body: { cardCode: '$cardCode' } }],
  'GET /scans/key': [STAFF],
  'GET /scans/roster': [STAFF],
  'POST /attendance': [
    STAFF,
    'takeAttendance',
    { body: { activityId: '$activityId', personId: '$personId' } },
  ],
  'GET /attendance/counts': [STAFF],
  'GET /activities/:activityId/attendance': [STAFF],
  'PUT /activities/:activityId/attendance/:personId': [
    STAFF,
    'takeAttendance',
    { body: { status: 'excused' } },
  ],

  'GET /teams': [MEMBERS],
  'POST /teams': [ADMIN, 'manageTeams', { body: { name: 'Stars', color: '#112233' } }],
  'PATCH /teams/:teamId': [ADMIN, 'manageTeams', { body: { name: 'Renamed' } }],
  'DELETE /teams/:teamId': [ADMIN, 'manageTeams', { params: { teamId: '$emptyTeamId' } }],
  'GET /team-points': [MEMBERS, null, { query: { teamId: '$teamId' } }],
  'POST /team-points': [
    STAFF,
    'addTeamPoints',
    { body: { teamId: '$teamId', points: 1, reason: 'Quiz' } },
  ],
  'POST /team-points/:pointEntryId/undo': [STAFF, 'addTeamPoints'],
  'GET /league-matches': [MEMBERS],
  'POST /league-matches': [STAFF, 'manageLeague', { body: MATCH }],
  'PUT /league-matches/:matchId': [STAFF, 'manageLeague', { body: MATCH }],
  'DELETE /league-matches/:matchId': [STAFF, 'manageLeague'],

  'GET /posts': [SIGNED_IN],
  'POST /posts': [
    STAFF,
    'publishNews',
    { body: { type: 'honour', title: 'Star', bodyMd: 'Well done', personId: '$personId' } },
  ],
  'GET /posts/:postId': [STAFF, 'publishNews'],
  'PATCH /posts/:postId': [STAFF, 'publishNews', { body: { personId: '$newcomerId' } }],
  'DELETE /posts/:postId': [STAFF, 'publishNews'],
  'GET /certificate-batches': [STAFF, 'issueCertificates'],
  'POST /certificate-batches': [
    STAFF,
    'issueCertificates',
    { body: { ...CERTIFICATE, personIds: ['$personId'], teamIds: ['$teamId'] } },
  ],
  'GET /certificate-batches/:batchId': [STAFF, 'issueCertificates'],
  'PUT /certificate-batches/:batchId': [STAFF, 'issueCertificates', { body: CERTIFICATE }],
  'DELETE /certificate-batches/:batchId': [STAFF, 'issueCertificates'],
  'DELETE /certificates/:certificateId': [STAFF, 'issueCertificates'],

  'GET /follow-ups': [STAFF, 'followUpStudents', { query: { studentId: '$personId' } }],
  'POST /follow-ups': [
    STAFF,
    'followUpStudents',
    { body: { studentId: '$personId', category: 'Study', note: 'Call home' } },
  ],
  'GET /follow-ups/:followUpId': [STAFF, 'followUpStudents'],
  'PATCH /follow-ups/:followUpId': [STAFF, 'followUpStudents', { body: { status: 'closed' } }],
  'DELETE /follow-ups/:followUpId': [STAFF, 'followUpStudents'],
  'GET /students/needing-attention': [STAFF, 'followUpStudents'],
  'GET /students/:personId/profile': [STAFF, 'followUpStudents'],
};
