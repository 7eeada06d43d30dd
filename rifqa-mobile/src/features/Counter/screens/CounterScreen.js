import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { matchesSearchText } from 'rifqa-core';
import { describeLines } from 'rifqa-core/Store';
import { AppText } from '../../../components/display/AppText';
import { StateMessage } from '../../../components/feedback/StateMessage';
import { Button } from '../../../components/forms/Button';
import { IconButton } from '../../../components/forms/IconButton';
import { SearchInput } from '../../../components/forms/Input';
import { Card } from '../../../components/layout/Card';
import { ListScreen } from '../../../components/layout/ListScreen';
import { useFormatters } from '../../../services/formatters';
import { StudentLookupSheet } from '../../Scan/components/StudentLookupSheet';
import { NoItemsMessage } from '../../Store/components/NoItemsMessage';
import { useStoreItems } from '../../Store/store.hooks';
import { BasketItemRow } from '../components/BasketItemRow';
import { useBasket, useCounterSale } from '../counter.hooks';

function BasketSummary({ basket, sale, onScan }) {
  const { t } = useTranslation();
  const { formatCoins } = useFormatters();
  return (
    <Card isPadded={false} className="gap-2 p-3">
      <View className="flex-row items-center gap-3">
        <View className="flex-1 ps-1">
          <AppText variant="heading" tone="coin" aria-live="polite">
            {formatCoins(basket.totalCoins)}
          </AppText>
          <AppText variant="caption" tone="muted" numberOfLines={sale.isDisabled ? 2 : 1}>
            {sale.isDisabled ? t('moneyAction.offline') : describeLines(basket.lines)}
          </AppText>
        </View>
        <IconButton
          icon="trash-outline"
          tone="danger"
          label={t('counter.clearBasket')}
          disabled={sale.isPending}
          onPress={basket.clearLines}
        />
      </View>
      <Button
        icon="qr-code"
        label={t('counter.scanStudent')}
        isBusy={sale.isPending}
        disabled={sale.isDisabled}
        onPress={onScan}
      />
    </Card>
  );
}

export function CounterScreen({ navigation }) {
  const { t } = useTranslation();
  const itemsQuery = useStoreItems();
  const items = itemsQuery.data?.items ?? [];
  const basket = useBasket(items);
  const sale = useCounterSale(basket, basket.clearLines);
  const [searchText, setSearchText] = useState('');
  const [isLookupOpen, setIsLookupOpen] = useState(false);

  async function chargeStudent({ person, isLive }) {
    setIsLookupOpen(false);
    if (await sale.confirmSale(person, isLive)) await sale.submitSale(person);
  }

  return (
    <>
      <ListScreen
        title={t('counter.title')}
        actions={
          <Button
            isCompact
            variant="secondary"
            icon="bag-check-outline"
            label={t('orders.title')}
            onPress={() => navigation.navigate('Orders')}
          />
        }
        query={itemsQuery}
        items={items.filter((item) => matchesSearchText(item.name, searchText))}
        empty={
          items.length > 0 ? (
            <StateMessage icon="search-outline" tone="muted" title={t('counter.noMatch')} />
          ) : (
            <NoItemsMessage />
          )
        }
        renderItem={(item) => <BasketItemRow basket={basket} item={item} />}
        footer={
          basket.isEmpty ? null : (
            <BasketSummary basket={basket} sale={sale} onScan={() => setIsLookupOpen(true)} />
          )
        }
      >
        {items.length > 0 ? (
          <SearchInput
            label={t('counter.searchItems')}
            value={searchText}
            onChangeText={setSearchText}
          />
        ) : null}
      </ListScreen>
      {isLookupOpen ? (
        <StudentLookupSheet
          title={t('counter.whoPays')}
          onIdentified={chargeStudent}
          onClose={() => setIsLookupOpen(false)}
        />
      ) : null}
    </>
  );
}
