import { hasPermission } from 'rifqa-core';
import { storeItemChangesSchema, storeItemSchema, storeItemsQuerySchema } from 'rifqa-core/Store';
import { toSinglePage } from '../../utils/pagination.js';
import { selectItems } from './items.queries.js';
import { createItem, loadItemImage, replaceItemImage, updateItem } from './items.service.js';

export function createItemRoutes() {
  return [
    {
      method: 'GET',
      path: '/store-items',
      summary: 'List the items on sale, cheapest first. Staff can include archived ones',
      permission: 'member',
      query: storeItemsQuerySchema,
      async handle(context, { query }) {
        const includeArchived =
          Boolean(query.includeArchived) && hasPermission(context.caller, 'staff');
        return toSinglePage(await selectItems(context.database, context, { includeArchived }));
      },
    },
    {
      method: 'POST',
      path: '/store-items',
      summary: 'Add an item to the store',
      permission: 'manageStore',
      body: storeItemSchema,
      status: 201,
      handle: (context, { body }) => createItem(context, body),
    },
    {
      method: 'PATCH',
      path: '/store-items/:itemId',
      summary: 'Edit, archive or restore an item',
      permission: 'manageStore',
      body: storeItemChangesSchema,
      handle: (context, { params, body }) => updateItem(context, params.itemId, body),
    },
    {
      method: 'GET',
      path: '/store-items/:itemId/image',
      summary: "Download an item's image",
      permission: 'member',
      handle: (context, { params }) => loadItemImage(context, params.itemId),
    },
    {
      method: 'PUT',
      path: '/store-items/:itemId/image',
      summary: "Replace an item's image",
      permission: 'manageStore',
      upload: { field: 'image', required: true },
      handle: (context, { params, file }) => replaceItemImage(context, params.itemId, file),
    },
    {
      method: 'DELETE',
      path: '/store-items/:itemId/image',
      summary: "Remove an item's image",
      permission: 'manageStore',
      handle: (context, { params }) => replaceItemImage(context, params.itemId, null),
    },
  ];
}
