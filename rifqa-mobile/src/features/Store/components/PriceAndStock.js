import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/display/AppText';
import { Tag } from '../../../components/display/Tag';
import { useFormatters } from '../../../services/formatters';

const LOW_STOCK_THRESHOLD = 3;

export function PriceAndStock({ item, priceVariant = 'label', className = '' }) {
  const { t } = useTranslation();
  const { formatCoins, formatInteger } = useFormatters();
  return (
    <View className={`flex-row flex-wrap items-center gap-x-2 gap-y-1 ${className}`}>
      <AppText variant={priceVariant} tone="coin">
        {formatCoins(item.priceCoins)}
      </AppText>
      {item.stock === 0 ? (
        <Tag tone="danger" label={t('store.outOfStock')} />
      ) : (
        <Tag
          tone={item.stock <= LOW_STOCK_THRESHOLD ? 'coin' : 'muted'}
          label={t('store.stockLeft', { amount: formatInteger(item.stock) })}
        />
      )}
    </View>
  );
}
