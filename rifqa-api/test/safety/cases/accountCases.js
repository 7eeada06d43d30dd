import { ADMIN, EVERYONE, MEMBERS, SIGNED_IN, STAFF } from './actors.js';

const PLACEMENT = { teamId: '$teamId', committeeId: '$committeeId' };
const AUDIENCE = { teamId: '$teamId', personIds: ['$personId'] };
const DELIVERY = { channel: 'mail', language: 'ar' };
const NEW_PASSWORD = 'another long passphrase';

export const accountCases = {
  'GET /health': [EVERYONE],
  'POST /auth/card': [EVERYONE, null, { body: { code: '$cardCode' } }],
  'POST /auth/staff': [EVERYONE, null, { body: { email: '$adminEmail', password: '$password' } }],
  'POST /auth/refresh': [EVERYONE, null, { body: { refreshToken: 'forged' }, status: 401 }],
  'POST /auth/revoke': [
    EVERYONE,
    null,
    { body: { associationId: '$associationId', sessionId: '$approvalId' } },
  ],
  'POST /auth/password-reset': [EVERYONE, null, { body: { email: '$adminEmail' } }],
  'POST /auth/password-setup': [
    EVERYONE,
    null,
    { body: { token: 'forged', password: NEW_PASSWORD }, status: 401 },
  ],
  'POST /auth/password-change': [
    ADMIN,
    null,
    { body: { currentPassword: '$password', password: NEW_PASSWORD } },
  ],
  'POST /auth/sign-out': [SIGNED_IN],
  'GET /me': [SIGNED_IN],
  'PUT /me/avatar': [MEMBERS, null, { body: { model: 'astronaut', colors: ['#112233'] } }],
  'GET /delivery-channels': [STAFF],

  'GET /phone-approvals': [MEMBERS],
  'POST /phone-approvals/:approvalId/decision': [
    [...STAFF, 'student'],
    'approvePhones',
    { body: { status: 'approved' }, hiddenFrom: MEMBERS },
  ],
  'GET /phone-policy': [ADMIN, 'managePermissions'],
  'PUT /phone-policy': [ADMIN, 'managePermissions', { body: { requiresPhoneApproval: false } }],
  'GET /permissions': [ADMIN, 'managePermissions'],
  'PATCH /people/:personId/permissions': [
    ADMIN,
    'managePermissions',
    { params: { personId: '$supervisorId' }, body: { abilities: { grantCoins: false } } },
  ],
  'GET /audit-entries': [ADMIN, 'readAuditLog', { query: { actorId: '$supervisorId' } }],
  'GET /audit-entries/filters': [ADMIN, 'readAuditLog'],

  'GET /guest-codes': [STAFF, 'inviteGuests'],
  'POST /guest-codes': [STAFF, 'inviteGuests', { body: { hours: 2 } }],
  'GET /guest-codes/:guestId': [STAFF, 'inviteGuests'],
  'DELETE /guest-codes/:guestId': [STAFF, 'inviteGuests'],
  'POST /guest-codes/:guestId/deliveries': [
    STAFF,
    'inviteGuests',
    { body: { ...DELIVERY, email: 'guest@example.com' } },
  ],

  'GET /people': [STAFF, null, { query: { teamId: '$teamId' } }],
  'GET /people-counts': [ADMIN, 'managePeople'],
  'POST /people': [
    ADMIN,
    'managePeople',
    { body: { displayName: 'New student', role: 'student', ...PLACEMENT } },
  ],
  'POST /people/import': [
    ADMIN,
    'managePeople',
    { file: new File(['name,team\nSalim Ali,Falcons\n'], 'roster.csv') },
  ],
  'GET /people/:personId': [ADMIN, 'managePeople'],
  'PATCH /people/:personId': [ADMIN, 'managePeople', { body: PLACEMENT }],
  'DELETE /people/:personId': [ADMIN, 'managePeople'],
  'GET /people/:personId/data': [ADMIN, 'exportData'],
  'GET /people/:personId/card': [ADMIN, 'managePeople'],
  'POST /people/:personId/card': [ADMIN, 'managePeople'],
  'DELETE /people/:personId/card': [ADMIN, 'managePeople'],
  'PUT /people/:personId/membership': [ADMIN, 'managePeople'],
  'DELETE /people/:personId/membership': [
    ADMIN,
    'managePeople',
    { params: { personId: '$newcomerId' } },
  ],
  'POST /people/:personId/invitation': [
    ADMIN,
    'managePeople',
    { params: { personId: '$invitedAdminId' } },
  ],
  'POST /people/:personId/invitation-link': [
    ADMIN,
    'managePeople',
    { params: { personId: '$invitedAdminId' } },
  ],
  'POST /people/:personId/code-deliveries': [ADMIN, 'managePeople', { body: DELIVERY }],
  'POST /code-deliveries': [ADMIN, 'managePeople', { body: { ...AUDIENCE, ...DELIVERY } }],
  'GET /code-deliveries': [
    ADMIN,
    'managePeople',
    { query: { channel: 'mail', teamId: '$teamId' } },
  ],
  'POST /card-prints': [ADMIN, 'managePeople', { body: { ...AUDIENCE, kind: 'slips' } }],
};
