import { pageQuerySchema } from 'rifqa-core/fields';
import { ordersQuerySchema, purchaseLineSchema } from 'rifqa-core/Store';
import { toPage } from '../../utils/pagination.js';
import { selectOrders } from './orders.queries.js';
import { cancelOrder, collectOrder, createOrder, loadOrder } from './orders.service.js';

async function listOrders(context, filters) {
  return toPage(await selectOrders(context.database, context, filters));
}

export function createOrderRoutes() {
  return [
    {
      method: 'POST',
      path: '/orders',
      summary: 'Buy an item, to be collected at the counter',
      permission: 'student',
      body: purchaseLineSchema,
      status: 201,
      idempotent: true,
      handle: (context, { body }) => createOrder(context, body),
    },
    {
      method: 'GET',
      path: '/orders',
      summary: "List the season's orders, newest first",
      permission: 'staff',
      query: ordersQuerySchema,
      handle: (context, { query }) => listOrders(context, query),
    },
    {
      method: 'GET',
      path: '/me/orders',
      summary: "List the caller's orders, newest first",
      permission: 'student',
      query: pageQuerySchema,
      handle: (context, { query }) => listOrders(context, { ...query, buyerId: context.caller.id }),
    },
    {
      method: 'GET',
      path: '/orders/:orderId',
      summary: 'Read an order, as its buyer or as staff',
      permission: 'member',
      handle: (context, { params }) => loadOrder(context, params.orderId),
    },
    {
      method: 'POST',
      path: '/orders/:orderId/collect',
      summary: 'Hand a pending order over to its buyer',
      permission: 'sellAtCounter',
      idempotent: true,
      handle: (context, { params }) => collectOrder(context, params.orderId),
    },
    {
      method: 'POST',
      path: '/orders/:orderId/cancel',
      summary: 'Cancel and refund a pending order, as its buyer or as staff with sellAtCounter',
      permission: 'member',
      idempotent: true,
      handle: (context, { params }) => cancelOrder(context, params.orderId),
    },
  ];
}
