import { buildSampleJpeg } from '../../../../dev/sampleFiles.js';
import { ADMIN, MEMBERS, STAFF, STUDENTS } from './actors.js';

const BUYER_AND_STAFF = [...STAFF, 'student'];
const LIMITS = { coinLimit: 50, pointLimit: 50 };
const ORDER_LINE = { itemId: '$itemId', qty: 1 };

export const coinCases = {
  'GET /me/wallet': [STUDENTS],
  'GET /me/txns': [STUDENTS],
  'GET /me/request-status': [MEMBERS, null, { query: { key: 'key' } }],
  'GET /classmates': [STUDENTS, null, { query: { search: 'student' } }],
  'POST /recipient-lookups': [STUDENTS, null, { body: { cardCode: '$cardNumber' } }],
  'POST /transfers': [STUDENTS, null, { body: { toCardCode: '$cardCode', amount: 1 } }],
  'GET /txns': [STAFF, null, { query: { personId: '$personId' } }],
  'POST /txns/:txnId/undo': [STAFF, 'grantCoins'],
  'GET /coin-supply': [ADMIN, 'manageFinance'],

  'POST /grants': [STAFF, 'grantCoins', { body: { personId: '$personId', amount: 1 } }],
  'GET /me/allowance': [STAFF],
  'GET /allowances': [ADMIN, 'manageLimits'],
  'PUT /people/:personId/limits': [
    ADMIN,
    'manageLimits',
    { params: { personId: '$supervisorId' }, body: LIMITS },
  ],
  'DELETE /people/:personId/limits': [
    ADMIN,
    'manageLimits',
    { params: { personId: '$supervisorId' } },
  ],
  'PUT /season/default-limits': [ADMIN, 'manageLimits', { body: LIMITS }],

  'GET /prize-budgets': [STAFF, 'grantCoins'],
  'GET /prizes': [STAFF, 'grantCoins'],
  'POST /prizes': [
    STAFF,
    'grantCoins',
    { body: { committeeId: '$committeeId', personId: '$personId', amount: 1 } },
  ],

  'GET /store-items': [MEMBERS],
  'POST /store-items': [STAFF, 'manageStore', { body: { name: 'Cap', priceCoins: 5, stock: 2 } }],
  'PATCH /store-items/:itemId': [STAFF, 'manageStore', { body: { priceCoins: 6 } }],
  'GET /store-items/:itemId/image': [MEMBERS],
  'PUT /store-items/:itemId/image': [STAFF, 'manageStore', { file: await buildSampleJpeg() }],
  'DELETE /store-items/:itemId/image': [STAFF, 'manageStore'],
  'POST /orders': [STUDENTS, null, { body: ORDER_LINE }],
  'GET /orders': [STAFF, null, { query: { buyerId: '$personId' } }],
  'GET /me/orders': [STUDENTS],
  'GET /orders/:orderId': [BUYER_AND_STAFF, null, { hiddenFrom: STUDENTS }],
  'POST /orders/:orderId/cancel': [BUYER_AND_STAFF, 'sellAtCounter', { hiddenFrom: STUDENTS }],
  'POST /orders/:orderId/collect': [STAFF, 'sellAtCounter'],
  'POST /counter-sales': [
    STAFF,
    'sellAtCounter',
    { body: { personId: '$personId', items: [ORDER_LINE] } },
  ],

  'GET /violations': [STAFF, null, { query: { personId: '$personId' } }],
  'GET /me/violations': [STUDENTS],
  'POST /violations': [
    STAFF,
    'recordViolations',
    { body: { personId: '$personId', type: 'Late', fineCoins: 1 } },
  ],
  'POST /violations/:violationId/undo': [STAFF, 'recordViolations'],
  'GET /violation-types': [STAFF],
  'POST /violation-types': [ADMIN, 'manageLimits', { body: { name: 'Noise', fineCoins: 2 } }],
  'PATCH /violation-types/:violationTypeId': [ADMIN, 'manageLimits', { body: { fineCoins: 3 } }],
  'DELETE /violation-types/:violationTypeId': [ADMIN, 'manageLimits'],
};
