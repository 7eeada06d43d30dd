import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeOrder } from 'rifqa-core/Store';
import { AppText } from '../../../components/display/AppText';
import { CodeText } from '../../../components/display/CodeText';
import { IconBadge } from '../../../components/display/IconBadge';
import { SummaryRow } from '../../../components/display/SummaryRow';
import { Button } from '../../../components/forms/Button';
import { Card } from '../../../components/layout/Card';
import { RecordLoader } from '../../../components/layout/RecordLoader';
import { Screen } from '../../../components/layout/Screen';
import { usePermission, usePerson } from '../../../services/accountStore';
import { useFormatters } from '../../../services/formatters';
import { PersonRow } from '../../Participants/components/PersonRow';
import { HandOverButton } from '../components/HandOverButton';
import { ItemImage } from '../components/ItemImage';
import { useCancelOrder } from '../orderActions';
import { ORDER_STATUS_STYLES } from '../orderStatusStyles';
import { useOrder } from '../store.hooks';

function OrderStatusCard({ order, hint }) {
  const { t } = useTranslation();
  const isPending = order.status === 'pending';
  return (
    <Card className="gap-3 py-6">
      <View className="items-center">
        <IconBadge size={64} {...ORDER_STATUS_STYLES[order.status]} />
      </View>
      <AppText role="heading" variant="title" align="center">
        {t(`orders.status.${order.status}`)}
      </AppText>
      <View
        className={`rounded-field border-2 border-dashed pt-2 ${isPending ? 'border-primary/40 bg-primary-soft' : 'border-border bg-muted-soft'}`}
      >
        <AppText variant="caption" tone="muted" align="center">
          {t('orders.code')}
        </AppText>
        <CodeText
          code={order.code}
          variant="display"
          maxFontSizeMultiplier={1}
          tone={isPending ? 'primary' : 'muted'}
          align="center"
        />
      </View>
      {hint ? (
        <AppText tone="muted" align="center">
          {hint}
        </AppText>
      ) : null}
    </Card>
  );
}

function OrderReceipt({ order }) {
  const { t } = useTranslation();
  const { formatCoins, formatDateTime } = useFormatters();
  return (
    <Card className="gap-2">
      <View className="flex-row items-center gap-3 border-b border-border pb-3">
        <ItemImage url={order.imageUrl} />
        <AppText variant="strong" className="flex-1">
          {describeOrder(order)}
        </AppText>
      </View>
      <SummaryRow
        isTotal
        label={t(order.status === 'cancelled' ? 'orders.refunded' : 'orders.paid')}
        value={formatCoins(order.totalCoins)}
      />
      <SummaryRow label={t('orders.orderedAt')} value={formatDateTime(order.createdAt)} />
      {order.resolvedAt ? (
        <SummaryRow
          label={t(`orders.resolvedAt.${order.status}`)}
          value={formatDateTime(order.resolvedAt)}
        />
      ) : null}
    </Card>
  );
}

function CancelOrderButton({ order }) {
  const { t } = useTranslation();
  const { cancelOrder, isPending, isDisabled } = useCancelOrder(order);
  return (
    <Button
      variant="danger"
      label={t('orders.cancel')}
      isBusy={isPending}
      disabled={isDisabled}
      onPress={cancelOrder}
    />
  );
}

function OrderDetail({ order }) {
  const { t } = useTranslation();
  const isBuyer = usePerson().id === order.buyerId;
  const canHandOver = usePermission('sellAtCounter');
  const isPending = order.status === 'pending';
  return (
    <Screen
      title={t('orders.order')}
      footer={isPending && canHandOver ? <HandOverButton icon="bag-check" order={order} /> : null}
    >
      {isBuyer ? null : (
        <PersonRow person={{ displayName: order.buyerName, avatar: order.buyerAvatar }} />
      )}
      <OrderStatusCard order={order} hint={isPending && isBuyer ? t('orders.collectHint') : null} />
      <OrderReceipt order={order} />
      {isPending && (isBuyer || canHandOver) ? <CancelOrderButton order={order} /> : null}
    </Screen>
  );
}

export function OrderScreen({ route }) {
  const { t } = useTranslation();
  const { orderId } = route.params;
  return (
    <RecordLoader title={t('orders.order')} query={useOrder(orderId)} id={orderId}>
      {(order) => <OrderDetail order={order} />}
    </RecordLoader>
  );
}
