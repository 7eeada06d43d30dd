import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/display/AppText';
import { IconButton } from '../../../components/forms/IconButton';
import { Stepper } from '../../../components/forms/Stepper';
import { useFormatters } from '../../../services/formatters';
import { ItemRow } from '../../Store/components/ItemRow';

/** An item with an add button. In the basket, its image and stock make room for a stepper. */
export function BasketItemRow({ basket, item }) {
  const { t } = useTranslation();
  const { formatCoins } = useFormatters();
  const quantity = basket.getQuantity(item);
  const setQuantity = (qty) => basket.setQuantity(item, qty);

  if (quantity === 0) {
    return (
      <ItemRow
        item={item}
        action={
          <IconButton
            isPrimary
            icon="add"
            label={t('counter.addItem', { name: item.name })}
            disabled={item.stock === 0}
            onPress={() => setQuantity(1)}
          />
        }
      />
    );
  }
  return (
    <ItemRow
      item={item}
      leading={<View className="h-14 w-1 rounded-full bg-primary" />}
      action={
        <Stepper label={item.name} value={quantity} max={item.stock} onChange={setQuantity} />
      }
    >
      <AppText variant="label" tone="coin">
        {formatCoins(item.priceCoins)}
      </AppText>
    </ItemRow>
  );
}
