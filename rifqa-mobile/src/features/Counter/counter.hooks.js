import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { calculateTotalCoins, describeLines } from 'rifqa-core/Store';
import { useFormatters } from '../../services/formatters';
import { translateError } from '../../services/i18n';
import { useMoneyAction } from '../../services/moneyAction';
import { showToast } from '../../services/toast';
import { confirmCharge } from './confirmCharge';

/** Holds a quantity for each of `items`. A quantity shrinks when the item's stock falls below it. */
export function useBasket(items) {
  const [quantities, setQuantities] = useState({});
  const getQuantity = (item) => Math.min(quantities[item.id] ?? 0, item.stock);
  const lines = items
    .map((item) => ({ ...item, qty: getQuantity(item) }))
    .filter((line) => line.qty > 0);

  return {
    lines,
    isEmpty: lines.length === 0,
    totalCoins: calculateTotalCoins(lines),
    getQuantity,
    setQuantity: (item, qty) => setQuantities((current) => ({ ...current, [item.id]: qty })),
    clearLines: () => setQuantities({}),
  };
}

/** `onSent` runs unless the server refused the sale. */
export function useCounterSale(basket, onSent) {
  const { t } = useTranslation();
  const { formatCoins } = useFormatters();
  const { submit, isPending, isDisabled } = useMoneyAction({
    path: '/counter-sales',
    successMessage: t('counter.sold'),
    onSuccess: onSent,
    onUnknown: onSent,
    onRefusal(error) {
      const message = [error.details.itemName, translateError(error)].filter(Boolean).join(': ');
      showToast(message, 'danger');
    },
  });
  const description = describeLines(basket.lines);
  const chargeLabel = t('counter.charge', { coins: formatCoins(basket.totalCoins) });

  function confirmSale(student, isLive) {
    return confirmCharge({ student, isLive, description, confirmLabel: chargeLabel });
  }

  function submitSale(student) {
    const items = basket.lines.map(({ id, qty, priceCoins }) => ({
      itemId: id,
      qty,
      expectedPriceCoins: priceCoins,
    }));
    return submit(
      { personId: student.id, items },
      { description: t('counter.saleDescription', { description, name: student.displayName }) },
    );
  }

  return { confirmSale, submitSale, chargeLabel, isPending, isDisabled };
}
