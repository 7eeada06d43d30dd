import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeOrder } from 'rifqa-core/Store';
import { AppText } from '../../../components/display/AppText';
import { Icon } from '../../../components/display/Icon';
import { IconBadge } from '../../../components/display/IconBadge';
import { StateMessage } from '../../../components/feedback/StateMessage';
import { IconButton } from '../../../components/forms/IconButton';
import { ListRow } from '../../../components/layout/ListRow';
import { ListScreen } from '../../../components/layout/ListScreen';
import { TileGrid } from '../../../components/layout/TileGrid';
import { useFormatters } from '../../../services/formatters';
import { useWallet } from '../../Bank/bank.hooks';
import { ItemCard } from '../components/ItemCard';
import { useOwnOrders, useStoreItems } from '../store.hooks';

const COLUMN_COUNT = 2;

function splitIntoRows(items) {
  return Array.from({ length: Math.ceil(items.length / COLUMN_COUNT) }, (_row, rowIndex) =>
    items.slice(rowIndex * COLUMN_COUNT, (rowIndex + 1) * COLUMN_COUNT),
  );
}

function BalanceBadge() {
  const { t } = useTranslation();
  const { formatCoins } = useFormatters();
  const { data: wallet } = useWallet();
  if (!wallet) return null;
  const coins = formatCoins(wallet.balance);
  return (
    <View
      accessible
      role="status"
      aria-label={t('store.balance', { coins })}
      className="min-h-11 flex-row items-center gap-1.5 rounded-[14px] border border-coin/30 bg-coin-soft px-3"
    >
      <Icon name="wallet" tone="coin" size={18} />
      <AppText variant="label" tone="coin">
        {coins}
      </AppText>
    </View>
  );
}

export function StoreScreen({ navigation }) {
  const { t } = useTranslation();
  const itemsQuery = useStoreItems();
  const orders = useOwnOrders().data?.items ?? [];
  const pendingOrders = orders.filter((order) => order.status === 'pending');
  const openOrders = () => navigation.navigate('MyOrders');

  return (
    <ListScreen
      title={t('store.title')}
      actions={
        <>
          <BalanceBadge />
          <IconButton icon="receipt-outline" label={t('orders.ownTitle')} onPress={openOrders} />
        </>
      }
      query={itemsQuery}
      items={splitIntoRows(itemsQuery.data?.items ?? [])}
      getKey={(rowItems) => rowItems[0].id}
      empty={
        <StateMessage
          icon="bag-handle-outline"
          title={t('store.emptyTitle')}
          message={t('store.emptyMessage')}
        />
      }
      renderItem={(rowItems) => (
        <TileGrid>
          {rowItems.map((item) => (
            <ItemCard
              key={item.id}
              item={item}
              onPress={() => navigation.navigate('StoreItem', { itemId: item.id })}
            />
          ))}
        </TileGrid>
      )}
    >
      {pendingOrders.length > 0 ? (
        <ListRow
          title={t('orders.waitingAtCounter')}
          subtitle={pendingOrders.map(describeOrder).join(' · ')}
          leading={<IconBadge icon="storefront" tone="coin" />}
          onPress={openOrders}
        />
      ) : null}
    </ListScreen>
  );
}
