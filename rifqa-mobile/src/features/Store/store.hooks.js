import { useIsFocused } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { storeRefusals } from 'rifqa-core/Store';
import { useApiList, useApiMutation, useApiQuery } from '../../services/api.hooks';

const ORDER_POLL_INTERVAL_MS = 10_000;

export function useStoreItems() {
  return useApiQuery('/store-items');
}

export function useStoreItemsWithArchived() {
  return useApiQuery('/store-items', { params: { includeArchived: true } });
}

/** Saves an item's fields, then its `image`. It creates the item when `item` is undefined. */
export function useSaveStoreItem(item) {
  const { t } = useTranslation();
  // Set by the first save of a new item, so that a retry after a failed upload adds no second one.
  const itemIdRef = useRef(item?.id);
  // The stock that the user last saw. A background refetch must not change it.
  const expectedStockRef = useRef(item?.stock);

  async function updateFields(api, { stock, ...fields }) {
    const expectedStock = expectedStockRef.current;
    const changes = stock === expectedStock ? fields : { ...fields, stock, expectedStock };
    try {
      return await api.patch(`/store-items/${itemIdRef.current}`, changes);
    } catch (error) {
      if (error.code === storeRefusals.STOCK_CHANGED.code) {
        expectedStockRef.current = error.details.stock;
      }
      throw error;
    }
  }

  async function saveItem(api, { image, ...fields }) {
    const { id } = await (itemIdRef.current
      ? updateFields(api, fields)
      : api.post('/store-items', fields));
    itemIdRef.current = id;
    expectedStockRef.current = fields.stock;
    if (image) await api.upload(`/store-items/${id}/image`, { image }, { method: 'PUT' });
  }

  return useApiMutation(saveItem, { successMessage: t('common.saved') });
}

export function useSetItemArchived(itemId, archived) {
  const { t } = useTranslation();
  return useApiMutation((api) => api.patch(`/store-items/${itemId}`, { archived }), {
    successMessage: t(archived ? 'storeAdmin.archiveDone' : 'storeAdmin.restoreDone'),
  });
}

export function useRemoveItemImage(itemId) {
  return useApiMutation((api) => api.delete(`/store-items/${itemId}/image`));
}

/** `params` is `{ status?, buyerId?, code? }`. */
export function useOrders(params, options) {
  return useApiList('/orders', { params, ...options });
}

export function usePendingOrders(options) {
  return useOrders({ status: 'pending' }, options);
}

export function useOwnOrders() {
  return useApiList('/me/orders');
}

function findCachedOwnOrder(queryClient, orderId) {
  return queryClient
    .getQueriesData({ queryKey: ['/me/orders'] })
    .flatMap(([, list]) => list?.pages ?? [])
    .flatMap((page) => page.items)
    .find((order) => order.id === orderId);
}

/** Starts from the cached list, so that the code shows offline, and polls while pending. */
export function useOrder(orderId) {
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  return useApiQuery(`/orders/${orderId}`, {
    initialData: () => findCachedOwnOrder(queryClient, orderId),
    staleTime: 0,
    refetchInterval: ({ state }) =>
      isFocused && state.data?.status === 'pending' ? ORDER_POLL_INTERVAL_MS : false,
  });
}
