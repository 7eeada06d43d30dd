import { usePermission } from '../../../services/accountStore';
import { HandOverButton } from './HandOverButton';
import { OrderRow } from './OrderRow';

/** The staff view of a pending order. */
export function PendingOrderRow({ order }) {
  const canHandOver = usePermission('sellAtCounter');
  return (
    <OrderRow
      order={order}
      subtitle={order.buyerName}
      action={canHandOver ? <HandOverButton isCompact order={order} /> : null}
    />
  );
}
