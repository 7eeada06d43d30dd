import { useTranslation } from 'react-i18next';
import { StateMessage } from '../../../components/feedback/StateMessage';
import { ListScreen } from '../../../components/layout/ListScreen';
import { useFormatters } from '../../../services/formatters';
import { OrderRow } from '../components/OrderRow';
import { useOwnOrders } from '../store.hooks';

export function MyOrdersScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatCoins, formatDateTime } = useFormatters();
  return (
    <ListScreen
      title={t('orders.ownTitle')}
      query={useOwnOrders()}
      empty={
        <StateMessage
          icon="receipt-outline"
          title={t('orders.ownEmptyTitle')}
          message={t('orders.ownEmptyMessage')}
          action={{
            icon: 'bag-handle',
            label: t('orders.openStore'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Store' }),
          }}
        />
      }
      renderItem={(order) => (
        <OrderRow
          order={order}
          subtitle={`${formatCoins(order.totalCoins)} · ${formatDateTime(order.createdAt)}`}
        />
      )}
    />
  );
}
