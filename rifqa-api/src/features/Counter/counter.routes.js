import { counterSaleSchema } from 'rifqa-core/Counter';
import { createCounterSale } from './counter.service.js';

export function createCounterRoutes() {
  return [
    {
      method: 'POST',
      path: '/counter-sales',
      summary: 'Charge a student for a basket of items, all or nothing',
      permission: 'sellAtCounter',
      body: counterSaleSchema,
      status: 201,
      idempotent: true,
      handle: (context, { body }) => createCounterSale(context, body),
    },
  ];
}
