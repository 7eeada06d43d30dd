import { usePermission } from '../../services/accountStore';
import { useWritePermission } from '../../services/seasonStatus';
import { usePhoneApprovals } from '../Auth/auth.hooks';
import { usePendingExcuses } from '../Excuses/excuses.hooks';
import { usePendingOrders } from '../Store/store.hooks';

/**
 * Returns `[{ kind, query, items }]` for the kinds of request that the person can decide.
 * `options` go to each query.
 */
export function useInboxSections(options) {
  const isEnabled = {
    phones: usePermission('approvePhones'),
    excuses: useWritePermission('decideExcuses'),
    orders: useWritePermission('sellAtCounter'),
  };
  const queries = {
    phones: usePhoneApprovals({ ...options, enabled: isEnabled.phones }),
    excuses: usePendingExcuses({ ...options, enabled: isEnabled.excuses }),
    orders: usePendingOrders({ ...options, enabled: isEnabled.orders }),
  };
  return Object.entries(queries)
    .filter(([kind]) => isEnabled[kind])
    .map(([kind, query]) => ({ kind, query, items: query.data?.items ?? [] }));
}

/** Returns the number of loaded items as text, with "+" when more pages exist, or '' for none. */
export function formatItemCount(sections) {
  const count = sections.reduce((total, { items }) => total + items.length, 0);
  if (count === 0) return '';
  return sections.some(({ query }) => query.hasNextPage) ? `${count}+` : String(count);
}
