// Each hook asks for confirmation and then sends one money action.
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { calculateTotalCoins, describeLines, describeOrder, storeRefusals } from 'rifqa-core/Store';
import { CodeText } from '../../components/display/CodeText';
import { confirmAction } from '../../components/feedback/ConfirmDialog';
import { useFormatters } from '../../services/formatters';
import { useMoneyAction } from '../../services/moneyAction';
import { showErrorToast } from '../../services/toast';

export function useBuyItem(item, { onSuccess, onUnknown }) {
  const queryClient = useQueryClient();
  const { t } = useTranslation();
  const { formatCoins } = useFormatters();
  const { submit, isPending, isDisabled } = useMoneyAction({
    path: '/orders',
    onSuccess(order) {
      // The order screen then shows the code without a second request.
      queryClient.setQueryData([`/orders/${order.id}`, {}], { ...order, imageUrl: item.imageUrl });
      onSuccess(order);
    },
    onUnknown,
    onRefusal(error, body) {
      if (error.code !== storeRefusals.PRICE_CHANGED.code) showErrorToast(error);
      else confirmPurchase({ qty: body.qty, priceCoins: error.details.priceCoins }, 'priceChanged');
    },
  });

  /** `prompt` is 'confirm', or 'priceChanged' when the server refused the price that was shown. */
  async function confirmPurchase({ qty, priceCoins }, prompt) {
    const lines = [{ name: item.name, qty, priceCoins }];
    const summary = {
      description: describeLines(lines),
      coins: formatCoins(calculateTotalCoins(lines)),
    };
    const isConfirmed = await confirmAction({
      title: t(`store.${prompt}Title`, summary),
      message: t(`store.${prompt}Message`, summary),
      confirmLabel: t('store.buy'),
      icon: 'bag-handle',
      tone: 'coin',
    });
    if (!isConfirmed) return;
    await submit(
      { itemId: item.id, qty, expectedPriceCoins: priceCoins },
      { description: t('orders.buyDescription', summary) },
    );
  }

  const buyItem = (qty) => confirmPurchase({ qty, priceCoins: item.priceCoins }, 'confirm');
  return { buyItem, isPending, isDisabled };
}

export function useHandOverOrder(order) {
  const { t } = useTranslation();
  const { submit, isPending, isDisabled } = useMoneyAction({
    path: `/orders/${order.id}/collect`,
    successMessage: t('orders.handedOver'),
  });

  async function handOverOrder() {
    const isConfirmed = await confirmAction({
      title: t('orders.handOverTitle', { name: order.buyerName }),
      message: describeOrder(order),
      content: <CodeText code={order.code} variant="title" align="center" />,
      confirmLabel: t('orders.handOver'),
      icon: 'bag-check',
    });
    if (!isConfirmed) return;
    await submit({}, { description: t('orders.handOverDescription', { code: order.code }) });
  }

  return { handOverOrder, isPending, isDisabled };
}

export function useCancelOrder(order) {
  const { t } = useTranslation();
  const { formatCoins } = useFormatters();
  const { submit, isPending, isDisabled } = useMoneyAction({
    path: `/orders/${order.id}/cancel`,
    successMessage: t('orders.cancelled'),
  });

  async function cancelOrder() {
    const isConfirmed = await confirmAction({
      title: t('orders.cancelTitle'),
      message: t('orders.cancelMessage', { coins: formatCoins(order.totalCoins) }),
      confirmLabel: t('orders.cancel'),
      cancelLabel: t('orders.keep'),
      icon: 'arrow-undo',
      tone: 'danger',
    });
    if (!isConfirmed) return;
    await submit({}, { description: t('orders.cancelDescription', { code: order.code }) });
  }

  return { cancelOrder, isPending, isDisabled };
}
