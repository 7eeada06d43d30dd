import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/forms/IconButton';
import { Stepper } from '../../../components/forms/Stepper';

/** An add button that becomes a stepper once `item` is in the basket. */
export function BasketStepper({ basket, item }) {
  const { t } = useTranslation();
  const quantity = basket.getQuantity(item);
  if (quantity === 0) {
    return (
      <IconButton
        isPrimary
        icon="add"
        label={t('counter.addItem', { name: item.name })}
        disabled={item.stock === 0}
        onPress={() => basket.setQuantity(item, 1)}
      />
    );
  }
  return (
    <Stepper
      label={item.name}
      value={quantity}
      max={item.stock}
      onChange={(qty) => basket.setQuantity(item, qty)}
    />
  );
}
