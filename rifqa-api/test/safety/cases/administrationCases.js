import { buildInvoiceQr, buildSampleJpeg, buildSamplePdf } from '../../../../dev/sampleFiles.js';
import { ADMIN, EVERYONE } from './actors.js';

const COMMITTEE = ['committeeMember'];
const EXPENSE_READERS = [...ADMIN, ...COMMITTEE];
const COMMITTEE_MEMBER = { personId: '$committeeMemberId' };
const IMAGE = await buildSampleJpeg();
const DOCUMENT = buildSamplePdf();
const LEDGER_ENTRY = {
  direction: 'income',
  amount: '10.50',
  category: 'donations',
  fund: 'restricted',
  description: 'Gift',
  date: '2031-06-01',
};

export const administrationCases = {
  'GET /overview': [ADMIN],
  'GET /season/report': [ADMIN, 'exportData'],
  'GET /exports/:kind': [
    ADMIN,
    'exportData',
    { params: { kind: 'participants' }, query: { seasonId: '$seasonId' } },
  ],

  'GET /committees': [ADMIN],
  'POST /committees': [ADMIN, 'manageTeams', { body: { name: 'Media', budgetMoney: '100' } }],
  'GET /committees/:committeeId': [ADMIN],
  'PATCH /committees/:committeeId': [ADMIN, 'manageTeams', { body: { budgetMoney: '200' } }],
  'DELETE /committees/:committeeId': [
    ADMIN,
    'manageTeams',
    { params: { committeeId: '$emptyCommitteeId' } },
  ],
  'POST /committees/:committeeId/members': [
    ADMIN,
    'manageTeams',
    { body: { personIds: ['$personId'] } },
  ],
  'PATCH /committees/:committeeId/members/:personId': [
    ADMIN,
    'manageTeams',
    { params: COMMITTEE_MEMBER, body: { committeeRole: 'treasurer' } },
  ],
  'DELETE /committees/:committeeId/members/:personId': [
    ADMIN,
    'manageTeams',
    { params: COMMITTEE_MEMBER },
  ],
  'GET /me/committee': [COMMITTEE],

  'GET /expenses': [EXPENSE_READERS, 'manageFinance', { query: { committeeId: '$committeeId' } }],
  'POST /expenses': [
    COMMITTEE,
    null,
    { body: { amount: '12.50', description: 'Paint' }, file: IMAGE },
  ],
  'POST /invoice-checks': [COMMITTEE, null, { body: { invoiceQr: buildInvoiceQr() } }],
  'GET /expenses/:expenseId': [EXPENSE_READERS, 'manageFinance'],
  'GET /expenses/:expenseId/invoice': [EXPENSE_READERS, 'manageFinance'],
  'DELETE /expenses/:expenseId': [COMMITTEE],
  'POST /expenses/:expenseId/decision': [ADMIN, 'manageFinance', { body: { status: 'approved' } }],

  'GET /finance/summary': [ADMIN, 'manageFinance'],
  'GET /ledger-entries': [ADMIN, 'manageFinance'],
  'POST /ledger-entries': [ADMIN, 'manageFinance', { body: LEDGER_ENTRY, file: DOCUMENT }],
  'GET /ledger-entries/:ledgerEntryId': [ADMIN, 'manageFinance'],
  'POST /ledger-entries/:ledgerEntryId/reversal': [
    ADMIN,
    'manageFinance',
    { body: { reason: 'Mistake' } },
  ],
  'GET /ledger-entries/:ledgerEntryId/document': [ADMIN, 'manageFinance'],
  'PUT /ledger-entries/:ledgerEntryId/document': [
    ADMIN,
    'manageFinance',
    { params: { ledgerEntryId: '$undocumentedEntryId' }, file: DOCUMENT },
  ],

  'GET /governance-items': [ADMIN, 'manageGovernance'],
  'POST /governance-items': [
    ADMIN,
    'manageGovernance',
    {
      body: {
        kind: 'decision',
        title: 'Budget',
        date: '2031-06-01',
        meetingId: '$meetingId',
        isPublished: true,
      },
      file: DOCUMENT,
    },
  ],
  'PATCH /governance-items/:governanceItemId': [
    ADMIN,
    'manageGovernance',
    { body: { meetingId: '$meetingId' }, file: DOCUMENT },
  ],
  'DELETE /governance-items/:governanceItemId': [ADMIN, 'manageGovernance'],
  'GET /governance-items/:governanceItemId/document': [ADMIN, 'manageGovernance'],
  'GET /compliance-items': [ADMIN, 'manageCompliance'],
  'POST /compliance-items': [
    ADMIN,
    'manageCompliance',
    { body: { title: 'Licence', dueDate: '2031-07-01' } },
  ],
  'PATCH /compliance-items/:complianceItemId': [
    ADMIN,
    'manageCompliance',
    { body: { done: true } },
  ],
  'DELETE /compliance-items/:complianceItemId': [ADMIN, 'manageCompliance'],

  'GET /association': [ADMIN, 'manageSite'],
  'PATCH /association': [ADMIN, 'manageSite', { body: { profileMd: 'About us' }, file: IMAGE }],
  'GET /site/:slug': [EVERYONE],
  'GET /site/:slug/logo': [EVERYONE],
  'GET /site/:slug/documents/:governanceItemId': [EVERYONE],
  'GET /site-fonts/:fontWeight': [EVERYONE, null, { params: { fontWeight: 'bold' } }],
};
