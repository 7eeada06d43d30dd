import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeOrder } from 'rifqa-core/Store';
import { CodeText } from '../../../components/display/CodeText';
import { Tag } from '../../../components/display/Tag';
import { ListRow } from '../../../components/layout/ListRow';
import { ORDER_STATUS_STYLES } from '../orderStatusStyles';
import { ItemImage } from './ItemImage';

/** Opens the order when pressed. */
export function OrderRow({ order, subtitle }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { tone } = ORDER_STATUS_STYLES[order.status];
  return (
    <ListRow
      title={describeOrder(order)}
      subtitle={subtitle}
      leading={<ItemImage url={order.imageUrl} />}

      onPress={() => navigation.navigate('Order', { orderId: order.id })}
    >
      <View className="flex-row flex-wrap items-center gap-x-2 pt-0.5">
        <CodeText
          code={order.code}
          variant="strong"
          tone={order.status === 'pending' ? 'primary' : 'muted'}
          selectable={false}
        />
        <Tag tone={tone} label={t(`orders.status.${order.status}`)} />
      </View>
    </ListRow>
  );
}
