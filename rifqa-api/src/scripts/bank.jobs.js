import { payDueSalaries } from '../features/Bank/salary.service.js';
import { deleteExpiredIdempotencyKeys } from '../middleware/idempotency.js';

export function createBankJobs({ database, clock }) {
  return [
    {
      name: 'payDueSalaries',
      cron: '* * * * *',
      run: () => payDueSalaries(database, clock.now()),
    },
    {
      name: 'deleteExpiredIdempotencyKeys',
      cron: '30 0 * * *',
      run: () => deleteExpiredIdempotencyKeys(database, clock.now()),
    },
  ];
}
