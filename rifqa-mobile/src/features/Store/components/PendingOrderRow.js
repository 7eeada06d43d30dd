import { useNavigation } from '@react-navigation/native';
import { Pressable, View } from 'react-native';
import { describeOrder } from 'rifqa-core/Store';
import { AppText } from '../../../components/display/AppText';
import { CodeText } from '../../../components/display/CodeText';
import { Icon } from '../../../components/display/Icon';
import { Card } from '../../../components/layout/Card';
import { usePermission } from '../../../services/accountStore';
import { HandOverButton } from './HandOverButton';
import { ItemImage } from './ItemImage';

/** The staff view of a pending order. */
export function PendingOrderRow({ order }) {
  const navigation = useNavigation();
  const canHandOver = usePermission('sellAtCounter');
  return (
    <Card className="gap-2">
      <Pressable
        role="button"
        onPress={() => navigation.navigate('Order', { orderId: order.id })}
        className="flex-row items-center gap-3 active:opacity-70"
      >
        <ItemImage url={order.imageUrl} />
        <View className="flex-1">
          <AppText variant="strong">{describeOrder(order)}</AppText>
          <AppText variant="caption" tone="muted">
            {order.buyerName}
          </AppText>
        </View>
        <Icon name="chevron-forward" tone="muted" size={18} />
      </Pressable>
      <View className="flex-row items-center justify-between gap-3">
        <CodeText code={order.code} tone="primary" />
        {canHandOver ? <HandOverButton isCompact order={order} className="min-w-28" /> : null}
      </View>
    </Card>
  );
}
