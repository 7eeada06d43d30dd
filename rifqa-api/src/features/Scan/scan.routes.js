import { scanRosterQuerySchema, scanSchema } from 'rifqa-core/Scan';
import { exportPublicKey } from '../Card/qrToken.js';
import { getScanRoster, identifyStudent } from './scan.service.js';

export function createScanRoutes({ keys }) {
  return [
    {
      method: 'POST',
      path: '/scans',
      summary: 'Identify a student by QR token, card code or card number',
      permission: 'staff',
      body: scanSchema,
      handle: (context, { body }) => identifyStudent({ ...context, keys }, body),
    },
    {
      method: 'GET',
      path: '/scans/key',
      summary: "Read the public key and the server's time, to verify QR tokens offline",
      permission: 'staff',
      handle: ({ now }) => ({ publicKey: exportPublicKey(keys), serverTime: now }),
    },
    {
      method: 'GET',
      path: '/scans/roster',
      summary: "Read the season's students, unless they still match `version`",
      permission: 'staff',
      query: scanRosterQuerySchema,
      handle: (context, { query }) => getScanRoster(context, query.version),
    },
  ];
}
