import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { calculateTotalCoins } from 'rifqa-core/Store';
import { AppText } from '../../../components/display/AppText';
import { SummaryRow } from '../../../components/display/SummaryRow';
import { Banner } from '../../../components/feedback/Banner';
import { Button } from '../../../components/forms/Button';
import { Stepper } from '../../../components/forms/Stepper';
import { Card } from '../../../components/layout/Card';
import { RecordLoader } from '../../../components/layout/RecordLoader';
import { Screen } from '../../../components/layout/Screen';
import { useFormatters } from '../../../services/formatters';
import { useIsSeasonWritable } from '../../../services/seasonStatus';
import { useWallet } from '../../Bank/bank.hooks';
import { MoneyOfflineBanner } from '../../Bank/components/MoneyOfflineBanner';
import { ItemImage } from '../components/ItemImage';
import { PriceAndStock } from '../components/PriceAndStock';
import { useBuyItem } from '../orderActions';
import { useStoreItems } from '../store.hooks';

function ItemDetail({ item }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatCoins } = useFormatters();
  const isSeasonWritable = useIsSeasonWritable();
  const { data: wallet } = useWallet();
  const [selectedQuantity, setSelectedQuantity] = useState(1);
  const { buyItem, isPending, isDisabled } = useBuyItem(item, {
    onSuccess(order) {
      if (navigation.isFocused()) navigation.replace('Order', { orderId: order.id });
    },
    onUnknown() {
      if (navigation.isFocused()) navigation.goBack();
    },
  });
  const qty = Math.max(1, Math.min(selectedQuantity, item.stock));
  const totalCoins = calculateTotalCoins([{ ...item, qty }]);
  const shortfall = wallet ? totalCoins - wallet.balance : 0;

  const footer = (
    <>
      <MoneyOfflineBanner />
      {shortfall > 0 && item.stock > 0 && !isPending ? (
        <Banner
          tone="coin"
          icon="wallet"
          message={t('store.shortfall', { coins: formatCoins(shortfall) })}
        />
      ) : null}
      <Button
        icon="bag-handle"
        label={t('store.buy')}
        isBusy={isPending}
        disabled={isDisabled || item.stock === 0 || shortfall > 0}
        onPress={() => buyItem(qty)}
      />
    </>
  );

  return (
    <Screen title={t('store.item')} footer={isSeasonWritable ? footer : null}>
      <View className="w-full max-w-md self-center">
        <ItemImage url={item.imageUrl} className="aspect-[4/3] w-full rounded-dialog" />
      </View>
      <View>
        <AppText role="heading" variant="title">
          {item.name}
        </AppText>
        <PriceAndStock item={item} priceVariant="heading" />
      </View>
      {isSeasonWritable && item.stock > 0 ? (
        <Card className="gap-2">
          <View className="flex-row items-center justify-between">
            <AppText tone="muted">{t('store.quantity')}</AppText>
            <Stepper
              label={t('store.quantity')}
              value={qty}
              min={1}
              max={item.stock}
              onChange={setSelectedQuantity}
            />
          </View>
          <SummaryRow isTotal label={t('store.total')} value={formatCoins(totalCoins)} />
          {wallet ? (
            <SummaryRow label={t('store.yourBalance')} value={formatCoins(wallet.balance)} />
          ) : null}
        </Card>
      ) : null}
    </Screen>
  );
}

export function StoreItemScreen({ route }) {
  const { t } = useTranslation();
  return (
    <RecordLoader title={t('store.item')} query={useStoreItems()} id={route.params.itemId}>
      {(item) => <ItemDetail item={item} />}
    </RecordLoader>
  );
}
